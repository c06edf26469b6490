import {
  type CardAccount,
  cardAccountSchema,
  cardTransactionSchema,
  TRANSACTION_PAGE_SIZE,
  type TransactionPage,
  type TransactionQuery,
  transactionQuerySchema,
} from '@/domain/card';
import { MAX_TRANSACTION_ID_LENGTH } from '@/domain/items/item';
import { z } from '@/domain/zod';
import {
  type ProcessorSettings,
  sendProcessorRequest,
} from '@/functions/src/processors/processorClient';

export interface CardProcessor {
  getAccount(accountId: string): Promise<CardAccount>;
  /** Resolves to the account once the lock state is in effect. */
  setLock(accountId: string, isLocked: boolean): Promise<CardAccount>;
  listTransactions(accountId: string, query: TransactionQuery): Promise<TransactionPage>;
}

function getAccountPath(accountId: string): string {
  return `/accounts/${encodeURIComponent(accountId)}`;
}

/** Refuses another account, so that a processor's fault cannot show one user another's balance. */
function createAccountSchema(accountId: string): z.ZodMiniType<CardAccount> {
  return z.extend(cardAccountSchema, { id: z.literal(accountId) });
}

/** Refuses another account's transactions, and an id or a cursor that the app could not send back. */
function createPageSchema(accountId: string): z.ZodMiniType<TransactionPage> {
  const transactionSchema = z.extend(cardTransactionSchema, {
    id: z.string().check(z.minLength(1), z.maxLength(MAX_TRANSACTION_ID_LENGTH)),
    accountId: z.literal(accountId),
  });
  const isValidCursor = (cursor: string): boolean =>
    transactionQuerySchema.safeParse({ cursor }).success;
  return z.object({
    transactions: z.array(transactionSchema),
    nextCursor: z.nullable(z.string().check(z.refine(isValidCursor))),
  });
}

/** docs/integrations.md states the HTTP contract. */
export function createHttpCardProcessor(settings: ProcessorSettings): CardProcessor {
  return {
    getAccount: (accountId) =>
      sendProcessorRequest(settings, {
        path: getAccountPath(accountId),
        schema: createAccountSchema(accountId),
      }),

    setLock: (accountId, isLocked) =>
      sendProcessorRequest(settings, {
        method: 'PUT',
        path: `${getAccountPath(accountId)}/lock`,
        body: { isLocked },
        schema: createAccountSchema(accountId).check(
          z.refine((account) => account.isLocked === isLocked, { path: ['isLocked'] }),
        ),
      }),

    listTransactions(accountId, query) {
      const parameters = new URLSearchParams({ limit: String(TRANSACTION_PAGE_SIZE) });
      for (const [name, value] of Object.entries(query)) {
        if (value) parameters.set(name, value);
      }
      return sendProcessorRequest(settings, {
        path: `${getAccountPath(accountId)}/transactions?${parameters}`,
        schema: createPageSchema(accountId),
      });
    },
  };
}
