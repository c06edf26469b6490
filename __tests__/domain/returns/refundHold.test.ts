import { getRefundHoldEndDate, isCreditDueDuringHold } from '@/domain/returns/refundHold';

const heldReturn = {
  taxYear: 2026,
  status: 'accepted',
  refundCents: 4_200_00,
  hasEarnedIncomeCredit: true,
  hasRefundableChildCredit: true,
};

test.each([
  ['the earned income credit', { hasRefundableChildCredit: false }],
  ['the refundable child credit', { hasEarnedIncomeCredit: false }],
])('holds a refund with only %s until February 15', (_description, overrides) => {
  expect(getRefundHoldEndDate({ ...heldReturn, ...overrides }, '2027-02-15')).toBe('2027-02-15');
});

test.each([
  ['neither credit', { hasEarnedIncomeCredit: false, hasRefundableChildCredit: false }],
  ['no refund', { refundCents: 0 }],
  ['a refund that was sent', { status: 'refund_sent' }],
  ['an earlier tax year', { taxYear: 2025 }],
])('does not hold a return with %s', (_description, overrides) => {
  expect(getRefundHoldEndDate({ ...heldReturn, ...overrides }, '2027-02-01')).toBeNull();
});

test('ends the hold after February 15', () => {
  expect(getRefundHoldEndDate(heldReturn, '2027-02-16')).toBeNull();
});

test.each([
  ['2027-02-14', true],
  ['2027-02-15', true],
  ['2027-02-16', false],
])('a credit payment due on %s is due during the hold: %s', (dueDate, expectedResult) => {
  expect(isCreditDueDuringHold({ minDueCents: 25_00, dueDate }, '2027-02-15')).toBe(expectedResult);
});

test('a credit line whose minimum is paid is not due during the hold', () => {
  expect(isCreditDueDuringHold({ minDueCents: 0, dueDate: '2027-02-01' }, '2027-02-15')).toBe(
    false,
  );
});
