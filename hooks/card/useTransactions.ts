import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useUserServices } from '@/contexts/UserServicesContext';
import type { CardTransaction, TransactionPage } from '@/domain/card';
import { fetchTransactionPage } from '@/services/cardService';

import { CARDHOLDER_QUERY_KEY } from './useCardAccount';

function flattenPages({ pages }: InfiniteData<TransactionPage>): CardTransaction[] {
  return pages.flatMap((page) => page.transactions);
}

export function useTransactions(accountId: string): UseInfiniteQueryResult<CardTransaction[]> {
  const { apiClient } = useUserServices();
  return useInfiniteQuery({
    queryKey: [...CARDHOLDER_QUERY_KEY, 'transactions', accountId],
    queryFn: ({ pageParam }) => fetchTransactionPage(apiClient, { cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
  });
}
