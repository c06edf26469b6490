import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider } from '@/components/ui/Panel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';
import type { CardTransaction, TransactionType } from '@/domain/card';
import { groupBy } from '@/domain/collections';
import type { CapturedItem } from '@/domain/items/item';
import { useItemsByTransactionId } from '@/hooks/card/useItemsByTransactionId';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RefreshProps } from '@/hooks/useRefresh';

import { TransactionRow } from './TransactionRow';

type TransactionsQuery = UseInfiniteQueryResult<CardTransaction[]>;
type Row =
  | { type: 'day'; date: CalendarDate }
  | { type: 'transaction'; transaction: CardTransaction; item: CapturedItem | undefined };

function buildRows(
  transactions: CardTransaction[],
  itemsByTransactionId: Map<string, CapturedItem>,
): Row[] {
  const transactionsByDate = groupBy(transactions, ({ postedAt }) =>
    toCalendarDate(new Date(postedAt)),
  );
  return [...transactionsByDate].flatMap(([date, dayTransactions]): Row[] => [
    { type: 'day', date },
    ...dayTransactions.map((transaction): Row => ({
      type: 'transaction',
      transaction,
      item: itemsByTransactionId.get(transaction.id),
    })),
  ]);
}

function DayHeader({ date }: { date: CalendarDate }): ReactElement {
  return <SectionHeader title={useDateFormatter().formatDateWithWeekday(date)} />;
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  return row.type === 'day' ? (
    <DayHeader date={row.date} />
  ) : (
    <TransactionRow transaction={row.transaction} item={row.item} />
  );
}

function NextPageFooter({ query }: { query: TransactionsQuery }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.footer}>
      {isOnline && query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      {isOnline ? (
        <Button
          variant="text"
          label={t('card.transactions.loadMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      ) : (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('card.transactions.connectForMore')}
        </AppText>
      )}
    </View>
  );
}

interface TransactionListProps {
  query: TransactionsQuery;
  /** The filter that `query` applies. */
  type: TransactionType | undefined;
  refresh: RefreshProps;
  header: ReactElement;
}

export function TransactionList({
  query,
  type,
  refresh,
  header,
}: TransactionListProps): ReactElement {
  const { t } = useTranslation();
  const itemsByTransactionId = useItemsByTransactionId();
  const rows = useMemo(
    () => buildRows(query.data ?? [], itemsByTransactionId),
    [query.data, itemsByTransactionId],
  );
  const emptyKey = type ? 'noMatches' : 'empty';

  function loadNextPage(): void {
    if (query.hasNextPage && query.fetchStatus === 'idle' && !query.isError)
      void query.fetchNextPage();
  }

  return (
    <FlashList
      {...refresh}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'day' ? row.date : row.transaction.id)}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : null}
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon="receipt"
            title={t(`card.transactions.${emptyKey}.title`)}
            message={t(`card.transactions.${emptyKey}.message`)}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.sm, padding: SPACING.lg } });
