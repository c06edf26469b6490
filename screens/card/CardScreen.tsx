import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BalancePanel } from '@/components/card/BalancePanel';
import { CardFallback } from '@/components/card/CardFallback';
import { TransactionFilter } from '@/components/card/TransactionFilter';
import { TransactionList } from '@/components/card/TransactionList';
import { FindLocationsRow } from '@/components/locations/FindLocationsRow';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import type { CardAccount, TransactionType } from '@/domain/card';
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
  const [type, setType] = useState<TransactionType>();
  const { query: transactionsQuery, refetchFirstPage } = useTransactions(account.id, { type });
  const refresh = useRefresh(() => Promise.all([accountQuery.refetch(), refetchFirstPage()]));
  return (
    <TransactionList
      query={transactionsQuery}
      type={type}
      refresh={refresh}
      header={
        <View style={styles.header}>
          <AsOfLabel query={transactionsQuery.isRefetchError ? transactionsQuery : accountQuery} />
          <BalancePanel account={account} />
          <FindLocationsRow />
          <TransactionFilter type={type} onChange={setType} />
        </View>
      }
    />
  );
}

export function CardScreen(): ReactElement {
  const { t } = useTranslation();
  const accountQuery = useCardAccount();
  const account = accountQuery.data;
  return (
    <Screen title={t('card.title')}>
      {account ? (
        <LinkedCard account={account} accountQuery={accountQuery} />
      ) : (
        <CardFallback query={accountQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
