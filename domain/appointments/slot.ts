import type { CalendarDate } from '@/domain/calendarDate';
import { groupBy } from '@/domain/collections';
import { z } from '@/domain/zod';

export const SLOT_DURATION_MINUTES = 60;
/** Slots are offered for this many days, starting with the office's current date. */
export const BOOKING_WINDOW_DAYS = 60;

/** The server resolves the office's local time, because Hermes handles time zones unreliably. */
export const slotTimeSchema = z.object({
  start: z.iso.datetime(),
  /** `start` in the office's time zone, as YYYY-MM-DDTHH:mm. */
  localStart: z.string(),
  /** The abbreviation in effect at `start`, such as EDT. */
  zoneName: z.string(),
});
export type SlotTime = z.infer<typeof slotTimeSchema>;

const slotSchema = z.extend(slotTimeSchema, { available: z.boolean() });
export type Slot = z.infer<typeof slotSchema>;

/** Future slots, earliest first. */
export const slotListSchema = z.object({ officeId: z.string(), slots: z.array(slotSchema) });

export function getLocalDate({ localStart }: SlotTime): CalendarDate {
  return localStart.slice(0, 10);
}

export function getLocalMinuteOfDay({ localStart }: SlotTime): number {
  return Number(localStart.slice(11, 13)) * 60 + Number(localStart.slice(14, 16));
}

/** Returns the slots that can be booked at `timeMs`, by the office's date. */
export function groupOpenSlots(slots: readonly Slot[], timeMs: number): Map<CalendarDate, Slot[]> {
  const openSlots = slots.filter((slot) => slot.available && Date.parse(slot.start) > timeMs);
  return groupBy(openSlots, getLocalDate);
}
