import { MINUTE_MS } from '@/domain/clock';
import { z } from '@/domain/zod';

export const MINUTES_PER_DAY = 24 * 60;

/** `weekday` is 0 for Sunday. The minutes count from midnight in the location's time zone. */
export const openingPeriodSchema = z.object({
  weekday: z.int(),
  openMinute: z.int(),
  closeMinute: z.int(),
});
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

export interface Schedule {
  hours: readonly OpeningPeriod[] | null;
  utcOffsetMinutes: number | null;
}

export function isAllDay({ openMinute, closeMinute }: OpeningPeriod): boolean {
  return closeMinute - openMinute === MINUTES_PER_DAY;
}

export function getLocalTime(
  timeMs: number,
  utcOffsetMinutes: number,
): { weekday: number; minuteOfDay: number } {
  // After the shift, the UTC fields hold the local time.
  const shiftedTime = new Date(timeMs + utcOffsetMinutes * MINUTE_MS);
  return {
    weekday: shiftedTime.getUTCDay(),
    minuteOfDay: shiftedTime.getUTCHours() * 60 + shiftedTime.getUTCMinutes(),
  };
}

/** Returns null if the schedule does not say. */
export function getOpenStatus(
  { hours, utcOffsetMinutes }: Schedule,
  timeMs: number,
): 'alwaysOpen' | 'open' | 'closed' | null {
  if (hours === null) return null;
  if (hours.filter(isAllDay).length === 7) return 'alwaysOpen';
  if (utcOffsetMinutes === null) return null;

  const { weekday, minuteOfDay } = getLocalTime(timeMs, utcOffsetMinutes);
  const isOpen = hours.some(
    (period) =>
      period.weekday === weekday &&
      period.openMinute <= minuteOfDay &&
      minuteOfDay < period.closeMinute,
  );
  return isOpen ? 'open' : 'closed';
}
