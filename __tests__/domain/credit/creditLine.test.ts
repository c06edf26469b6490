import fc from 'fast-check';

import { DAY_MS } from '@/domain/clock';
import {
  addUnconfirmedPayments,
  computeCreditLine,
  findIncompletePayment,
  findRecentPayment,
  getDueStatus,
  getMinimumPaymentCents,
  getPayableCents,
} from '@/domain/credit/creditLine';
import { validatePaymentAmount } from '@/domain/credit/payment';

const CREATED_AT = '2027-01-07T12:00:00.000Z';

function buildPayment(state, overrides = {}) {
  return {
    id: state,
    lineId: 'line-1',
    amountCents: 10_00,
    state,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

function buildLine(payments, overrides = {}) {
  const statement = {
    lineId: 'line-1',
    balanceCents: 200_00,
    minDueCents: 25_00,
    dueDate: '2027-01-12',
    appliedPaymentIds: [],
  };
  return computeCreditLine({ ...statement, ...overrides }, payments);
}

test('subtracts only succeeded payments from the balance and the minimum due', () => {
  const line = buildLine(['succeeded', 'pending', 'failed'].map((state) => buildPayment(state)));

  expect(line).toMatchObject({ balanceCents: 190_00, minDueCents: 15_00, pendingCents: 10_00 });
});

test.each(['succeeded', 'pending'])('does not subtract an applied %s payment', (state) => {
  const line = buildLine([buildPayment(state)], { appliedPaymentIds: [state] });

  expect(getPayableCents(line)).toBe(200_00);
});

test('does not subtract a payment toward an earlier line', () => {
  expect(buildLine([buildPayment('succeeded', { lineId: 'line-0' })]).balanceCents).toBe(200_00);
});

test('never returns a negative balance or minimum due', () => {
  const line = buildLine([buildPayment('succeeded', { amountCents: 300_00 })]);

  expect(line).toMatchObject({ balanceCents: 0, minDueCents: 0 });
});

test('counts an unconfirmed payment against payableCents', () => {
  expect(getPayableCents(addUnconfirmedPayments(buildLine([]), [buildPayment('pending')]))).toBe(
    190_00,
  );
});

test('ignores an unconfirmed payment that the line already lists', () => {
  const line = buildLine([buildPayment('succeeded', { id: 'a' })]);

  expect(addUnconfirmedPayments(line, [buildPayment('pending', { id: 'a' })])).toEqual(line);
});

test('the minimum shortcut is always a valid amount', () => {
  const cents = fc.nat(300);
  const property = fc.property(cents, cents, cents, (minDueCents, remainderCents, amountCents) => {
    fc.pre(minDueCents > amountCents);
    const line = buildLine([buildPayment('pending', { amountCents })], {
      minDueCents,
      balanceCents: minDueCents + remainderCents,
    });
    const limits = { payableCents: getPayableCents(line) };

    expect(validatePaymentAmount(getMinimumPaymentCents(line), limits)).toBeUndefined();
  });
  fc.assert(property, { seed: 2027 });
});

test('has no minimum shortcut while a pending payment covers the minimum due', () => {
  expect(getMinimumPaymentCents(buildLine([buildPayment('pending', { amountCents: 25_00 })]))).toBe(
    0,
  );
});

test.each([
  ['2027-01-11', {}, 'due'],
  ['2027-01-12', {}, 'dueToday'],
  ['2027-01-13', {}, 'overdue'],
  ['2027-01-13', { minDueCents: 0 }, 'nothingDue'],
  ['2027-01-13', { minDueCents: 0, balanceCents: 0 }, 'paidOff'],
])('on %s, a line due on 2027-01-12 with %j is %s', (today, overrides, expectedStatus) => {
  expect(getDueStatus(buildLine([], overrides), today)).toBe(expectedStatus);
});

test.each([
  ['succeeded', DAY_MS - 1, true],
  ['succeeded', DAY_MS, false],
  ['pending', 3 * DAY_MS, true],
  ['failed', 0, false],
])('a %s payment with ageMs %d is recent: %s', (state, ageMs, isExpected) => {
  const payment = findRecentPayment(
    buildLine([buildPayment(state)]),
    Date.parse(CREATED_AT) + ageMs,
  );

  expect(payment !== undefined).toBe(isExpected);
});

test.each([
  [['failed', 'pending'], 0, 'pending'],
  [['failed', 'succeeded'], 0, 'failed'],
  [['succeeded', 'failed'], 0, undefined],
  [['failed'], 7 * DAY_MS, undefined],
])('among %j with ageMs %d, the incomplete payment is %s', (states, ageMs, expectedState) => {
  const line = buildLine(states.map((state) => buildPayment(state)));

  expect(findIncompletePayment(line, Date.parse(CREATED_AT) + ageMs)?.state).toBe(expectedState);
});
