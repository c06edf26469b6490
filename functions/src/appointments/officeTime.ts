// A `localMs` is an instant shifted by its UTC offset, so its UTC fields hold the office's time.
// TZDate is not used, because it skips an hour that is missing in the host's own time zone.
import { tzOffset } from '@date-fns/tz';

import {
  BOOKING_WINDOW_DAYS,
  SLOT_DURATION_MINUTES,
  type SlotTime,
} from '@/domain/appointments/slot';
import { DAY_MS, MINUTE_MS } from '@/domain/clock';
import type { OpeningPeriod } from '@/domain/locations/openingHours';
import type { Office } from '@/functions/src/locations/locationDirectory';
import { memoize } from '@/functions/src/locations/memoize';

const getZoneNameFormat = memoize(
  (timeZone) => new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' }),
);

interface ZoneState {
  offsetMs: number;
  zoneName: string;
}

function computeZoneState(timeMs: number, timeZone: string): ZoneState {
  const zoneNamePart = getZoneNameFormat(timeZone)
    .formatToParts(timeMs)
    .find((part) => part.type === 'timeZoneName');
  return {
    offsetMs: tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS,
    zoneName: zoneNamePart!.value,
  };
}

/** Returns the state at the start of a UTC day, counted from the Unix epoch. */
const getDayStartState = memoize((timeZone) =>
  memoize((epochDay) => computeZoneState(Number(epochDay) * DAY_MS, timeZone)),
);

/** Intl is slow, so it is called for each instant only on a day when the offset changes. */
function getZoneState(timeMs: number, timeZone: string): ZoneState {
  const epochDay = Math.floor(timeMs / DAY_MS);
  const dayStart = getDayStartState(timeZone)(String(epochDay));
  const dayEnd = getDayStartState(timeZone)(String(epochDay + 1));
  return dayStart.offsetMs === dayEnd.offsetMs ? dayStart : computeZoneState(timeMs, timeZone);
}

function getOffsetMs(timeMs: number, timeZone: string): number {
  return getZoneState(timeMs, timeZone).offsetMs;
}

function toLocalMs(timeMs: number, timeZone: string): number {
  return timeMs + getOffsetMs(timeMs, timeZone);
}

/** Returns null for a local time that daylight saving time skips. */
function toInstantMs(localMs: number, timeZone: string): number | null {
  // The offset depends on the instant, so a first estimate selects the offset to apply.
  const estimateMs = localMs - getOffsetMs(localMs, timeZone);
  const timeMs = localMs - getOffsetMs(estimateMs, timeZone);
  return toLocalMs(timeMs, timeZone) === localMs ? timeMs : null;
}

export function toSlotTime(start: string, timeZone: string): SlotTime {
  const startMs = Date.parse(start);
  const localStart = new Date(toLocalMs(startMs, timeZone)).toISOString().slice(0, 16);
  return { start, localStart, zoneName: getZoneState(startMs, timeZone).zoneName };
}

function listStartMinutes({ openMinute, closeMinute }: OpeningPeriod): number[] {
  const slotCount = Math.floor((closeMinute - openMinute) / SLOT_DURATION_MINUTES);
  return Array.from(
    { length: slotCount },
    (_, slotIndex) => openMinute + slotIndex * SLOT_DURATION_MINUTES,
  );
}

function listLocalStartsMs(hours: OpeningPeriod[], localMidnightMs: number): number[] {
  return hours
    .filter((period) => period.weekday === new Date(localMidnightMs).getUTCDay())
    .flatMap(listStartMinutes)
    .map((minuteOfDay) => localMidnightMs + minuteOfDay * MINUTE_MS);
}

/** Returns the ISO start of each slot in the booking window after `timeMs`, earliest first. */
export function listSlotStarts({ hours, timeZone }: Office, timeMs: number): string[] {
  const firstMidnightMs = Math.floor(toLocalMs(timeMs, timeZone) / DAY_MS) * DAY_MS;
  return Array.from(
    { length: BOOKING_WINDOW_DAYS },
    (_, dayIndex) => firstMidnightMs + dayIndex * DAY_MS,
  )
    .flatMap((localMidnightMs) => listLocalStartsMs(hours, localMidnightMs))
    .flatMap((localMs) => toInstantMs(localMs, timeZone) ?? [])
    .filter((startMs) => startMs > timeMs)
    .map((startMs) => new Date(startMs).toISOString());
}
