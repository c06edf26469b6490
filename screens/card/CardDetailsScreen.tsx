import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceBreakdownPanel } from '@/components/card/BalanceBreakdownPanel';
import { CardFallback } from '@/components/card/CardFallback';
import { CardLockPanel } from '@/components/card/CardLockPanel';
import { CardSupportRow } from '@/components/card/CardSupportRow';
import { FeesPanel } from '@/components/card/FeesPanel';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { getYear } from '@/domain/calendarDate';
import type { CardAccount } from '@/domain/card';
import { useCardAccount } from '@/hooks/card/useCardAccount';
import { useFeeSummary } from '@/hooks/card/useFeeSummary';
import { useTransactions } from '@/hooks/card/useTransactions';
import { useRefresh } from '@/hooks/useRefresh';
import { useToday } from '@/hooks/useToday';

interface CardDetailsProps {
  account: CardAccount;
  accountQuery: UseQueryResult;
}

function CardDetails({ account, accountQuery }: CardDetailsProps): ReactElement {
  const year = getYear(useToday());
  const feesQuery = useFeeSummary(account.id, year);
  const { query: pendingQuery } = useTransactions(account.id, { status: 'pending' });
  const queries = [accountQuery, pendingQuery, feesQuery];
  const refresh = useRefresh(() => Promise.all(queries.map((query) => query.refetch())));
  return (
    <ScrollContent refresh={refresh}>
      <AsOfLabel query={queries.find((query) => query.isRefetchError) ?? accountQuery} />
      <CardLockPanel account={account} />
      <CardSupportRow phone={account.supportPhone} />
      <BalanceBreakdownPanel account={account} pendingTransactions={pendingQuery.data ?? []} />
      <FeesPanel year={year} query={feesQuery} />
    </ScrollContent>
  );
}

export function CardDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCardAccount();
  return (
    <Screen title={t('card.details.title')}>
      {query.data ? (
        <CardDetails account={query.data} accountQuery={query} />
      ) : (
        <CardFallback query={query} />
      )}
    </Screen>
  );
}
