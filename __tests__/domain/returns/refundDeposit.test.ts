import {
  buildRefundDeposit,
  buildReturnDetails,
  DEDUCTION_DETAILS,
} from '@/__tests__/support/testReturns';
import {
  findRefundDeposit,
  getExpectedDepositCents,
  getUnexplainedCents,
} from '@/domain/returns/refundDeposit';

const taxReturn = buildReturnDetails(DEDUCTION_DETAILS);

test('expects $3,460 from a $4,200 refund less $240 and $500', () => {
  expect(getExpectedDepositCents(taxReturn)).toBe(3_460_00);
});

test.each([
  [3_460_00, 0],
  [3_100_00, 360_00],
  [3_500_00, -40_00],
])('a deposit of %i cents leaves %i cents unexplained', (amountCents, expectedCents) => {
  expect(getUnexplainedCents(taxReturn, { amountCents })).toBe(expectedCents);
});

test('finds the deposit by its reference although its amount differs', () => {
  const paycheck = buildRefundDeposit({ reference: 'PAYROLL-7' });
  const deposit = buildRefundDeposit({ amountCents: 3_100_00 });

  expect(findRefundDeposit(taxReturn, [paycheck, deposit])).toBe(deposit);
});

test('does not match a paycheck of the same amount', () => {
  expect(findRefundDeposit(taxReturn, [buildRefundDeposit({ reference: 'PAYROLL-7' })])).toBeNull();
});

test('does not match a fee with the same reference', () => {
  const fee = buildRefundDeposit({ type: 'fee', amountCents: -2_50 });

  expect(findRefundDeposit(taxReturn, [fee])).toBeNull();
});

test('does not match two null references', () => {
  const deposit = buildRefundDeposit({ reference: null });

  expect(findRefundDeposit({ depositReference: null }, [deposit])).toBeNull();
});
