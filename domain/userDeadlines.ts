import { type CalendarDate, getYear } from './calendarDate';
import type { SavedEstimate } from './estimates/estimate';
import { getFederalDeadlines } from './federalDeadlines';
import type { TaxReturn } from './returns/taxReturn';

export interface UserDeadline {
  kind: 'filing' | 'extendedFiling' | 'taxPayment' | 'estimatedPayment';
  taxYear: number;
  date: CalendarDate;
  /** The return that the deadline concerns, if the office has one. */
  returnId?: string;
}

/** A rejected return counts as not filed. */
export function isReturnFiled(returns: readonly TaxReturn[] | null, taxYear: number): boolean {
  const status = returns?.find((taxReturn) => taxReturn.taxYear === taxYear)?.status;
  return status !== undefined && status !== 'draft' && status !== 'rejected';
}

function listReturnDeadlines(
  returns: readonly TaxReturn[] | null,
  taxYear: number,
): UserDeadline[] {
  const { filing, extendedFiling } = getFederalDeadlines(taxYear);
  const taxReturn = returns?.find((candidate) => candidate.taxYear === taxYear);
  const subject = { taxYear, returnId: taxReturn?.id };
  if (isReturnFiled(returns, taxYear)) {
    return taxReturn?.owedCents ? [{ ...subject, kind: 'taxPayment', date: filing }] : [];
  }
  return [
    { ...subject, kind: 'filing', date: filing },
    { ...subject, kind: 'extendedFiling', date: extendedFiling },
  ];
}

/** They apply if the year's newest estimate has self-employment income and ends in tax owed. */
function listEstimatedPayments(
  estimates: readonly SavedEstimate[],
  taxYear: number,
): UserDeadline[] {
  const estimate = estimates.find((candidate) => candidate.taxYear === taxYear);
  if (!estimate?.selfEmploymentIncomeCents || estimate.breakdown.resultCents >= 0) return [];
  const { estimatedPayments } = getFederalDeadlines(taxYear);
  return estimatedPayments.map((date) => ({ kind: 'estimatedPayment', taxYear, date }));
}

export interface DeadlineSources {
  /** Null for a user who is not linked to an office. Undefined until it has loaded. */
  returns?: readonly TaxReturn[] | null;
  /** Newest first. */
  estimates?: readonly SavedEstimate[];
}

/** Returns the federal deadlines from `today` on that can apply to the user, earliest first. */
export function listUserDeadlines(
  { returns, estimates = [] }: DeadlineSources,
  today: CalendarDate,
): UserDeadline[] {
  const year = getYear(today);
  return [
    ...(returns === undefined ? [] : listReturnDeadlines(returns, year - 1)),
    ...listEstimatedPayments(estimates, year - 1),
    ...listEstimatedPayments(estimates, year),
  ]
    .filter(({ date }) => date >= today)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
