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
  /** Resolves to the account once the lock state is in effect. */
  setLock(accountId: string, isLocked: boolean): Promise<CardAccount>;
  listTransactions(accountId: string, query: TransactionQuery): Promise<TransactionPage>;
}

/** docs/integrations.md states the HTTP contract. */
export function createHttpCardProcessor(settings: ProcessorSettings): CardProcessor {
  async function requestAccountResource<Result>(
    accountId: string,
    subpath: string,
    schema: z.ZodMiniType<Result>,
    update?: { method: 'PUT'; body: unknown },
  ): Promise<Result> {
    const path = `/accounts/${encodeURIComponent(accountId)}${subpath}`;
    const result = await sendProcessorRequest(settings, { path, schema, ...update });
    if (result === null) throw createProcessorError(`accountId (${accountId}) is unknown`);
    return result;
  }

  return {
    getAccount: (accountId) => requestAccountResource(accountId, '', cardAccountSchema),

    async setLock(accountId, isLocked) {
      const account = await requestAccountResource(accountId, '/lock', cardAccountSchema, {
        method: 'PUT',
        body: { isLocked },
      });
      if (account.isLocked !== isLocked) {
        throw createProcessorError(`isLocked (${isLocked}) was not applied`);
      }
      return account;
    },

    listTransactions(accountId, query) {
      const parameters = new URLSearchParams({ limit: String(TRANSACTION_PAGE_SIZE) });
      for (const [name, value] of Object.entries(query)) {
        if (value) parameters.set(name, value);
      }
      return requestAccountResource(
        accountId,
        `/transactions?${parameters}`,
        transactionPageSchema,
      );
    },
  };
}
