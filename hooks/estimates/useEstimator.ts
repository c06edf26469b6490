import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { hasSameInput, type SavedEstimate } from '@/domain/estimates/estimate';
import {
  createEmptyEstimateForm,
  type EstimateFormValues,
  toEstimateInput,
} from '@/domain/estimates/estimateForm';
import { getDefaultTaxYear } from '@/domain/estimates/taxYears';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import { useToday } from '@/hooks/useToday';
import { formatEstimateForm } from '@/utils/formatEstimateForm';
import { formatAmountInput } from '@/utils/formatMoney';

import { useEstimateDraft } from './useEstimateDraft';
import { type EstimateForm, useEstimateForm } from './useEstimateForm';
import { useEstimateMutations, useSavedEstimates } from './useSavedEstimates';

/** The form's initial values. A stored draft takes precedence over them. */
export interface EstimatorOptions {
  /** The saved estimate to reopen. */
  estimate?: SavedEstimate;
  /** The tax year of a new estimate. */
  taxYear?: number;
  /** Replaces the donations, as an unsaved change. */
  cashDonationCents?: number;
}

interface Estimator {
  form: EstimateForm;
  /** True if the list of saved estimates has one with the form's input. */
  isSaved: boolean;
  hasUnsavedChanges: boolean;
  /** True if the form opened with a draft that is still neither saved nor discarded. */
  isDraftRestored: boolean;
  discardChanges(): void;
}

function areValuesEqual(first: EstimateFormValues, second: EstimateFormValues): boolean {
  return (Object.keys(first) as (keyof EstimateFormValues)[]).every(
    (name) => first[name] === second[name],
  );
}

/** Opens the form empty or from `estimate`, keeps a draft of its changes, and saves it. */
export function useEstimator({
  estimate,
  taxYear,
  cashDonationCents,
}: EstimatorOptions = {}): Estimator {
  const { t } = useTranslation();
  const { haptics } = useDependencies().device;
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const { saveEstimate } = useEstimateMutations();
  const { data: savedEstimates = [] } = useSavedEstimates();
  const today = useToday();
  const draft = useEstimateDraft(estimate?.id ?? null);
  const [baselineValues, setBaselineValues] = useState(() =>
    estimate
      ? formatEstimateForm(estimate)
      : createEmptyEstimateForm(taxYear ?? getDefaultTaxYear(today)),
  );
  const [restoredValues, setRestoredValues] = useState(draft.readValues);

  async function saveValues(values: EstimateFormValues): Promise<void> {
    await saveEstimate(toEstimateInput(values));
    setBaselineValues(values);
    setRestoredValues(undefined);
    haptics.notifySuccess();
    showToast({ tone: 'success', message: t('estimates.form.savedMessage') });
  }

  const prefill = cashDonationCents ? { cashDonations: formatAmountInput(cashDonationCents) } : {};
  const form = useEstimateForm(restoredValues ?? { ...baselineValues, ...prefill }, (values) =>
    saveValues(values).catch(showErrorToast),
  );
  const hasUnsavedChanges = !areValuesEqual(form.values, baselineValues);
  const input = toEstimateInput(form.values);
  const isSaved = savedEstimates.some((savedEstimate) => hasSameInput(savedEstimate, input));

  useEffect(() => {
    if (hasUnsavedChanges) draft.writeValues(form.values);
    else draft.removeValues();
  }, [draft, form.values, hasUnsavedChanges]);

  function discardChanges(): void {
    // The screen can unmount before the effect runs again.
    draft.removeValues();
    form.updateValues(() => baselineValues);
    setRestoredValues(undefined);
  }

  return {
    form,
    isSaved,
    hasUnsavedChanges,
    isDraftRestored: restoredValues !== undefined,
    discardChanges,
  };
}
