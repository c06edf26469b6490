import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { type Action, useAction } from '@/hooks/useAction';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import {
  readReminderSetting,
  type ReminderSetting,
  writeReminderOptIn,
} from '@/services/reminderSetting';

const REMINDER_SETTING_QUERY_KEY = ['reminderSetting'];

/** Returns undefined until the device answers. */
export function useReminderSetting(): ReminderSetting | undefined {
  const { device } = useDependencies();
  const { user } = useUserServices();
  // Always stale, so the permission is read again when the app returns to the foreground.
  return useQuery({
    queryKey: REMINDER_SETTING_QUERY_KEY,
    queryFn: () => readReminderSetting(device, user.id),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

/** The opt-in is stored even if the permission is denied, so granting it later is enough. */
export function useChangeReminderOptIn(): Action<[isOptedIn: boolean]> {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const { user, queryClient } = useUserServices();
  const showToast = useShowToast();
  return useAction(async (isOptedIn: boolean) => {
    const isEnabled =
      isOptedIn && (await device.notifications.requestPermission(t('reminders.title')));
    await writeReminderOptIn(device, user.id, isOptedIn);
    await queryClient.invalidateQueries({ queryKey: REMINDER_SETTING_QUERY_KEY });
    if (isEnabled) showToast({ tone: 'success', message: t('reminders.enabled') });
  }, useShowErrorToast());
}
