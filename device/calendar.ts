import { createEventInCalendarAsync } from 'expo-calendar/legacy';

export interface CalendarEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface Calendar {
  /** Opens the system's event editor. Android does not report whether the user saved the event. */
  openEventEditor(event: CalendarEvent): Promise<void>;
}

export const calendar: Calendar = {
  async openEventEditor(event) {
    await createEventInCalendarAsync(event);
  },
};
