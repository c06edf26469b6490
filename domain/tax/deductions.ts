import { calculateExcess } from './arithmetic';
import { calculateBusinessIncomeDeduction } from './provisions/businessIncomeDeduction';
import {
  calculateItemizedDonationDeduction,
  calculateNonItemizerDonationDeduction,
} from './provisions/charitableDeduction';
import { calculateSeniorDeduction } from './provisions/seniorDeduction';
import { calculateStandardDeduction } from './provisions/standardDeduction';
import {
  calculateOvertimeDeduction,
  calculateTipsDeduction,
} from './provisions/tipsAndOvertimeDeductions';
import type { Deductions } from './refundBreakdown';
import type { TaxInput } from './taxInput';
import type { TaxParameters } from './taxParameters';

/** Form 1040, between adjusted gross income and taxable income. */
export function calculateDeductions(
  input: TaxInput,
  parameters: TaxParameters,
  { agiCents, businessIncomeCents }: { agiCents: number; businessIncomeCents: number },
): Deductions {
  const standardDeductionCents = calculateStandardDeduction(input, parameters);
  const nonItemizerDonationCents = calculateNonItemizerDonationDeduction(input, parameters);
  const standardTotalCents = standardDeductionCents + nonItemizerDonationCents;
  const itemizedDeductionCents =
    input.itemizedCents + calculateItemizedDonationDeduction(input, parameters, agiCents);

  const seniorDeductionCents = calculateSeniorDeduction(input, parameters, agiCents);
  const tipsDeductionCents = calculateTipsDeduction(input, parameters, agiCents);
  const overtimeDeductionCents = calculateOvertimeDeduction(input, parameters, agiCents);
  const subtotalCents =
    Math.max(standardTotalCents, itemizedDeductionCents) +
    seniorDeductionCents +
    tipsDeductionCents +
    overtimeDeductionCents;

  const businessIncomeDeductionCents = calculateBusinessIncomeDeduction(parameters, {
    businessIncomeCents,
    taxableIncomeBeforeDeductionCents: calculateExcess(agiCents, subtotalCents),
  });

  return {
    deductionMethod: itemizedDeductionCents > standardTotalCents ? 'itemized' : 'standard',
    standardDeductionCents,
    nonItemizerDonationCents,
    itemizedDeductionCents,
    seniorDeductionCents,
    tipsDeductionCents,
    overtimeDeductionCents,
    businessIncomeDeductionCents,
    deductionCents: subtotalCents + businessIncomeDeductionCents,
  };
}
