import { screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { setNetworkState } from '@/__tests__/support/renderApp';
import { openReturnStatus, renderReturnApp } from '@/__tests__/support/renderReturnApp';
import {
  buildRefundDeposit,
  buildStatusHistory,
  DEDUCTION_DETAILS,
} from '@/__tests__/support/testReturns';

const MATCH_TEXT = 'This matches the $3,460.00 deposit on your card.';
const details = {
  ...DEDUCTION_DETAILS,
  statusHistory: buildStatusHistory('submitted', 'accepted', 'approved', 'refund_sent'),
  officePhone: '(212) 555-0142',
};

/** Returns deposits of the refund's amount that are newer than the refund. */
function buildPaychecks(count) {
  return Array.from({ length: count }, (_, index) =>
    buildRefundDeposit({
      id: `PAY${index}`,
      postedAt: '2027-03-05T18:00:00Z',
      description: 'Payroll',
      reference: `PAYROLL-${index}`,
    }),
  );
}

async function openStatusWith(transactions, overrides = {}) {
  await renderReturnApp({ details, transactions, ...overrides });
  await openReturnStatus();
}

test('$4,200 - $240 - $500 matches a $3,460 deposit', async () => {
  await openStatusWith([buildRefundDeposit()]);

  expect(await screen.findByText(MATCH_TEXT)).toBeOnTheScreen();
});

test('opens a deposit that is three pages back', async () => {
  await openStatusWith([...buildPaychecks(70), buildRefundDeposit()]);

  await pressButton('See the deposit');

  expect(await screen.findByLabelText('Transaction ID, TX1')).toBeOnTheScreen();
});

test('shows $360 as unexplained for a $3,100 deposit, and whom to call', async () => {
  await openStatusWith([buildRefundDeposit({ amountCents: 3_100_00 })]);

  expect(await screen.findByText('$360.00 is not explained')).toBeOnTheScreen();
  expect(screen.getByText(/less than expected. Call .* at \(212\) 555-0142/)).toBeOnTheScreen();
});

test('shows the excess of a larger deposit as unexplained', async () => {
  await openStatusWith([buildRefundDeposit({ amountCents: 3_500_00 })]);

  expect(await screen.findByText('$40.00 is not explained')).toBeOnTheScreen();
  expect(screen.getByText(/more than expected/)).toBeOnTheScreen();
});

test('does not match a $3,460 paycheck', async () => {
  await openStatusWith(buildPaychecks(1));

  expect(await screen.findByText(/^This refund isn't on your card yet/)).toBeOnTheScreen();
  expect(screen.queryByText(MATCH_TEXT)).not.toBeOnTheScreen();
});

test('finds the deposit on Retry after a failed lookup', async () => {
  let isFailing = true;
  await openStatusWith([buildRefundDeposit()], {
    fetch: (url, init) =>
      isFailing && url.includes('reference=')
        ? Promise.reject(new Error('ECONNRESET'))
        : fetch(url, init),
  });
  await screen.findByText("We couldn't check your card for this deposit.");
  isFailing = false;

  await pressButton('Retry');

  expect(await screen.findByText(MATCH_TEXT)).toBeOnTheScreen();
});

test('does not report a missing deposit while offline', async () => {
  const { app } = await renderReturnApp({ details, transactions: [buildRefundDeposit()] });
  await screen.findByText('•••• 4821');
  await screen.findByRole('button', { name: /^2026 tax return/ });
  await setNetworkState(app, false);

  await openReturnStatus();

  expect(await screen.findByText('Connect to check your card for this deposit.')).toBeOnTheScreen();
});
