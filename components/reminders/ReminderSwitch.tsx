import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Panel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useChangeReminderOptIn, useReminderSetting } from '@/hooks/reminders/useReminderSetting';

import { PermissionBanner } from './PermissionBanner';

export function ReminderSwitch(): ReactElement {
  const { t } = useTranslation();
  const isOptedIn = useReminderSetting()?.isOptedIn ?? false;
  const changeOptIn = useChangeReminderOptIn();
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="notifications-none"
          title={t('reminders.title')}
          subtitle={t('reminders.description')}
          value={isOptedIn}
          onChange={changeOptIn.run}
        />
      </RowGroup>
      <PermissionBanner />
    </>
  );
}
