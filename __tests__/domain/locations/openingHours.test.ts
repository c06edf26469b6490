import { getOpenStatus } from '@/domain/locations/openingHours';

const MONDAY_HOURS = [{ weekday: 1, openMinute: 9 * 60, closeMinute: 21 * 60 }];

test.each([
  ['2027-03-15T08:59:00-04:00', 'closed'],
  ['2027-03-15T09:00:00-04:00', 'open'],
  ['2027-03-15T20:59:00-04:00', 'open'],
  ['2027-03-15T21:00:00-04:00', 'closed'],
  ['2027-03-16T10:00:00-04:00', 'closed'],
])('at %s a location with Monday hours of 09:00-21:00 is %s', (time, expectedStatus) => {
  const schedule = { hours: MONDAY_HOURS, utcOffsetMinutes: -240 };

  expect(getOpenStatus(schedule, Date.parse(time))).toBe(expectedStatus);
});

test('a 24-hour location needs no time zone', () => {
  const hours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    openMinute: 0,
    closeMinute: 1440,
  }));

  expect(getOpenStatus({ hours, utcOffsetMinutes: null }, 0)).toBe('alwaysOpen');
});

test.each([
  ['hours', { hours: null, utcOffsetMinutes: -240 }],
  ['a time zone', { hours: MONDAY_HOURS, utcOffsetMinutes: null }],
])('the status is null without %s', (_description, schedule) => {
  expect(getOpenStatus(schedule, 0)).toBeNull();
});
