import {
  type CardAccount,
  cardAccountSchema,
  TRANSACTION_PAGE_SIZE,
  type TransactionPage,
  transactionPageSchema,
  type TransactionQuery,
} from '@/domain/card';
import type { z } from '@/domain/zod';
import {
  createProcessorError,
  type ProcessorSettings,
  sendProcessorRequest,
} from '@/functions/src/processors/processorClient';

export interface CardProcessor {
  getAccount(accountId: string): Promise<CardAccount>;
  listTransactions(accountId: string, query: TransactionQuery): Promise<TransactionPage>;
}

/** docs/integrations.md states the HTTP contract. */
export function createHttpCardProcessor(settings: ProcessorSettings): CardProcessor {
  async function getAccountResource<Result>(
    accountId: string,
    subpath: string,
    schema: z.ZodMiniType<Result>,
  ): Promise<Result> {
    const path = `/accounts/${encodeURIComponent(accountId)}${subpath}`;
    const result = await sendProcessorRequest(settings, { path, schema });
    if (result === null) throw createProcessorError(`accountId (${accountId}) is unknown`);
    return result;
  }

  return {
    getAccount: (accountId) => getAccountResource(accountId, '', cardAccountSchema),

    listTransactions(accountId, { cursor }) {
      const parameters = new URLSearchParams({ limit: String(TRANSACTION_PAGE_SIZE) });
      if (cursor) parameters.set('cursor', cursor);
      return getAccountResource(accountId, `/transactions?${parameters}`, transactionPageSchema);
    },
  };
}
