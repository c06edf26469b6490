import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useReminderSetting } from '@/hooks/reminders/useReminderSetting';

/** Warns a user who opted in to reminders that the device blocks them. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { linking } = useDependencies().device;
  const setting = useReminderSetting();
  if (!setting?.isOptedIn || setting.hasPermission) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message={t('reminders.blocked')}
      actions={[{ label: t('common.openSettings'), onPress: linking.openAppSettings }]}
    />
  );
}
