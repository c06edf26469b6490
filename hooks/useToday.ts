import { useSyncExternalStore } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { type CalendarDate, getToday } from '@/domain/calendarDate';

/** Returns the device's date, and updates when the app returns to the foreground. */
export function useToday(): CalendarDate {
  const { clock, device } = useDependencies();
  return useSyncExternalStore(device.appState.subscribe, () => getToday(clock));
}
