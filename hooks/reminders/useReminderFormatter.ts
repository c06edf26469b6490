import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/contexts/LanguageContext';
import type { LocalNotification } from '@/device/notifications';
import { getReminderTarget, type Reminder } from '@/domain/reminders';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';

/** The text is visible on a locked phone, so it holds no amount, name or address. */
export function useReminderFormatter(): (reminder: Reminder) => LocalNotification {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useDateFormatter();
  const { formatSlot } = useOfficeTimeFormatter();

  function formatBody(reminder: Reminder): string {
    if (reminder.kind === 'appointment') {
      return t('reminders.appointment.body', { time: formatSlot(reminder.appointment) });
    }
    const date = formatDateWithWeekday(reminder.date);
    return reminder.kind === 'payment'
      ? t('reminders.payment.body', { date })
      : t('reminders.filing.body', { date, taxYear: reminder.taxYear });
  }

  return (reminder) => ({
    timeMs: reminder.timeMs,
    title: t(`reminders.${reminder.kind}.title`),
    body: formatBody(reminder),
    data: getReminderTarget(reminder),
  });
}
