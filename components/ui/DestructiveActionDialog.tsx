import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';

import { ErrorBanner } from './Banner';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface DestructiveActionDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  successMessage: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** Asks for confirmation, and stays open with the error if `onConfirm` rejects. */
export function DestructiveActionDialog({
  confirmLabel,
  cancelLabel,
  successMessage,
  onConfirm,
  onClose,
  ...dialogProps
}: DestructiveActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies().device;
  const showToast = useShowToast();
  const { run, isRunning, error } = useAction(async () => {
    await onConfirm();
    haptics.notifySuccess();
    showToast({ tone: 'success', message: successMessage });
    onClose();
  });
  return (
    <Dialog
      {...dialogProps}
      tone="error"
      onDismiss={onClose}
      actions={[
        { label: confirmLabel, variant: 'destructive', isLoading: isRunning, onPress: run },
        {
          label: cancelLabel ?? t('common.cancel'),
          variant: 'secondary',
          isDisabled: isRunning,
          onPress: onClose,
        },
      ]}
    >
      <ErrorBanner error={error} />
    </Dialog>
  );
}
