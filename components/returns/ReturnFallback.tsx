import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';

/** Replaces the screen of a return that the result of `useReturns` does not hold. */
export function ReturnFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('returns.list.title')}>
      <ScrollContent>
        {query.data === undefined ? (
          <QueryFallback query={query} />
        ) : (
          <EmptyState
            icon="search-off"
            title={t('returns.removed.title')}
            message={t('returns.removed.message')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
