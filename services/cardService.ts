import {
  type CardAccount,
  cardResponseSchema,
  type TransactionPage,
  transactionPageSchema,
  type TransactionQuery,
} from '@/domain/card';
import { type FeeSummary, feeSummarySchema } from '@/domain/cardFees';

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

/** `since` is an ISO 8601 instant. */
export function fetchFeeSummary(apiClient: ApiClient, since: string): Promise<FeeSummary> {
  return apiClient.requestJson({ path: '/card/fees', query: { since } }, feeSummarySchema);
}

export async function updateCardLock(
  apiClient: ApiClient,
  isLocked: boolean,
): Promise<CardAccount | null> {
  const { account } = await apiClient.requestJson(
    { method: 'PUT', path: '/card/lock', json: { isLocked } },
    cardResponseSchema,
  );
  return account;
}
