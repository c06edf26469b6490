import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { listReminders } from '@/domain/reminders';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useCredit } from '@/hooks/credit/useCredit';
import { useReminderFormatter } from '@/hooks/reminders/useReminderFormatter';
import { useReminderSetting } from '@/hooks/reminders/useReminderSetting';
import { useReturns } from '@/hooks/returns/useReturns';
import { reportError } from '@/services/appError';

/** Derives the device's schedule from the cached data, so no screen has to update a reminder. */
export function ReminderScheduler(): null {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { user } = useUserServices();
  const session = useSession();
  const setting = useReminderSetting();
  const formatReminder = useReminderFormatter();
  const sources = {
    appointments: useAppointments().data,
    line: useCredit().line,
    returns: useReturns().data,
  };

  // Runs after every render: everything that this component subscribes to affects the schedule.
  useEffect(() => {
    if (!setting) return;
    const isEnabled = setting.isOptedIn && setting.hasPermission;
    const reminders = isEnabled ? listReminders(sources, clock.getTimeMs()) : [];
    const notifications = reminders.map(formatReminder);
    session
      .replaceReminders(user.id, { channelName: t('reminders.title'), notifications })
      .catch(reportError);
  });
  return null;
}
