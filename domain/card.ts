import { z } from './zod';

export const TRANSACTION_PAGE_SIZE = 30;
export const MAX_REFERENCE_LENGTH = 128;
export const TRANSACTION_TYPES = ['purchase', 'atm', 'reload', 'fee', 'deposit'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const cardAccountSchema = z.object({
  id: z.string(),
  last4: z.string().check(z.regex(/^\d{4}$/)),
  availableCents: z.int(),
  ledgerCents: z.int(),
  isLocked: z.boolean(),
  /** The issuer's cardholder support line, in E.164 format. */
  supportPhone: z.string().check(z.regex(/^\+1\d{10}$/)),
  asOf: z.iso.datetime({ offset: true }),
});
export type CardAccount = z.infer<typeof cardAccountSchema>;

/** `account` is null for a user with no linked card. */
export const cardResponseSchema = z.object({ account: z.nullable(cardAccountSchema) });

export const cardLockRequestSchema = z.object({ isLocked: z.boolean() });

export const cardTransactionSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  postedAt: z.iso.datetime({ offset: true }),
  description: z.string(),
  /** Negative for a debit. */
  amountCents: z.int(),
  type: z.enum(TRANSACTION_TYPES),
  pending: z.boolean(),
  /** The sender's reference for a deposit. A return's `depositReference` matches it. */
  reference: z._default(z.nullable(z.string()), null),
});
export type CardTransaction = z.infer<typeof cardTransactionSchema>;

/** The processor applies the filters to the whole history, before it paginates. */
export const transactionQuerySchema = z.object({
  cursor: z.optional(z.string().check(z.minLength(1), z.maxLength(500))),
  type: z.optional(z.enum(TRANSACTION_TYPES)),
  status: z.optional(z.literal('pending')),
  reference: z.optional(z.string().check(z.minLength(1), z.maxLength(MAX_REFERENCE_LENGTH))),
});
export type TransactionQuery = z.infer<typeof transactionQuerySchema>;

/** Transactions, newest first. `nextCursor` is null on the last page. */
export const transactionPageSchema = z.object({
  transactions: z.array(cardTransactionSchema),
  nextCursor: z.nullable(z.string()),
});
export type TransactionPage = z.infer<typeof transactionPageSchema>;

/** A transaction that moved between pages appears once, as the page fetched last describes it. */
export function mergeTransactionPages(pages: readonly TransactionPage[]): CardTransaction[] {
  const transactions = pages.flatMap((page) => page.transactions);
  return [...new Map(transactions.map((transaction) => [transaction.id, transaction])).values()];
}
