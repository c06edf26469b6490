import {
  calculateBasicCredit,
  calculateBasicDeduction,
  calculateBasicTax,
} from '@/domain/tax/basicRefund';
import { countDependents, listFilerAges } from '@/domain/tax/taxInput';

import type { EstimateResult } from './estimateResult';

/** An employer withholds Additional Medicare tax above this amount, for every filing status. */
const EMPLOYER_MEDICARE_WITHHOLDING_THRESHOLD_CENTS = 200_000_00;

export type DifferenceReason =
  | 'earnedIncomeCredit'
  | 'additionalChildTaxCredit'
  | 'dependentCredit'
  | 'selfEmploymentTax'
  | 'additionalMedicareTax'
  | 'socialSecurity'
  | 'deductions';

export type Limitation =
  | 'stateTax'
  | 'otherCredits'
  | 'dependentBenefits'
  | 'investmentRates'
  | 'investmentIncomeLimit'
  | 'specialSituations'
  | 'separateReturn'
  | 'jointWageBase'
  | 'businessIncomeLimit'
  | 'medicareWithholding'
  | 'taxTables';

function listTrueKeys<Key extends string>(conditions: Record<Key, boolean>): Key[] {
  return (Object.keys(conditions) as Key[]).filter((key) => conditions[key]);
}

export function isAgeAssumed({ input }: EstimateResult): boolean {
  return listFilerAges(input).includes(undefined);
}

/** Returns the provisions that separate the detailed result from the basic one. */
export function listDifferenceReasons({
  input,
  parameters,
  breakdown,
}: EstimateResult): DifferenceReason[] {
  const incomeTaxCents = breakdown.incomeTaxBeforeCreditsCents;
  const isIncomeTaxDifferent = incomeTaxCents !== calculateBasicTax(input, parameters);
  return listTrueKeys<DifferenceReason>({
    earnedIncomeCredit: breakdown.earnedIncomeCreditCents > 0,
    additionalChildTaxCredit: breakdown.additionalChildTaxCreditCents > 0,
    dependentCredit:
      breakdown.nonrefundableCreditCents !== calculateBasicCredit(input, incomeTaxCents),
    selfEmploymentTax: breakdown.selfEmploymentTaxCents > 0,
    additionalMedicareTax: breakdown.additionalMedicareTaxCents > 0,
    socialSecurity: isIncomeTaxDifferent && breakdown.taxableSocialSecurityCents > 0,
    deductions:
      isIncomeTaxDifferent &&
      breakdown.deductionCents !== calculateBasicDeduction(input, parameters),
  });
}

/** Returns the omissions and assumptions that can apply to the household. */
export function listLimitations({ input, parameters, breakdown }: EstimateResult): Limitation[] {
  const { filingStatus, wagesCents, selfEmploymentIncomeCents: profitCents } = input;
  const { socialSecurityWageBaseCents } = parameters.selfEmploymentTax;
  const { taxableIncomeThresholdCents } = parameters.qualifiedBusinessIncomeDeduction;
  const incomeBeforeBusinessDeductionCents =
    breakdown.taxableIncomeCents + breakdown.businessIncomeDeductionCents;
  return listTrueKeys<Limitation>({
    stateTax: true,
    otherCredits: true,
    dependentBenefits: countDependents(input) > 0,
    investmentRates: true,
    investmentIncomeLimit: breakdown.earnedIncomeCreditCents > 0,
    specialSituations: true,
    separateReturn: filingStatus === 'mfs',
    jointWageBase:
      filingStatus === 'mfj' &&
      profitCents > 0 &&
      wagesCents + profitCents > socialSecurityWageBaseCents,
    businessIncomeLimit:
      profitCents > 0 &&
      incomeBeforeBusinessDeductionCents > taxableIncomeThresholdCents[filingStatus],
    medicareWithholding: wagesCents > EMPLOYER_MEDICARE_WITHHOLDING_THRESHOLD_CENTS,
    taxTables: breakdown.taxableIncomeCents > 0 || breakdown.earnedIncomeCreditCents > 0,
  });
}
