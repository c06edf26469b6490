import {
  type CardAccount,
  cardResponseSchema,
  type TransactionPage,
  transactionPageSchema,
  type TransactionQuery,
} from '@/domain/card';

import type { ApiClient } from './apiClient';

/** Returns null if the user has no linked card. */
export async function fetchCardAccount(apiClient: ApiClient): Promise<CardAccount | null> {
  return (await apiClient.requestJson({ path: '/card' }, cardResponseSchema)).account;
}

export function fetchTransactionPage(
  apiClient: ApiClient,
  query: TransactionQuery,
): Promise<TransactionPage> {
  return apiClient.requestJson({ path: '/card/transactions', query }, transactionPageSchema);
}
