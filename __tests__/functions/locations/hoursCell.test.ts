import { parseHours } from '@/functions/src/locations/csv/hoursCell';

test.each([
  'Fri-Sat 09:00-17:30',
  'fri - sat 9:00 - 17:30',
  'Friday–Saturday: 9 AM – 5:30 PM',
  'Fri. to Sat. 9 a.m. to 5:30 p.m.',
  'Sat 9am-5:30pm; Fri 9am-5:30pm; Sun closed;',
])('parses "%s"', (text) => {
  expect(parseHours(text)).toEqual([
    { weekday: 5, openMinute: 540, closeMinute: 1050 },
    { weekday: 6, openMinute: 540, closeMinute: 1050 },
  ]);
});

test.each(['24 hours', '24/7', 'Daily 00:00-24:00', 'Mon-Sun 12am-12am'])(
  'parses "%s" as seven full days',
  (text) => {
    expect(parseHours(text)).toEqual(
      [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, openMinute: 0, closeMinute: 1440 })),
    );
  },
);

test('keeps two periods on one day', () => {
  expect(parseHours('Mon 1pm-5pm, Mon 9am-12pm')).toEqual([
    { weekday: 1, openMinute: 540, closeMinute: 720 },
    { weekday: 1, openMinute: 780, closeMinute: 1020 },
  ]);
});

test.each([
  ['by appointment', 'is not like'],
  ['Lun-Vie 09:00-17:00', 'unknown day "lun"'],
  ['Mon 09:00-25:00', 'invalid time "25:00"'],
  ['Mon 9am-17pm', 'invalid time "17pm"'],
  ['Mon 9-noon', 'invalid time "noon"'],
  ['Mon-Fri 9-5', 'does not close (5) after it opens (9)'],
  ['Mon-Fri 09:00-17:00, Fri 10:00-12:00', 'overlapping periods on friday'],
  ['Daily 09:00-17:00, Sun closed', 'is both open and closed on sunday'],
])('rejects "%s"', (text, expectedCause) => {
  expect(() => parseHours(text)).toThrow(expectedCause);
});
