import type { CalendarDate } from '@/domain/calendarDate';
import type { CreditLine } from '@/domain/credit/creditLine';

import type { TaxReturn } from './taxReturn';

/**
 * The PATH Act bars the IRS from issuing a refund with the earned income credit or the refundable
 * child credit before February 15. Returns that date, or null if no hold applies on `today`.
 */
export function getRefundHoldEndDate(
  taxReturn: TaxReturn,
  today: CalendarDate,
): CalendarDate | null {
  const endDate = `${taxReturn.taxYear + 1}-02-15`;
  const hasHeldCredit = taxReturn.hasEarnedIncomeCredit || taxReturn.hasRefundableChildCredit;
  const isAwaitingRefund = taxReturn.refundCents > 0 && taxReturn.status !== 'refund_sent';
  return hasHeldCredit && isAwaitingRefund && today <= endDate ? endDate : null;
}

/** Includes `holdEndDate`, because a refund issued on that day reaches the card later. */
export function isCreditDueDuringHold(
  { minDueCents, dueDate }: Pick<CreditLine, 'minDueCents' | 'dueDate'>,
  holdEndDate: CalendarDate,
): boolean {
  return minDueCents > 0 && dueDate <= holdEndDate;
}
