import { validateAmountText } from '@/domain/money';
import { findTaxParameters, type TaxParameters } from '@/domain/tax';
import { countDependents } from '@/domain/tax/taxInput';

import { areTipsAndOvertimeWithinWages, MAX_AGE, MAX_DEPENDENT_COUNT } from './estimate';
import {
  type EstimateFormValues,
  type EstimateTextFieldName,
  getDependentCount,
  parseDependentGroups,
  parseWholeNumber,
  toEstimateInput,
} from './estimateForm';

export type ValidatedFieldName = EstimateTextFieldName | 'taxYear';
type EstimateErrors = Partial<Record<ValidatedFieldName, string>>;

function isBlankOrAtMost(text: string, maximum: number): boolean {
  const number = parseWholeNumber(text);
  return number === null ? text.trim() === '' : number <= maximum;
}

function validateDependentCount(text: string): string | undefined {
  return isBlankOrAtMost(text, MAX_DEPENDENT_COUNT) ? undefined : 'dependent_count_invalid';
}

function validateAge(text: string): string | undefined {
  return isBlankOrAtMost(text, MAX_AGE) ? undefined : 'age_invalid';
}

/** Returns the names in the order of the form. */
export function listInvalidFields(errors: EstimateErrors): ValidatedFieldName[] {
  return (Object.keys(errors) as ValidatedFieldName[]).filter((name) => errors[name]);
}

function validateDependents(values: EstimateFormValues): EstimateErrors {
  const dependents = validateDependentCount(values.dependents);
  if (dependents || getDependentCount(values) === 0) return { dependents };

  const groupErrors = {
    childrenUnder17: validateDependentCount(values.childrenUnder17),
    olderChildren: validateDependentCount(values.olderChildren),
    otherDependents: validateDependentCount(values.otherDependents),
  };
  if (listInvalidFields(groupErrors).length > 0) return groupErrors;

  const groupTotal = countDependents(parseDependentGroups(values));
  return groupTotal === getDependentCount(values)
    ? {}
    : { childrenUnder17: 'dependent_groups_mismatch' };
}

function validateTipsAndOvertime(values: EstimateFormValues): EstimateErrors {
  const input = toEstimateInput(values);
  const exceedsWages = !validateAmountText(values.wages) && !areTipsAndOvertimeWithinWages(input);
  const validatePartOfWages = (text: string, amountCents: number): string | undefined =>
    validateAmountText(text) ??
    (exceedsWages && amountCents > 0 ? 'tips_and_overtime_above_wages' : undefined);
  return {
    tips: validatePartOfWages(values.tips, input.qualifiedTipsCents),
    overtimePay: validatePartOfWages(values.overtimePay, input.overtimePayCents),
  };
}

/** A field that the form hides has no error. */
export function validateEstimateForm(
  values: EstimateFormValues,
  parameterSets: readonly TaxParameters[],
): EstimateErrors {
  return {
    taxYear: findTaxParameters(parameterSets, values.taxYear) ? undefined : 'tax_year_unsupported',
    ...validateDependents(values),
    wages: validateAmountText(values.wages),
    withheld: validateAmountText(values.withheld),
    otherIncome: validateAmountText(values.otherIncome),
    itemized:
      values.deductionMethod === 'itemized' ? validateAmountText(values.itemized) : undefined,
    taxpayerAge: validateAge(values.taxpayerAge),
    spouseAge: values.filingStatus === 'mfj' ? validateAge(values.spouseAge) : undefined,
    ...validateTipsAndOvertime(values),
    selfEmploymentIncome: validateAmountText(values.selfEmploymentIncome),
    socialSecurityBenefits: validateAmountText(values.socialSecurityBenefits),
    cashDonations: validateAmountText(values.cashDonations),
  };
}
