import { screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { openReturnStatus } from '@/__tests__/support/renderReturnApp';
import { buildReturnDetails } from '@/__tests__/support/testReturns';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createBorrower } from '@/dev/seed/creditLines';
import { storeTestReturn } from '@/dev/seed/returns';

/** Opens a held return once Home has loaded a credit line with $25 due on `dueDate`. */
async function renderHeldReturn(dueDate) {
  const user = await createBorrower({ minDueCents: 25_00, dueDate });
  await storeTestReturn(user.customerId, buildReturnDetails({ hasEarnedIncomeCredit: true }));
  await renderSignedInApp(user, { clock: createFakeClock('2027-02-03T12:00:00-08:00') });
  await screen.findByLabelText(/\$25\.00/);
  await openReturnStatus();
  await screen.findByRole('heading', { name: 'No refund before mid-February' });
}

test('gives the date on which the hold ends', async () => {
  await renderHeldReturn('2027-03-10');

  expect(screen.getByText(/any of the refund before Feb 15, 2027/)).toBeOnTheScreen();
});

test('warns of a credit payment that is due during the hold', async () => {
  await renderHeldReturn('2027-02-10');

  expect(screen.getByRole('alert')).toHaveTextContent(/\$25\.00 payment due Feb 10, 2027/);
});

test('does not warn of a credit payment that is due after the hold', async () => {
  await renderHeldReturn('2027-03-10');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('opens the Credit tab from the warning', async () => {
  await renderHeldReturn('2027-02-10');

  await pressButton('See your credit line');

  expect(await screen.findByRole('tab', { name: 'Credit', selected: true })).toBeOnTheScreen();
});
