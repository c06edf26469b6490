import fc from 'fast-check';

import { toCalendarDate, toLocalDate } from '@/domain/calendarDate';

test('keeps a Los Angeles evening on December 31 in its year', () => {
  expect(toCalendarDate(new Date('2026-12-31T21:00:00-08:00'))).toBe('2026-12-31');
});

test('converts every calendar date to a Date and back unchanged', () => {
  const dates = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, (date) => {
      const calendarDate = date.toISOString().slice(0, 10);
      expect(toCalendarDate(toLocalDate(calendarDate))).toBe(calendarDate);
    }),
    { seed: 1 },
  );
});
