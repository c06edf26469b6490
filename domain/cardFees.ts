import type { CardTransaction } from './card';
import { groupBy } from './collections';
import { z } from './zod';

/** The app sends the start of the year in the phone's time zone, which the server does not know. */
export const feeQuerySchema = z.object({ since: z.iso.datetime({ offset: true }) });

/** Each `totalCents` is positive for money paid, and net of refunded fees. */
export const feeSummarySchema = z.object({
  totalCents: z.int(),
  groups: z.array(z.object({ description: z.string(), totalCents: z.int() })),
});
export type FeeSummary = z.infer<typeof feeSummarySchema>;

export function isPostedSince({ postedAt }: CardTransaction, since: string): boolean {
  return Date.parse(postedAt) >= Date.parse(since);
}

function sumPaidCents(fees: readonly CardTransaction[]): number {
  return fees.reduce((paidCents, fee) => paidCents - fee.amountCents, 0);
}

/** Totals the fees from the instant `since`, and groups them by description, largest first. */
export function summarizeFees(transactions: readonly CardTransaction[], since: string): FeeSummary {
  const fees = transactions.filter(
    (transaction) => transaction.type === 'fee' && isPostedSince(transaction, since),
  );
  const groups = [...groupBy(fees, (fee) => fee.description)]
    .map(([description, groupFees]) => ({ description, totalCents: sumPaidCents(groupFees) }))
    .sort((first, second) => second.totalCents - first.totalCents);
  return { totalCents: sumPaidCents(fees), groups };
}
