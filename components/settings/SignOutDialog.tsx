import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useSession } from '@/contexts/SessionContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { useAction } from '@/hooks/useAction';

interface SignOutDialogProps {
  pendingCount: number;
  onClose(): void;
}

export function SignOutDialog({ pendingCount, onClose }: SignOutDialogProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { user } = useUserServices();
  const signOut = useAction((uploadPolicy: 'keep' | 'discard') =>
    uploadPolicy === 'keep' ? session.signOut() : session.signOutAndDiscardUploads(user.id),
  );
  const hasPendingUploads = pendingCount > 0;

  const keepAction: ButtonProps = {
    label: t(hasPendingUploads ? 'settings.signOutDialog.keep' : 'settings.signOutDialog.confirm'),
    onPress: () => signOut.run('keep'),
  };
  const discardAction: ButtonProps = {
    label: t('settings.signOutDialog.discard'),
    variant: 'destructiveSecondary',
    onPress: () => signOut.run('discard'),
  };
  const cancelAction: ButtonProps = {
    label: t('common.cancel'),
    variant: 'text',
    onPress: onClose,
  };

  return (
    <Dialog
      icon={hasPendingUploads ? 'cloud-upload' : 'logout'}
      tone="warning"
      title={
        hasPendingUploads
          ? t('settings.signOutDialog.pendingTitle', { count: pendingCount })
          : t('settings.signOutDialog.title')
      }
      message={
        hasPendingUploads
          ? t('settings.signOutDialog.pendingMessage', { count: pendingCount })
          : t('settings.signOutDialog.message')
      }
      actions={
        hasPendingUploads ? [keepAction, discardAction, cancelAction] : [keepAction, cancelAction]
      }
      onDismiss={onClose}
    >
      <ErrorBanner error={signOut.error} />
    </Dialog>
  );
}
