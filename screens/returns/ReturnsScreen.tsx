import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReturnCard } from '@/components/returns/ReturnCard';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useReturns } from '@/hooks/returns/useReturns';
import { useRefresh } from '@/hooks/useRefresh';
import type { MainScreenProps } from '@/navigation/types';

export function ReturnsScreen({ navigation }: MainScreenProps<'Returns'>): ReactElement {
  const { t } = useTranslation();
  const query = useReturns();
  const refresh = useRefresh(query.refetch);
  const returns = query.data;
  return (
    <Screen title={t('returns.list.title')}>
      <ScrollContent refresh={refresh}>
        <AsOfLabel query={query} />
        {returns === undefined && <QueryFallback query={query} />}
        {returns === null && (
          <EmptyState
            icon="link"
            title={t('returns.notLinked.title')}
            message={t('returns.notLinked.message')}
            action={{
              label: t('card.notLinked.action'),
              onPress: () => navigation.navigate('LinkAccount'),
            }}
          />
        )}
        {returns?.length === 0 && (
          <EmptyState
            icon="description"
            title={t('returns.empty.title')}
            message={t('returns.empty.message')}
            action={{
              label: t('returns.book'),
              icon: 'event',
              onPress: () => navigation.navigate('Offices'),
            }}
          />
        )}
        {returns?.map((taxReturn) => (
          <ReturnCard key={taxReturn.id} taxReturn={taxReturn} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
