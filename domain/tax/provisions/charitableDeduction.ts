import { applyRate, calculateExcess } from '@/domain/tax/arithmetic';
import type { TaxInput } from '@/domain/tax/taxInput';
import type { TaxParameters } from '@/domain/tax/taxParameters';

/** The cash donations that a filer deducts in addition to the standard deduction. */
export function calculateNonItemizerDonationDeduction(
  input: TaxInput,
  { charitableDeduction: rule }: TaxParameters,
): number {
  return Math.min(input.cashDonationCents, rule.nonItemizerMaximumCents[input.filingStatus]);
}

/** Schedule A, Gifts to Charity. */
export function calculateItemizedDonationDeduction(
  input: TaxInput,
  { charitableDeduction: rule }: TaxParameters,
  agiCents: number,
): number {
  const floorCents = applyRate(agiCents, rule.itemizerAgiFloorRate);
  const ceilingCents = applyRate(agiCents, rule.cashAgiCeilingRate);
  return Math.min(calculateExcess(input.cashDonationCents, floorCents), ceilingCents);
}
