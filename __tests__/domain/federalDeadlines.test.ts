import { toLocalDate } from '@/domain/calendarDate';
import { getFederalDeadlines } from '@/domain/federalDeadlines';

test('returns the 2027 filing deadlines for tax year 2026', () => {
  expect(getFederalDeadlines(2026)).toMatchObject({
    wageStatements: '2027-02-01',
    filing: '2027-04-15',
    resubmission: '2027-04-20',
    extendedFiling: '2027-10-15',
  });
});

test('returns January 15, 2027 as the last estimated payment for 2026', () => {
  expect(getFederalDeadlines(2026).estimatedPayments.at(-1)).toBe('2027-01-15');
});

test('returns the estimated payments for 2027', () => {
  expect(getFederalDeadlines(2027).estimatedPayments).toEqual([
    '2027-04-15',
    '2027-06-15',
    '2027-09-15',
    '2028-01-18',
  ]);
});

test('returns April 15, 2027 as the last day to claim a 2023 refund', () => {
  expect(getFederalDeadlines(2023).refundClaim).toBe('2027-04-15');
});

test.each([
  ['is observed on Friday, April 15', 2021, '2022-04-18'],
  ['is observed on Monday, April 17', 2022, '2023-04-18'],
  ['is Monday, April 16', 2017, '2018-04-17'],
])('postpones filing when Emancipation Day %s', (_description, taxYear, expectedDate) => {
  expect(getFederalDeadlines(taxYear).filing).toBe(expectedDate);
});

test('postpones a January 15 that is Martin Luther King Jr. Day', () => {
  expect(getFederalDeadlines(2023).estimatedPayments.at(-1)).toBe('2024-01-16');
});

test('does not postpone a resubmission deadline on a Sunday', () => {
  expect(getFederalDeadlines(2024).resubmission).toBe('2025-04-20');
});

test('returns no other deadline on a weekend from 2000 to 2099', () => {
  const weekdayIndexes = Array.from({ length: 100 }, (_, index) => 2000 + index)
    .flatMap((taxYear) => Object.entries(getFederalDeadlines(taxYear)))
    .flatMap(([name, dates]) => (name === 'resubmission' ? [] : dates))
    .map((date) => toLocalDate(date).getDay());

  expect(new Set(weekdayIndexes)).toEqual(new Set([1, 2, 3, 4, 5]));
});
