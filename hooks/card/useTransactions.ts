import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useUserServices } from '@/contexts/UserServicesContext';
import {
  type CardTransaction,
  mergeTransactionPages,
  type TransactionPage,
  type TransactionQuery,
} from '@/domain/card';
import { fetchTransactionPage } from '@/services/cardService';

import { CARDHOLDER_QUERY_KEY } from './useCardAccount';

interface Transactions {
  query: UseInfiniteQueryResult<CardTransaction[]>;
  /** Replaces the loaded pages with a new first page. They stay if the request fails. */
  refetchFirstPage(): Promise<void>;
}

function selectTransactions({ pages }: InfiniteData<TransactionPage>): CardTransaction[] {
  return mergeTransactionPages(pages);
}

export function useTransactions(
  accountId: string,
  filter: Pick<TransactionQuery, 'type' | 'status'> = {},
): Transactions {
  const { apiClient, queryClient } = useUserServices();
  const options = infiniteQueryOptions({
    queryKey: [...CARDHOLDER_QUERY_KEY, 'transactions', accountId, filter],
    queryFn: ({ pageParam }) =>
      fetchTransactionPage(apiClient, { ...filter, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
  return {
    query: useInfiniteQuery({ ...options, select: selectTransactions }),
    async refetchFirstPage() {
      // A running fetch of the next page would otherwise be reused as the refresh.
      await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
      await queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 });
    },
  };
}
