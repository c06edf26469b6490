import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';

interface DeletionDialogProps {
  title: string;
  message: string;
  onConfirm(): void;
  /** Also runs before `onConfirm`. */
  onClose(): void;
}

export function DeletionDialog({
  title,
  message,
  onConfirm,
  onClose,
}: DeletionDialogProps): ReactElement {
  const { t } = useTranslation();

  function confirmDeletion(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      icon="delete-outline"
      tone="error"
      title={title}
      message={message}
      onDismiss={onClose}
      actions={[
        { label: t('capture.delete'), variant: 'destructive', onPress: confirmDeletion },
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    />
  );
}
