import { type CalendarDate, toLocalDate } from '@/domain/calendarDate';

export interface DateFormatter {
  /** Returns "Jan 7, 2027". */
  formatDate(date: CalendarDate): string;
  /** Returns "Thu, Jan 7, 2027". */
  formatDateWithWeekday(date: CalendarDate): string;
  /** Returns "Jan 7, 2027, 2:30 PM" in the device's time zone. */
  formatDateTime(instant: string | number): string;
}

const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' } as const;

export function createDateFormatter(language: string): DateFormatter {
  const locale = `${language}-US`;
  const dateFormat = new Intl.DateTimeFormat(locale, DATE_OPTIONS);
  const weekdayFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, weekday: 'short' });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_OPTIONS,
    hour: 'numeric',
    minute: '2-digit',
  });
  return {
    formatDate: (date) => dateFormat.format(toLocalDate(date)),
    formatDateWithWeekday: (date) => weekdayFormat.format(toLocalDate(date)),
    formatDateTime: (instant) => dateTimeFormat.format(new Date(instant)),
  };
}

/** Returns minutes and seconds, such as "14:05". */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
