import { calculateExcess } from './arithmetic';
import { calculateIncomeTax } from './provisions/incomeTax';
import { countDependents, type TaxInput } from './taxInput';
import type { TaxParameters } from './taxParameters';

const CREDIT_PER_DEPENDENT_CENTS = 2_000_00;

export function calculateBasicDeduction(input: TaxInput, parameters: TaxParameters): number {
  return Math.max(
    parameters.standardDeductionCents[input.filingStatus],
    input.itemizedCents + input.cashDonationCents,
  );
}

export function calculateBasicTax(input: TaxInput, parameters: TaxParameters): number {
  const incomeCents = input.wagesCents + input.otherIncomeCents + input.selfEmploymentIncomeCents;
  const taxableIncomeCents = calculateExcess(
    incomeCents,
    calculateBasicDeduction(input, parameters),
  );
  return calculateIncomeTax(taxableIncomeCents, parameters.brackets[input.filingStatus]);
}

export function calculateBasicCredit(input: TaxInput, taxCents: number): number {
  return Math.min(countDependents(input) * CREDIT_PER_DEPENDENT_CENTS, taxCents);
}

/** Returns withheld − (bracket tax − flat dependent credit), in cents. Positive means a refund. */
export function calculateBasicRefund(input: TaxInput, parameters: TaxParameters): number {
  const taxCents = calculateBasicTax(input, parameters);
  return input.withheldCents - (taxCents - calculateBasicCredit(input, taxCents));
}
