import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveActionDialog } from '@/components/ui/DestructiveActionDialog';
import { useUnlinkCard } from '@/hooks/useAccountLink';

export function UnlinkCardDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const unlinkCard = useUnlinkCard();
  return (
    <DestructiveActionDialog
      icon="link-off"
      title={t('settings.unlink.title')}
      message={t('settings.unlink.message')}
      confirmLabel={t('settings.unlink.confirm')}
      successMessage={t('settings.unlink.done')}
      onConfirm={unlinkCard}
      onClose={onClose}
    />
  );
}
