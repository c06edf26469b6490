import { applyRate, calculateExcess } from '@/domain/tax/arithmetic';
import { countFilersAtLeastAge, type TaxInput } from '@/domain/tax/taxInput';
import type { TaxParameters } from '@/domain/tax/taxParameters';

/** Schedule 1-A, Enhanced Deduction for Seniors. */
export function calculateSeniorDeduction(
  input: TaxInput,
  { seniorDeduction: rule }: TaxParameters,
  agiCents: number,
): number {
  if (!rule?.eligibleFilingStatuses.includes(input.filingStatus)) return 0;

  const excessAgiCents = calculateExcess(agiCents, rule.phaseOutStartCents[input.filingStatus]);
  const reductionCents = applyRate(excessAgiCents, rule.phaseOutRate);
  const deductionPerPersonCents = calculateExcess(rule.amountPerPersonCents, reductionCents);
  return countFilersAtLeastAge(input, rule.minimumAge) * deductionPerPersonCents;
}
