import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useUserServices } from '@/contexts/UserServicesContext';
import {
  type CardTransaction,
  mergeTransactionPages,
  type TransactionPage,
  type TransactionQuery,
} from '@/domain/card';
import { fetchTransactionPage } from '@/services/cardService';
import { selectFirstPage } from '@/services/storage/queryPersistence';

import { CARDHOLDER_QUERY_KEY } from './useCardAccount';

interface Transactions {
  query: UseInfiniteQueryResult<CardTransaction[]>;
  /** Replaces the loaded pages with a new first page. They stay if the request fails. */
  refetchFirstPage(): Promise<void>;
}

function selectTransactions({ pages }: InfiniteData<TransactionPage>): CardTransaction[] {
  return mergeTransactionPages(pages);
}

function discardLaterPages(queryClient: QueryClient, queryKey: QueryKey): void {
  const state = queryClient.getQueryState<InfiniteData<TransactionPage>>(queryKey);
  if (!state?.data || state.data.pages.length === 1) return;
  queryClient.setQueryData(queryKey, selectFirstPage(state.data), {
    updatedAt: state.dataUpdatedAt,
  });
}

export function useTransactions(
  accountId: string,
  { type, status }: Pick<TransactionQuery, 'type' | 'status'> = {},
): Transactions {
  const { apiClient, queryClient } = useUserServices();
  const queryKey = useMemo(
    () => [...CARDHOLDER_QUERY_KEY, 'transactions', accountId, { type, status }],
    [accountId, type, status],
  );
  const options = infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => {
      // React Query cancels an unmounted list's refetch only if the query function reads `signal`.
      if (signal.aborted) throw new Error('The transaction query was cancelled');
      return fetchTransactionPage(apiClient, { type, status, cursor: pageParam ?? undefined });
    },
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
  const query = useInfiniteQuery({ ...options, select: selectTransactions });
  // A refetch requests every cached page in sequence, but a reopened list starts at the first.
  useEffect(() => () => discardLaterPages(queryClient, queryKey), [queryClient, queryKey]);
  return {
    query,
    async refetchFirstPage() {
      // A running fetch of the next page would otherwise be reused as the refresh.
      await queryClient.cancelQueries({ queryKey, exact: true });
      await queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 });
    },
  };
}
