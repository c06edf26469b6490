import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useChangeReminderOptIn, useReminderSetting } from '@/hooks/reminders/useReminderSetting';

import { PermissionBanner } from './PermissionBanner';

export function ReminderOffer(): ReactElement | null {
  const { t } = useTranslation();
  const setting = useReminderSetting();
  const changeOptIn = useChangeReminderOptIn();
  if (!setting) return null;
  if (setting.isOptedIn) return <PermissionBanner />;
  return (
    <Button
      variant="text"
      icon="notifications-none"
      label={t('reminders.offer')}
      onPress={() => changeOptIn.run(true)}
    />
  );
}
