import {
  type EstimateFormValues,
  hasIncomeOrWithholding,
  toEstimateInput,
} from '@/domain/estimates/estimateForm';
import { calculateEstimate, type EstimateResult } from '@/domain/estimates/estimateResult';
import {
  listInvalidFields,
  type ValidatedFieldName,
  validateEstimateForm,
} from '@/domain/estimates/estimateValidation';
import { findTaxParameters } from '@/domain/tax';
import { useErrorTranslation } from '@/hooks/useErrorTranslation';
import { type Form, useForm } from '@/hooks/useForm';

import { useTaxParameters } from './useTaxParameters';

export interface EstimateForm extends Form<EstimateFormValues> {
  /** Null while a field is invalid, and until the user enters an amount. */
  result: EstimateResult | null;
  supportedTaxYears: number[];
  invalidFieldNames: ValidatedFieldName[];
  /** Unlike `getError`, does not wait for blur, because an invalid field hides the result at once. */
  getCurrentError(name: ValidatedFieldName): string | undefined;
}

/** The estimator's form, with the result of its current values. */
export function useEstimateForm(
  initialValues: EstimateFormValues,
  onSubmit: (values: EstimateFormValues) => Promise<void>,
): EstimateForm {
  const { translateErrorCode } = useErrorTranslation();
  const parameterSets = useTaxParameters();
  const form = useForm({
    initialValues,
    validate: (values) => validateEstimateForm(values, parameterSets),
    onSubmit,
  });
  const errorCodes = validateEstimateForm(form.values, parameterSets);
  const parameters = findTaxParameters(parameterSets, form.values.taxYear);
  const hasResult = parameters && form.isValid && hasIncomeOrWithholding(form.values);

  return {
    ...form,
    result: hasResult ? calculateEstimate(toEstimateInput(form.values), parameters) : null,
    supportedTaxYears: parameterSets.map(({ taxYear }) => taxYear),
    invalidFieldNames: listInvalidFields(errorCodes),
    getCurrentError: (name) => errorCodes[name] && translateErrorCode(errorCodes[name]),
  };
}
