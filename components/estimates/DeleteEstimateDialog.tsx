import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { SavedEstimate } from '@/domain/estimates/estimate';
import { useEstimateMutations } from '@/hooks/estimates/useSavedEstimates';
import { useAction } from '@/hooks/useAction';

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
  const { haptics } = useDependencies().device;
  const showToast = useShowToast();
  const { deleteEstimate } = useEstimateMutations();
  const deletion = useAction(async () => {
    await deleteEstimate(estimate.id);
    haptics.notifySuccess();
    showToast({ tone: 'success', message: t('estimates.delete.done') });
    onClose();
  });

  return (
    <Dialog
      icon="delete-outline"
      tone="error"
      title={t('estimates.delete.title')}
      message={t('estimates.delete.message', {
        taxYear: estimate.taxYear,
        result: formatResult(t, estimate.breakdown.resultCents),
      })}
      onDismiss={onClose}
      actions={[
        {
          label: t('estimates.delete.confirm'),
          variant: 'destructive',
          isLoading: deletion.isRunning,
          onPress: deletion.run,
        },
        { label: t('common.cancel'), variant: 'text', onPress: onClose },
      ]}
    >
      <ErrorBanner error={deletion.error} />
    </Dialog>
  );
}
