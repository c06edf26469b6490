import { calculateExcess } from './arithmetic';
import { calculateDeductions } from './deductions';
import { calculateAdditionalChildTaxCredit } from './provisions/additionalChildTaxCredit';
import { calculateAdditionalMedicareTax } from './provisions/additionalMedicareTax';
import { calculateDependentCredit } from './provisions/dependentCredit';
import { calculateEarnedIncomeCredit } from './provisions/earnedIncomeCredit';
import { calculateIncomeTax } from './provisions/incomeTax';
import { calculateSelfEmploymentTax } from './provisions/selfEmploymentTax';
import { calculateTaxableSocialSecurity } from './provisions/taxableSocialSecurity';
import type { RefundBreakdown } from './refundBreakdown';
import type { TaxInput } from './taxInput';
import type { TaxParameters } from './taxParameters';

/** Applies the year's provisions in the order of Form 1040: income, deductions, taxes, credits. */
export function calculateDetailedRefund(
  input: TaxInput,
  parameters: TaxParameters,
): RefundBreakdown {
  const selfEmployment = calculateSelfEmploymentTax(input, parameters);
  const businessIncomeCents = input.selfEmploymentIncomeCents - selfEmployment.deductibleTaxCents;
  const earnedIncomeCents = input.wagesCents + businessIncomeCents;
  const taxableSocialSecurityCents = calculateTaxableSocialSecurity(
    input,
    parameters,
    earnedIncomeCents,
  );
  const agiCents = earnedIncomeCents + input.otherIncomeCents + taxableSocialSecurityCents;

  const deductions = calculateDeductions(input, parameters, { agiCents, businessIncomeCents });
  const taxableIncomeCents = calculateExcess(agiCents, deductions.deductionCents);

  const incomeTaxCents = calculateIncomeTax(
    taxableIncomeCents,
    parameters.brackets[input.filingStatus],
  );
  const additionalMedicareTaxCents = calculateAdditionalMedicareTax(
    input,
    parameters,
    selfEmployment.netEarningsCents,
  );
  const totalTaxCents = incomeTaxCents + selfEmployment.taxCents + additionalMedicareTaxCents;

  const earnedIncomeCreditCents = calculateEarnedIncomeCredit(input, parameters, {
    earnedIncomeCents,
    agiCents,
  });
  const dependentCreditCents = calculateDependentCredit(input, parameters, agiCents);
  const nonrefundableCreditCents = Math.min(dependentCreditCents, incomeTaxCents);
  const additionalChildTaxCreditCents = calculateAdditionalChildTaxCredit(input, parameters, {
    unusedCreditCents: dependentCreditCents - nonrefundableCreditCents,
    earnedIncomeCents,
    deductibleSelfEmploymentTaxCents: selfEmployment.deductibleTaxCents,
    earnedIncomeCreditCents,
  });
  const totalPaymentsAndCreditsCents =
    input.withheldCents +
    nonrefundableCreditCents +
    additionalChildTaxCreditCents +
    earnedIncomeCreditCents;

  return {
    taxableSocialSecurityCents,
    deductibleSelfEmploymentTaxCents: selfEmployment.deductibleTaxCents,
    agiCents,
    ...deductions,
    taxableIncomeCents,
    incomeTaxBeforeCreditsCents: incomeTaxCents,
    selfEmploymentTaxCents: selfEmployment.taxCents,
    additionalMedicareTaxCents,
    totalTaxCents,
    nonrefundableCreditCents,
    additionalChildTaxCreditCents,
    earnedIncomeCreditCents,
    totalPaymentsAndCreditsCents,
    resultCents: totalPaymentsAndCreditsCents - totalTaxCents,
  };
}
