import type { EstimateResult } from './estimateResult';

type LineName =
  | 'wages'
  | 'selfEmploymentIncome'
  | 'otherIncome'
  | 'taxableSocialSecurity'
  | 'deductibleSelfEmploymentTax'
  | 'agi'
  | 'standardDeduction'
  | 'nonItemizerDonations'
  | 'itemizedDeduction'
  | 'seniorDeduction'
  | 'tipsDeduction'
  | 'overtimeDeduction'
  | 'businessIncomeDeduction'
  | 'taxableIncome'
  | 'incomeTax'
  | 'selfEmploymentTax'
  | 'additionalMedicareTax'
  | 'totalTax'
  | 'withheld'
  | 'nonrefundableCredit'
  | 'additionalChildTaxCredit'
  | 'earnedIncomeCredit'
  | 'totalPaymentsAndCredits';

export interface BreakdownLine {
  name: LineName;
  /** Negative for an amount that is subtracted. */
  amountCents: number;
}

interface BreakdownSection {
  lines: BreakdownLine[];
  total: BreakdownLine;
}

function buildIncomeSection({ input, breakdown }: EstimateResult): BreakdownSection {
  return {
    lines: [
      { name: 'wages', amountCents: input.wagesCents },
      { name: 'selfEmploymentIncome', amountCents: input.selfEmploymentIncomeCents },
      { name: 'otherIncome', amountCents: input.otherIncomeCents },
      { name: 'taxableSocialSecurity', amountCents: breakdown.taxableSocialSecurityCents },
      {
        name: 'deductibleSelfEmploymentTax',
        amountCents: -breakdown.deductibleSelfEmploymentTaxCents,
      },
    ],
    total: { name: 'agi', amountCents: breakdown.agiCents },
  };
}

function buildDeductionSection({ breakdown }: EstimateResult): BreakdownSection {
  const methodLines: BreakdownLine[] =
    breakdown.deductionMethod === 'itemized'
      ? [{ name: 'itemizedDeduction', amountCents: -breakdown.itemizedDeductionCents }]
      : [
          { name: 'standardDeduction', amountCents: -breakdown.standardDeductionCents },
          { name: 'nonItemizerDonations', amountCents: -breakdown.nonItemizerDonationCents },
        ];
  return {
    lines: [
      ...methodLines,
      { name: 'seniorDeduction', amountCents: -breakdown.seniorDeductionCents },
      { name: 'tipsDeduction', amountCents: -breakdown.tipsDeductionCents },
      { name: 'overtimeDeduction', amountCents: -breakdown.overtimeDeductionCents },
      { name: 'businessIncomeDeduction', amountCents: -breakdown.businessIncomeDeductionCents },
    ],
    total: { name: 'taxableIncome', amountCents: breakdown.taxableIncomeCents },
  };
}

function buildTaxSection({ breakdown }: EstimateResult): BreakdownSection {
  return {
    lines: [
      { name: 'incomeTax', amountCents: breakdown.incomeTaxBeforeCreditsCents },
      { name: 'selfEmploymentTax', amountCents: breakdown.selfEmploymentTaxCents },
      { name: 'additionalMedicareTax', amountCents: breakdown.additionalMedicareTaxCents },
    ],
    total: { name: 'totalTax', amountCents: breakdown.totalTaxCents },
  };
}

function buildPaymentSection({ input, breakdown }: EstimateResult): BreakdownSection {
  return {
    lines: [
      { name: 'withheld', amountCents: input.withheldCents },
      { name: 'nonrefundableCredit', amountCents: breakdown.nonrefundableCreditCents },
      { name: 'additionalChildTaxCredit', amountCents: breakdown.additionalChildTaxCreditCents },
      { name: 'earnedIncomeCredit', amountCents: breakdown.earnedIncomeCreditCents },
    ],
    total: { name: 'totalPaymentsAndCredits', amountCents: breakdown.totalPaymentsAndCreditsCents },
  };
}

/** Returns the calculation as sections that each end in a total. Lines of 0 are omitted. */
export function buildBreakdownSections(result: EstimateResult): BreakdownSection[] {
  const sections = [
    buildIncomeSection(result),
    buildDeductionSection(result),
    buildTaxSection(result),
    buildPaymentSection(result),
  ];
  return sections.map(({ lines, total }) => ({
    lines: lines.filter(({ amountCents }) => amountCents !== 0),
    total,
  }));
}
