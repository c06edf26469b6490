import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoCardLinked } from '@/components/card/NoCardLinked';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { Credit } from '@/domain/credit/creditLine';

/** Explains why `query` has no credit line to show. */
export function NoCreditLine({ query }: { query: UseQueryResult<Credit> }): ReactElement {
  const { t } = useTranslation();
  if (!query.data) return <QueryFallback query={query} />;
  if (!query.data.isCardholder) return <NoCardLinked />;
  return (
    <EmptyState
      icon="account-balance"
      title={t('credit.noLine.title')}
      message={t('credit.noLine.message')}
    />
  );
}
