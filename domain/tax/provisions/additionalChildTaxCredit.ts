import { applyRate, calculateExcess } from '@/domain/tax/arithmetic';
import type { TaxInput } from '@/domain/tax/taxInput';
import type { TaxParameters } from '@/domain/tax/taxParameters';

interface AdditionalChildTaxCreditAmounts {
  /** The part of the dependent credit that exceeds the income tax. */
  unusedCreditCents: number;
  earnedIncomeCents: number;
  deductibleSelfEmploymentTaxCents: number;
  earnedIncomeCreditCents: number;
}

/** Schedule 8812, Part II-B. Returns 0 for a family with too few children to use it. */
function calculatePayrollTaxLimit(
  { wagesCents, childrenUnder17Count }: TaxInput,
  { childTaxCredit, employeePayrollTax, selfEmploymentTax }: TaxParameters,
  amounts: AdditionalChildTaxCreditAmounts,
): number {
  if (childrenUnder17Count < childTaxCredit.payrollTaxMethodMinimumChildCount) return 0;

  const socialSecurityWagesCents = Math.min(
    wagesCents,
    selfEmploymentTax.socialSecurityWageBaseCents,
  );
  const payrollTaxCents =
    applyRate(socialSecurityWagesCents, employeePayrollTax.socialSecurityRate) +
    applyRate(wagesCents, employeePayrollTax.medicareRate) +
    amounts.deductibleSelfEmploymentTaxCents;
  return calculateExcess(payrollTaxCents, amounts.earnedIncomeCreditCents);
}

/** Schedule 8812, Part II-A. */
export function calculateAdditionalChildTaxCredit(
  input: TaxInput,
  parameters: TaxParameters,
  amounts: AdditionalChildTaxCreditAmounts,
): number {
  const rule = parameters.childTaxCredit;
  const earnedIncomeLimitCents = applyRate(
    calculateExcess(amounts.earnedIncomeCents, rule.earnedIncomeThresholdCents),
    rule.earnedIncomeRate,
  );
  return Math.min(
    amounts.unusedCreditCents,
    input.childrenUnder17Count * rule.refundableMaximumPerChildCents,
    Math.max(earnedIncomeLimitCents, calculatePayrollTaxLimit(input, parameters, amounts)),
  );
}
