import { buildFees, buildTransaction } from '@/__tests__/support/testTransactions';
import { mergeTransactionPages } from '@/domain/card';
import { getOtherAdjustmentCents } from '@/domain/cardBalance';
import { summarizeFees } from '@/domain/cardFees';
import { MAX_NAME_LENGTH } from '@/domain/items/item';
import { isCardCharge, toItemPrefill } from '@/domain/transactionRecords';

const YEAR_START = '2027-01-01T08:00:00Z';

test('keeps the later version of a transaction that is on two pages', () => {
  const pages = [true, false].map((pending) => ({ transactions: [buildTransaction({ pending })] }));

  expect(mergeTransactionPages(pages)).toEqual([buildTransaction({ pending: false })]);
});

test.each([
  ['2026-12-31T23:59:59-08:00', 0],
  ['2027-01-01T00:00:00-08:00', 2_50],
])('counts a $2.50 fee posted at %s as %d cents', (postedAt, expectedCents) => {
  const fee = buildTransaction({ type: 'fee', amountCents: -2_50, postedAt });

  expect(summarizeFees([fee], YEAR_START).totalCents).toBe(expectedCents);
});

test('subtracts a refunded fee', () => {
  const refund = buildTransaction({ type: 'fee', amountCents: 2_50 });

  expect(summarizeFees([...buildFees(3), refund], YEAR_START).totalCents).toBe(5_00);
});

test('groups fees by description, largest first', () => {
  const monthlyFee = buildTransaction({ type: 'fee', description: 'Monthly', amountCents: -9_95 });

  expect(summarizeFees([...buildFees(2), monthlyFee], YEAR_START).groups).toEqual([
    { description: 'Monthly', totalCents: 9_95 },
    { description: 'ATM fee', totalCents: 5_00 },
  ]);
});

test.each([
  [87_50, 0],
  [37_50, -50_00],
])(
  'with a $100 ledger and $12.50 pending, availableCents %d leaves %d',
  (availableCents, expectedCents) => {
    const account = { ledgerCents: 100_00, availableCents };

    expect(getOtherAdjustmentCents(account, [buildTransaction()])).toBe(expectedCents);
  },
);

test.each([
  ['purchase', -1, true],
  ['purchase', 1, false],
  ['atm', -1, false],
  ['deposit', 1, false],
])('isCardCharge for type %s and amountCents %d is %s', (type, amountCents, expected) => {
  expect(isCardCharge(buildTransaction({ type, amountCents }))).toBe(expected);
});

test('removes the padding from a prefilled payee', () => {
  const charge = buildTransaction({ description: ' CORNER FUEL    NY ' });

  expect(toItemPrefill(charge).payee).toBe('CORNER FUEL NY');
});

test('truncates a prefilled payee to the longest valid name', () => {
  const charge = buildTransaction({ description: 'x'.repeat(500) });

  expect(toItemPrefill(charge).payee).toHaveLength(MAX_NAME_LENGTH);
});
