import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BalancePanel } from '@/components/card/BalancePanel';
import { NoCardLinked } from '@/components/card/NoCardLinked';
import { TransactionList } from '@/components/card/TransactionList';
import { FindLocationsRow } from '@/components/locations/FindLocationsRow';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import type { CardAccount } from '@/domain/card';
import { useCardAccount } from '@/hooks/card/useCardAccount';
import { useTransactions } from '@/hooks/card/useTransactions';
import { useRefresh } from '@/hooks/useRefresh';

function LinkedCard({
  account,
  accountQuery,
}: {
  account: CardAccount;
  accountQuery: UseQueryResult;
}): ReactElement {
  const { t } = useTranslation();
  const transactionsQuery = useTransactions(account.id);
  const refresh = useRefresh(() =>
    Promise.all([accountQuery.refetch(), transactionsQuery.refetch()]),
  );
  return (
    <TransactionList
      query={transactionsQuery}
      refresh={refresh}
      header={
        <View style={styles.header}>
          <AsOfLabel query={transactionsQuery.isRefetchError ? transactionsQuery : accountQuery} />
          <BalancePanel account={account} />
          <FindLocationsRow />
          <SectionTitle title={t('card.transactions.title')} />
        </View>
      }
    />
  );
}

export function CardScreen(): ReactElement {
  const { t } = useTranslation();
  const accountQuery = useCardAccount();
  const refresh = useRefresh(accountQuery.refetch);
  const account = accountQuery.data;
  return (
    <Screen title={t('card.title')}>
      {account ? (
        <LinkedCard account={account} accountQuery={accountQuery} />
      ) : (
        <ScrollContent refresh={refresh}>
          {account === null ? <NoCardLinked /> : <QueryFallback query={accountQuery} />}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
