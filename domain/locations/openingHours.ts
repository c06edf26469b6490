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

/** Returns null if the schedule does not say. */
export function getOpenStatus(
  { hours, utcOffsetMinutes }: Schedule,
  timeMs: number,
): 'alwaysOpen' | 'open' | 'closed' | null {
  if (hours === null) return null;
  if (hours.filter(isAllDay).length === 7) return 'alwaysOpen';
  if (utcOffsetMinutes === null) return null;

  // After the shift, the UTC fields hold the location's local time.
  const localTime = new Date(timeMs + utcOffsetMinutes * MINUTE_MS);
  const minuteOfDay = localTime.getUTCHours() * 60 + localTime.getUTCMinutes();
  const isOpen = hours.some(
    ({ weekday, openMinute, closeMinute }) =>
      weekday === localTime.getUTCDay() && openMinute <= minuteOfDay && minuteOfDay < closeMinute,
  );
  return isOpen ? 'open' : 'closed';
}
