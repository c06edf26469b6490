import type { Clock } from './clock';
import { z } from './zod';

/** A date without a time or a time zone, as YYYY-MM-DD. String order is date order. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso.date();

/** Returns the calendar date of `date` in the device's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns local noon on `calendarDate`. Noon exists on every daylight saving transition day. */
export function toLocalDate(calendarDate: CalendarDate): Date {
  const [year = NaN, month = NaN, day = NaN] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function getToday(clock: Clock): CalendarDate {
  return toCalendarDate(new Date(clock.getTimeMs()));
}

export function getYear(calendarDate: CalendarDate): number {
  return Number(calendarDate.slice(0, 4));
}
