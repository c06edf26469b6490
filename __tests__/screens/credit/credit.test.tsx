import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@/__tests__/support/interactions';
import {
  renderSignedInApp,
  restartSignedInApp,
  setNetworkState,
} from '@/__tests__/support/renderApp';
import { createBorrower, seedPayment } from '@/dev/seed/creditLines';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';
import { TEST_NONCES } from '@/dev/testNonces';

test("Home's amount due tile opens the balance, minimum due, due date and APR", async () => {
  await renderSignedInApp(await createBorrower({ dueDate: '2099-01-12' }));

  await pressButton('Credit line, Minimum due by Jan 12, 2099, $25.00');

  expect(await screen.findByText('$200.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minimum due, $25.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Due date, Jan 12, 2099')).toBeOnTheScreen();
  expect(screen.getByLabelText('Interest rate (APR), 35.90%')).toBeOnTheScreen();
});

test('says how much an overdue line needs', async () => {
  await renderSignedInApp(await createBorrower({ dueDate: '2020-01-12' }));

  await pressButton('Credit line, Overdue since Jan 12, 2020, $25.00');

  expect(await screen.findByText(/^Pay at least \$25.00 to catch up/)).toBeOnTheScreen();
});

test('does not ask for an overdue minimum that a pending payment covers', async () => {
  const user = await createBorrower({ dueDate: '2020-01-12' });
  await seedPayment(user, { nonce: TEST_NONCES.delayed });
  await renderSignedInApp(user);

  await openTab('Credit');

  expect(await screen.findByText('Checking your payment: $50.00')).toBeOnTheScreen();
  expect(screen.queryByText(/^Pay at least/)).not.toBeOnTheScreen();
});

test('offers no payment for a line that is paid in full', async () => {
  await renderSignedInApp(await createBorrower({ balanceCents: 0, minDueCents: 0 }));

  await pressButton('Credit line, Paid in full');

  expect(await screen.findByLabelText('Minimum due, $0.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Make a payment' })).not.toBeOnTheScreen();
});

test.each([
  ['an unlinked user', 'No card linked', createTestUser],
  ['a cardholder without a line', 'No credit line', createLinkedTestUser],
])('shows %s "%s"', async (_description, title, createUser) => {
  await renderSignedInApp(await createUser());

  await openTab('Credit');

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('after an offline restart, shows the cached line and blocks payment', async () => {
  const app = await renderSignedInApp(await createBorrower());
  await screen.findByText('$25.00');
  await setNetworkState(app, false);

  await restartSignedInApp(app);
  await openTab('Credit');

  expect(await screen.findByText('$200.00')).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline. Shown as of/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect to make a payment' })).toBeDisabled();
});

test('offers Retry when the line cannot be loaded', async () => {
  await renderSignedInApp(await createBorrower(), {
    fetch: (url, init) =>
      url.endsWith('/credit') ? Promise.reject(new Error('ECONNRESET')) : fetch(url, init),
  });

  await pressButton('Credit line, Not available right now');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('shares the receipt of a payment in the history', async () => {
  const user = await createBorrower();
  await seedPayment(user);
  const app = await renderSignedInApp(user);
  await openTab('Credit');

  await pressButton(/\$50.00, Paid$/);
  await pressButton('Share receipt');

  expect(app.device.sharing.sharedTexts).toEqual([
    expect.stringMatching(/Amount: \$50.00\n.*4242\n.*Status: Paid\nReference: PM\w{8}$/s),
  ]);
});

test('a failed payment has a reason and no receipt to share', async () => {
  const user = await createBorrower();
  await seedPayment(user, { nonce: TEST_NONCES.declined });
  await renderSignedInApp(user);
  await openTab('Credit');

  await pressButton(/\$50.00, Not paid$/);

  await screen.findByLabelText('Status, Not paid');
  expect(screen.getByText(/^The card was declined/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share receipt' })).not.toBeOnTheScreen();
});
