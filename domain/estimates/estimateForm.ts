import { parseAmountCents } from '@/domain/money';
import type { DeductionMethod } from '@/domain/tax/refundBreakdown';
import type { DependentGroups, FilingStatus } from '@/domain/tax/taxInput';

import type { EstimateInput } from './estimate';
import type { OvertimePayType } from './overtime';

const DEFAULT_OVERTIME_PAY_TYPE = 'timeAndAHalf';

const EMPTY_TEXT_FIELDS = {
  dependents: '',
  childrenUnder17: '',
  olderChildren: '',
  otherDependents: '',
  wages: '',
  withheld: '',
  otherIncome: '',
  itemized: '',
  taxpayerAge: '',
  spouseAge: '',
  tips: '',
  overtimePay: '',
  selfEmploymentIncome: '',
  socialSecurityBenefits: '',
  cashDonations: '',
};
export type EstimateTextFieldName = keyof typeof EMPTY_TEXT_FIELDS;

export interface EstimateFormValues extends Record<EstimateTextFieldName, string> {
  taxYear: number;
  filingStatus: FilingStatus;
  deductionMethod: DeductionMethod;
  overtimePayType: OvertimePayType;
}

export function createEmptyEstimateForm(taxYear: number): EstimateFormValues {
  return {
    taxYear,
    filingStatus: 'single',
    deductionMethod: 'standard',
    overtimePayType: DEFAULT_OVERTIME_PAY_TYPE,
    ...EMPTY_TEXT_FIELDS,
  };
}

/** Returns null if `text` is blank or is not a non-negative integer. */
export function parseWholeNumber(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

function parseAmountOrZero(text: string): number {
  return parseAmountCents(text) ?? 0;
}

export function hasIncomeOrWithholding(values: EstimateFormValues): boolean {
  const { wages, withheld, otherIncome, selfEmploymentIncome, socialSecurityBenefits } = values;
  return [wages, withheld, otherIncome, selfEmploymentIncome, socialSecurityBenefits].some(
    (text) => text.trim() !== '',
  );
}

export function getDependentCount(values: EstimateFormValues): number {
  return parseWholeNumber(values.dependents) ?? 0;
}

/** A blank `childrenUnder17` counts every dependent who is in neither of the other groups. */
export function parseDependentGroups(values: EstimateFormValues): DependentGroups {
  const dependentCount = getDependentCount(values);
  if (dependentCount === 0) {
    return { childrenUnder17Count: 0, olderQualifyingChildCount: 0, otherDependentCount: 0 };
  }
  const olderQualifyingChildCount = parseWholeNumber(values.olderChildren) ?? 0;
  const otherDependentCount = parseWholeNumber(values.otherDependents) ?? 0;
  const remainingCount = Math.max(
    0,
    dependentCount - olderQualifyingChildCount - otherDependentCount,
  );
  return {
    childrenUnder17Count: parseWholeNumber(values.childrenUnder17) ?? remainingCount,
    olderQualifyingChildCount,
    otherDependentCount,
  };
}

/** Ignores the fields that the form hides. Text that does not parse counts as blank. */
export function toEstimateInput(values: EstimateFormValues): EstimateInput {
  const overtimePayCents = parseAmountOrZero(values.overtimePay);
  return {
    taxYear: values.taxYear,
    filingStatus: values.filingStatus,
    taxpayerAge: parseWholeNumber(values.taxpayerAge),
    spouseAge: values.filingStatus === 'mfj' ? parseWholeNumber(values.spouseAge) : null,
    ...parseDependentGroups(values),
    wagesCents: parseAmountOrZero(values.wages),
    withheldCents: parseAmountOrZero(values.withheld),
    otherIncomeCents: parseAmountOrZero(values.otherIncome),
    itemizedCents:
      values.deductionMethod === 'itemized' ? parseAmountOrZero(values.itemized) : null,
    qualifiedTipsCents: parseAmountOrZero(values.tips),
    overtimePayCents,
    overtimePayType: overtimePayCents > 0 ? values.overtimePayType : DEFAULT_OVERTIME_PAY_TYPE,
    selfEmploymentIncomeCents: parseAmountOrZero(values.selfEmploymentIncome),
    socialSecurityBenefitsCents: parseAmountOrZero(values.socialSecurityBenefits),
    cashDonationCents: parseAmountOrZero(values.cashDonations),
  };
}
