import type { CardAccount, CardTransaction } from './card';
import { sumAmountCents } from './collections';

/**
 * Returns the part of `availableCents - ledgerCents` that `pendingTransactions` do not explain.
 * Negative for a hold.
 */
export function getOtherAdjustmentCents(
  { availableCents, ledgerCents }: CardAccount,
  pendingTransactions: readonly CardTransaction[],
): number {
  return availableCents - ledgerCents - sumAmountCents(pendingTransactions);
}
