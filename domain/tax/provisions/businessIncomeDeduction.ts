import { applyRate } from '@/domain/tax/arithmetic';
import type { TaxParameters } from '@/domain/tax/taxParameters';

interface BusinessIncomeAmounts {
  /** Profit minus the deductible half of the self-employment tax. */
  businessIncomeCents: number;
  taxableIncomeBeforeDeductionCents: number;
}

/** Form 8995. The limits of Form 8995-A, above `taxableIncomeThresholdCents`, are not applied. */
export function calculateBusinessIncomeDeduction(
  { qualifiedBusinessIncomeDeduction: rule }: TaxParameters,
  { businessIncomeCents, taxableIncomeBeforeDeductionCents }: BusinessIncomeAmounts,
): number {
  const deductionCents = applyRate(
    Math.min(businessIncomeCents, taxableIncomeBeforeDeductionCents),
    rule.rate,
  );
  return businessIncomeCents >= rule.minimumDeductionIncomeThresholdCents
    ? Math.max(deductionCents, rule.minimumDeductionCents)
    : deductionCents;
}
