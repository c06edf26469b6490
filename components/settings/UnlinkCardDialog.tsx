import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { useShowToast } from '@/contexts/ToastContext';
import { useUnlinkCard } from '@/hooks/useAccountLink';
import { useAction } from '@/hooks/useAction';

export function UnlinkCardDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const unlinkCard = useUnlinkCard();
  const unlink = useAction(async () => {
    await unlinkCard();
    showToast({ tone: 'success', message: t('settings.unlink.done') });
    onClose();
  });
  return (
    <Dialog
      icon="link-off"
      tone="error"
      title={t('settings.unlink.title')}
      message={t('settings.unlink.message')}
      onDismiss={onClose}
      actions={[
        {
          label: t('settings.unlink.confirm'),
          variant: 'destructive',
          isLoading: unlink.isRunning,
          onPress: unlink.run,
        },
        {
          label: t('common.cancel'),
          variant: 'text',
          isDisabled: unlink.isRunning,
          onPress: onClose,
        },
      ]}
    >
      <ErrorBanner error={unlink.error} />
    </Dialog>
  );
}
