import { buildEstimate, buildReturn } from '@/__tests__/support/homeSources';
import { listUserDeadlines } from '@/domain/userDeadlines';

function listDeadlineLabels(sources, today = '2027-01-07') {
  return listUserDeadlines(sources, today).map(({ kind, date }) => `${kind} ${date}`);
}

test.each([
  ['an unlinked user', null],
  ['a draft', [buildReturn('draft')]],
  ['a rejected return', [buildReturn('rejected')]],
  ['a user who filed only an earlier year', [buildReturn('accepted', { taxYear: 2025 })]],
])('lists the filing deadlines for %s', (_description, returns) => {
  expect(listDeadlineLabels({ returns })).toEqual([
    'filing 2027-04-15',
    'extendedFiling 2027-10-15',
  ]);
});

test.each(['submitted', 'accepted', 'approved', 'refund_sent'])(
  'lists no deadline for a refund with status %s',
  (status) => {
    expect(listDeadlineLabels({ returns: [buildReturn(status)] })).toEqual([]);
  },
);

test('lists no filing deadline before the returns have loaded', () => {
  expect(listDeadlineLabels({})).toEqual([]);
});

test('lists the payment deadline of a filed return with tax owed', () => {
  const returns = [buildReturn('accepted', { owedCents: 310_00 })];

  expect(listDeadlineLabels({ returns })).toEqual(['taxPayment 2027-04-15']);
});

test.each([
  ['2027-04-15', 'filing 2027-04-15'],
  ['2027-04-16', 'extendedFiling 2027-10-15'],
])('on %s the first deadline is %s', (today, expectedLabel) => {
  expect(listDeadlineLabels({ returns: null }, today)[0]).toBe(expectedLabel);
});

test("lists January's estimated payment for self-employment income with tax owed", () => {
  const estimates = [buildEstimate(20_000_00, -2_500_00)];

  expect(listDeadlineLabels({ estimates })).toEqual(['estimatedPayment 2027-01-15']);
});

test.each([
  ['wages only', [buildEstimate(0, -2_500_00)]],
  ['a refund', [buildEstimate(20_000_00, 400_00)]],
  ['a superseded estimate', [buildEstimate(0, 0), buildEstimate(20_000_00, -2_500_00)]],
])('lists no estimated payment for %s', (_description, estimates) => {
  expect(listDeadlineLabels({ estimates })).toEqual([]);
});
