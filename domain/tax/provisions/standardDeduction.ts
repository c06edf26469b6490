import { countFilersAtLeastAge, type TaxInput } from '@/domain/tax/taxInput';
import type { TaxParameters } from '@/domain/tax/taxParameters';

/** Form 1040: the standard deduction, with the additional amount for age. */
export function calculateStandardDeduction(input: TaxInput, parameters: TaxParameters): number {
  const { minimumAge, amountPerPersonCents } = parameters.additionalStandardDeduction;
  return (
    parameters.standardDeductionCents[input.filingStatus] +
    countFilersAtLeastAge(input, minimumAge) * amountPerPersonCents[input.filingStatus]
  );
}
