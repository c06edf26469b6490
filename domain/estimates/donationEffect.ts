import { sumAmountCents } from '@/domain/collections';
import type { ItemFields } from '@/domain/items/item';
import type { TaxParameters } from '@/domain/tax';

import type { EstimateInput } from './estimate';
import { calculateEstimate, type EstimateResult } from './estimateResult';

export type NoEffectReason =
  | 'noTaxableIncome'
  | 'itemizersOnly'
  | 'nonItemizerLimit'
  | 'itemizerFloor'
  | 'itemizerCeiling'
  | 'rounding'
  | 'creditsCoverTax';

export interface DonationEffect {
  /** True if the estimate's donations already cover the captured total. */
  isIncluded: boolean;
  /** The captured total if `isIncluded`, and otherwise the part that the estimate lacks. */
  donationCents: number;
  resultWithoutCents: number;
  resultWithCents: number;
  changeCents: number;
  /** Null unless `changeCents` is 0. */
  noEffectReason: NoEffectReason | null;
  nonItemizerLimitCents: number;
  /** True if the standard deduction applies and the donations exceed `nonItemizerLimitCents`. */
  exceedsNonItemizerLimit: boolean;
}

export function sumDonationCents(
  items: readonly ItemFields[],
  taxYear: number,
  category: 'money' | 'goods',
): number {
  return sumAmountCents(
    items.filter(
      (item) => item.kind === 'donation' && item.taxYear === taxYear && item.category === category,
    ),
  );
}

/** Returns the step of the calculation that cancels the additional donations in `after`. */
function getNoEffectReason(
  { breakdown: before }: EstimateResult,
  { breakdown: after, input }: EstimateResult,
): NoEffectReason {
  if (before.taxableIncomeCents === 0) return 'noTaxableIncome';
  if (after.incomeTaxBeforeCreditsCents < before.incomeTaxBeforeCreditsCents) {
    return 'creditsCoverTax';
  }
  if (after.deductionCents > before.deductionCents) return 'rounding';
  if (
    after.deductionMethod === 'standard' &&
    after.nonItemizerDonationCents === before.nonItemizerDonationCents
  ) {
    return after.nonItemizerDonationCents === 0 ? 'itemizersOnly' : 'nonItemizerLimit';
  }
  return after.itemizedDeductionCents === input.itemizedCents ? 'itemizerFloor' : 'itemizerCeiling';
}

/**
 * Returns what `capturedCents` of money donations changes in the estimate. The estimate's
 * `cashDonationCents` and the captured donations count as the same gifts, so the larger amount
 * applies, never their sum.
 */
export function calculateDonationEffect(
  input: EstimateInput,
  parameters: TaxParameters,
  capturedCents: number,
): DonationEffect {
  const isIncluded = input.cashDonationCents >= capturedCents;
  const donationCents = isIncluded ? capturedCents : capturedCents - input.cashDonationCents;
  const totalCents = Math.max(input.cashDonationCents, capturedCents);
  const before = calculateEstimate(
    { ...input, cashDonationCents: totalCents - donationCents },
    parameters,
  );
  const after = calculateEstimate({ ...input, cashDonationCents: totalCents }, parameters);
  const changeCents = after.breakdown.resultCents - before.breakdown.resultCents;
  const nonItemizerLimitCents =
    parameters.charitableDeduction.nonItemizerMaximumCents[input.filingStatus];
  return {
    isIncluded,
    donationCents,
    resultWithoutCents: before.breakdown.resultCents,
    resultWithCents: after.breakdown.resultCents,
    changeCents,
    noEffectReason: changeCents === 0 ? getNoEffectReason(before, after) : null,
    nonItemizerLimitCents,
    exceedsNonItemizerLimit:
      after.breakdown.deductionMethod === 'standard' && totalCents > nonItemizerLimitCents,
  };
}
