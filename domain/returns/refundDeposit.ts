import type { CardTransaction } from '@/domain/card';

import type { TaxReturn } from './taxReturn';

type RefundAmounts = Pick<
  TaxReturn,
  'refundCents' | 'preparationFeeCents' | 'advanceRepaymentCents'
>;

export function getExpectedDepositCents({
  refundCents,
  preparationFeeCents,
  advanceRepaymentCents,
}: RefundAmounts): number {
  return refundCents - preparationFeeCents - advanceRepaymentCents;
}

/** Matches by reference and never by amount, because a paycheck can equal the refund. */
export function findRefundDeposit(
  { depositReference }: Pick<TaxReturn, 'depositReference'>,
  transactions: readonly CardTransaction[],
): CardTransaction | null {
  if (depositReference === null) return null;
  const deposit = transactions.find(
    ({ type, reference }) => type === 'deposit' && reference === depositReference,
  );
  return deposit ?? null;
}

/** Positive if `deposit` is smaller than expected, and negative if it is larger. */
export function getUnexplainedCents(
  amounts: RefundAmounts,
  deposit: Pick<CardTransaction, 'amountCents'>,
): number {
  return getExpectedDepositCents(amounts) - deposit.amountCents;
}
