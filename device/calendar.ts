// The package's root export of createEventInCalendarAsync throws.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface Calendar {
  /** Opens the system's event editor. Android does not report whether the user saved the event. */
  openEventEditor(event: CalendarEvent): Promise<'opened' | 'denied'>;
}

/** The editor runs outside the app, and needs no permission, on Android and from iOS 17. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const calendar: Calendar = {
  async openEventEditor(event) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted)
      return 'denied';
    await createEventInCalendarAsync(event);
    return 'opened';
  },
};
