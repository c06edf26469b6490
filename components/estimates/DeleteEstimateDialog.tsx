import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveActionDialog } from '@/components/ui/DestructiveActionDialog';
import type { SavedEstimate } from '@/domain/estimates/estimate';
import { useEstimateMutations } from '@/hooks/estimates/useSavedEstimates';

import { formatResult } from './outcomeAppearance';

interface DeleteEstimateDialogProps {
  estimate: SavedEstimate;
  onClose(): void;
}

export function DeleteEstimateDialog({
  estimate,
  onClose,
}: DeleteEstimateDialogProps): ReactElement {
  const { t } = useTranslation();
  const { deleteEstimate } = useEstimateMutations();
  const result = formatResult(t, estimate.breakdown.resultCents);
  return (
    <DestructiveActionDialog
      icon="delete-outline"
      title={t('estimates.delete.title')}
      message={t('estimates.delete.message', { taxYear: estimate.taxYear, result })}
      confirmLabel={t('estimates.delete.confirm')}
      successMessage={t('estimates.delete.done')}
      onConfirm={() => deleteEstimate(estimate.id)}
      onClose={onClose}
    />
  );
}
