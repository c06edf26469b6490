import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@/__tests__/support/interactions';
import {
  renderSignedInApp,
  restartSignedInApp,
  setNetworkState,
} from '@/__tests__/support/renderApp';
import { openReturnList, renderReturnApp } from '@/__tests__/support/renderReturnApp';
import { buildReturnDetails, buildStatusHistory } from '@/__tests__/support/testReturns';
import { createLinkedTestUser, createTestCustomer, requestLinkCode } from '@/dev/seed/customers';
import { storeTestReturn } from '@/dev/seed/returns';
import { createTestUser } from '@/dev/seed/users';

test("shows the newest return's status on Home", async () => {
  const user = await createLinkedTestUser();
  const statusHistory = buildStatusHistory('refund_sent');
  await storeTestReturn(user.customerId, buildReturnDetails());
  await storeTestReturn(user.customerId, buildReturnDetails({ taxYear: 2025, statusHistory }));

  await renderSignedInApp(user);

  expect(await screen.findByLabelText('2026 tax return, Accepted')).toBeOnTheScreen();
});

test.each([
  ['2026 tax return, Expected refund: $4,200.00', {}],
  ['2026 tax return, Refund: $4,200.00', { statusHistory: buildStatusHistory('refund_sent') }],
  ['2026 tax return, Tax owed: $318.00', { refundCents: 0, owedCents: 318_00 }],
  ['2026 tax return', { refundCents: 0 }],
])('lists "%s"', async (expectedLabel, details) => {
  await renderReturnApp({ details });

  await openReturnList();

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('opens the timeline from the status row', async () => {
  await renderReturnApp();
  await openReturnList();

  await pressButton('Accepted, Status since Feb 2, 2027');

  expect(await screen.findByRole('heading', { name: 'Progress' })).toBeOnTheScreen();
});

test('offers an appointment to a linked user without returns', async () => {
  await renderSignedInApp(await createLinkedTestUser());

  await pressButton('Return status, No returns yet');

  expect(await screen.findByRole('button', { name: 'Book an appointment' })).toBeOnTheScreen();
});

test('lists the returns after an unlinked user enters a link code', async () => {
  const { customerId } = await createTestCustomer();
  await storeTestReturn(customerId, buildReturnDetails());
  await renderSignedInApp(await createTestUser());
  await openReturnList();

  await pressButton('Enter link code');
  await enterText('Link code', await requestLinkCode(customerId));
  await pressButton('Link account');

  expect(await screen.findByText('Expected refund: $4,200.00')).toBeOnTheScreen();
});

test('shows the cached list with its age after an offline restart', async () => {
  const { app } = await renderReturnApp();
  await screen.findByText('2026 tax return');
  await setNetworkState(app, false);

  await restartSignedInApp(app);
  await openReturnList();

  expect(await screen.findByText('Expected refund: $4,200.00')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline. Shown as of/)).toBeOnTheScreen();
});

test('loads the list on Retry after an error', async () => {
  const failingPaths = new Set(['/returns']);
  await renderReturnApp({
    fetch: async (url, init) => {
      if (failingPaths.has(new URL(url).pathname)) throw new Error('ECONNRESET');
      return fetch(url, init);
    },
  });
  await pressButton('Return status, Not available right now');
  await screen.findByText("We couldn't load this");
  failingPaths.clear();

  await pressButton('Retry');

  expect(await screen.findByText('Expected refund: $4,200.00')).toBeOnTheScreen();
});
