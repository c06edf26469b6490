import { MINUTES_PER_DAY, type OpeningPeriod } from '@/domain/locations/openingHours';

const WEEKDAY_NAMES = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

/** Captures the first day, the last day, the opening time and the closing time. */
const RULE_PATTERN = /^([a-z]{3,})(?:-([a-z]{3,}))?:? (?:closed|([^-]+)-([^-]+))$/;
const TIME_PATTERN = /^(\d{1,2})(?::([0-5]\d))? ?(am|pm)?$/;

type TimeRange = Omit<OpeningPeriod, 'weekday'>;

interface DayRule {
  weekday: number;
  /** Null for a day that is listed as closed. */
  timeRange: TimeRange | null;
}

function parseWeekday(name: string): number {
  const weekday = WEEKDAY_NAMES.findIndex((weekdayName) => weekdayName.startsWith(name));
  if (weekday === -1) throw new Error(`has an unknown day "${name}"`);
  return weekday;
}

function parseMinuteOfDay(text: string): number {
  const [, hourText, minuteText = '0', dayPeriod] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  const hourOfDay = dayPeriod ? (hour % 12) + (dayPeriod === 'pm' ? 12 : 0) : hour;
  const minuteOfDay = hourOfDay * 60 + Number(minuteText);
  const isValid = dayPeriod ? hour >= 1 && hour <= 12 : minuteOfDay <= MINUTES_PER_DAY;
  if (!isValid) throw new Error(`has an invalid time "${text}"`);
  return minuteOfDay;
}

function parseTimeRange(openTime: string, closeTime: string): TimeRange {
  const openMinute = parseMinuteOfDay(openTime);
  // A closing time of 00:00 is the end of the day.
  const closeMinute = parseMinuteOfDay(closeTime) || MINUTES_PER_DAY;
  if (closeMinute <= openMinute) {
    throw new Error(
      `does not close (${closeTime}) after it opens (${openTime}); use 24-hour times or AM and PM, and split a period at midnight`,
    );
  }
  return { openMinute, closeMinute };
}

function parseRule(rule: string): DayRule[] {
  const [, firstDay, lastDay, openTime, closeTime] = RULE_PATTERN.exec(rule) ?? [];
  if (!firstDay) {
    throw new Error('is not like "Mon-Fri 09:00-18:00, Sat 10:00-14:00" or "24 hours"');
  }
  const firstWeekday = parseWeekday(firstDay);
  const dayCount = ((parseWeekday(lastDay ?? firstDay) - firstWeekday + 7) % 7) + 1;
  const timeRange = openTime && closeTime ? parseTimeRange(openTime, closeTime) : null;
  return Array.from({ length: dayCount }, (_, dayIndex) => ({
    weekday: (firstWeekday + dayIndex) % 7,
    timeRange,
  }));
}

function listDayPeriods(dayRules: DayRule[], weekday: number): OpeningPeriod[] {
  const timeRanges = dayRules
    .filter((rule) => rule.weekday === weekday)
    .map((rule) => rule.timeRange);
  const periods = timeRanges
    .filter((timeRange) => timeRange !== null)
    .map((timeRange) => ({ weekday, ...timeRange }))
    .sort((first, second) => first.openMinute - second.openMinute);

  if (periods.length > 0 && timeRanges.includes(null)) {
    throw new Error(`is both open and closed on ${WEEKDAY_NAMES[weekday]}`);
  }
  const hasOverlap = periods.some(
    (period, periodIndex) => period.openMinute < (periods[periodIndex - 1]?.closeMinute ?? 0),
  );
  if (hasOverlap) throw new Error(`has overlapping periods on ${WEEKDAY_NAMES[weekday]}`);
  return periods;
}

/** Parses "Mon-Fri 09:00-18:00, Sat 10am-2pm" or "24 hours" into periods in weekly order. */
export function parseHours(text: string): OpeningPeriod[] {
  const dayRules = text
    .toLowerCase()
    .replace(/ ?[-–—] ?| to /g, '-')
    .replaceAll('.', '')
    .replace(/^(24 hours|24\/7)$/, 'daily 24 hours')
    .replaceAll('24 hours', '00:00-24:00')
    .replaceAll('daily', 'sun-sat')
    .split(/ ?[,;] ?/)
    .filter(Boolean)
    .flatMap(parseRule);
  return WEEKDAY_NAMES.flatMap((_name, weekday) => listDayPeriods(dayRules, weekday));
}
