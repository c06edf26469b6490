import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExitConfirmation } from '@/hooks/useExitConfirmation';

import { Dialog } from './Dialog';

interface DiscardDialogProps {
  exitConfirmation: ExitConfirmation;
  onDiscard?(): void;
}

/** Asks before a form with unsaved changes closes. */
export function DiscardDialog({
  exitConfirmation,
  onDiscard,
}: DiscardDialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (!exitConfirmation.isPending) return null;

  function discardChanges(): void {
    onDiscard?.();
    exitConfirmation.confirmExit();
  }

  return (
    <Dialog
      icon="edit-off"
      tone="warning"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      onDismiss={exitConfirmation.cancelExit}
      actions={[
        { label: t('common.discard.keepEditing'), onPress: exitConfirmation.cancelExit },
        {
          label: t('common.discard.confirm'),
          variant: 'destructiveSecondary',
          onPress: discardChanges,
        },
      ]}
    />
  );
}
