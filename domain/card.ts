import { z } from './zod';

export const TRANSACTION_PAGE_SIZE = 30;
export const TRANSACTION_TYPES = ['purchase', 'atm', 'reload', 'fee', 'deposit'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const cardAccountSchema = z.object({
  id: z.string(),
  last4: z.string().check(z.regex(/^\d{4}$/)),
  availableCents: z.int(),
  ledgerCents: z.int(),
  asOf: z.iso.datetime({ offset: true }),
});
export type CardAccount = z.infer<typeof cardAccountSchema>;

/** `account` is null for a user with no linked card. */
export const cardResponseSchema = z.object({ account: z.nullable(cardAccountSchema) });

export const cardTransactionSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  postedAt: z.iso.datetime({ offset: true }),
  description: z.string(),
  /** Negative for a debit. */
  amountCents: z.int(),
  type: z.enum(TRANSACTION_TYPES),
  pending: z.boolean(),
});
export type CardTransaction = z.infer<typeof cardTransactionSchema>;

export const transactionQuerySchema = z.object({
  cursor: z.optional(z.string().check(z.minLength(1), z.maxLength(500))),
});
export type TransactionQuery = z.infer<typeof transactionQuerySchema>;

/** Transactions, newest first. `nextCursor` is null on the last page. */
export const transactionPageSchema = z.object({
  transactions: z.array(cardTransactionSchema),
  nextCursor: z.nullable(z.string()),
});
export type TransactionPage = z.infer<typeof transactionPageSchema>;
