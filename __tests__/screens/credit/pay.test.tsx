import { screen } from '@testing-library/react-native';

import {
  confirmPayment,
  listServerPayments,
  openPayScreen,
  openReview,
} from '@/__tests__/support/creditInteractions';
import { enterText, openTab, pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { TEST_CARD_NUMBERS } from '@/dev/fakeCardTokenizer';
import { createBorrower, seedPayment } from '@/dev/seed/creditLines';
import { backOfficeClient } from '@/dev/seed/seedClients';
import { TEST_NONCES } from '@/dev/testNonces';

test.each([
  ['Minimum, $25.00', '25.00'],
  ['Full balance, $200.00', '200.00'],
])('the shortcut "%s" enters %s', async (name, expectedAmount) => {
  await renderSignedInApp(await createBorrower());
  await openPayScreen();

  await pressControl('radio', name);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedAmount);
});

test("blocks an amount above the prepaid card's balance", async () => {
  await renderSignedInApp(await createBorrower({ availableCents: 49_99 }));
  await openPayScreen();

  await enterText('Amount', '50');

  expect(screen.getByText(/^Your prepaid card doesn't have that much/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review and confirm' })).toBeDisabled();
});

test('offers only a bank card to a customer without a prepaid card', async () => {
  const user = await createBorrower();
  const path = `/customers/${user.customerId}`;
  await backOfficeClient.sendRequest({ method: 'PUT', path, json: { name: 'No Card' } });
  await renderSignedInApp(user);
  await openTab('Credit');

  await pressButton('Make a payment');

  expect(await screen.findByRole('radio', { name: /^Bank card/ })).toBeChecked();
  expect(screen.queryByRole('radio', { name: /^Prepaid card/ })).not.toBeOnTheScreen();
});

test('flags an invalid card number before the review', async () => {
  await renderSignedInApp(await createBorrower());
  await openPayScreen();
  await pressControl('radio', /^Bank card/);
  await enterText('Card number', '4242424242424241');

  await pressButton('Review and confirm');

  expect(await screen.findByText('Check the card number.')).toBeOnTheScreen();
});

test('"Make changes" returns to the form without paying', async () => {
  const user = await createBorrower();
  await renderSignedInApp(user);
  await openReview();

  await pressButton('Make changes');

  expect(screen.queryByText('Pay $50.00?')).not.toBeOnTheScreen();
  expect(await listServerPayments(user)).toEqual([]);
});

test("a prepaid-card payment updates the card's balance and transactions", async () => {
  await renderSignedInApp(await createBorrower({ availableCents: 80_00 }));
  await openTab('Card');
  await screen.findByText('No transactions yet');

  await confirmPayment();
  await pressButton('Done');
  await openTab('Card');

  expect(await screen.findByText('$30.00')).toBeOnTheScreen();
  expect(await screen.findByText('Credit line payment')).toBeOnTheScreen();
});

test('a decline shows its reason and keeps the form for another card', async () => {
  await renderSignedInApp(await createBorrower({ balanceCents: 50_00 }));
  await confirmPayment(TEST_CARD_NUMBERS.insufficientFunds);
  expect(await screen.findByText(/^The card doesn't have enough money/)).toBeOnTheScreen();

  await enterText('Card number', TEST_CARD_NUMBERS.valid);
  await pressButton('Review and confirm');
  await pressButton('Confirm payment');

  expect(await screen.findByText('Payment made')).toBeOnTheScreen();
});

test('hides a decline once the user edits the form', async () => {
  await renderSignedInApp(await createBorrower());
  await confirmPayment(TEST_CARD_NUMBERS.declined);
  await screen.findByText(/^The card was declined/);

  await enterText('Card number', '4');

  expect(screen.queryByText(/^The card was declined/)).not.toBeOnTheScreen();
});

test("a bank card's number reaches neither the API nor the phone's storage", async () => {
  const fetchSpy = jest.fn(fetch);
  const { device } = await renderSignedInApp(await createBorrower(), { fetch: fetchSpy });

  await confirmPayment(TEST_CARD_NUMBERS.valid);
  await screen.findByText('Payment made');

  const recordedText = JSON.stringify([
    fetchSpy.mock.calls,
    [...device.keyValueStore.valuesByKey, ...device.secureStore.valuesByKey],
  ]);
  expect(recordedText).toContain(TEST_NONCES.valid);
  expect(recordedText).not.toMatch(/4242 ?4242 ?4242/);
});

test('disables Confirm when the connection drops during the review', async () => {
  const app = await renderSignedInApp(await createBorrower());
  await openReview();

  await setNetworkState(app, false);

  expect(screen.getByRole('button', { name: 'Confirm payment' })).toBeDisabled();
  expect(screen.getByText(/^You're offline. Connect to pay/)).toBeOnTheScreen();
});

test('refuses a payment if another phone paid during the review', async () => {
  const user = await createBorrower();
  await renderSignedInApp(user);
  await openReview();
  await seedPayment(user);

  await pressButton('Confirm payment');

  expect(await screen.findByText(/^Your balance just changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'Full balance, $150.00' })).toBeOnTheScreen();
});

test.each([
  [TEST_NONCES.valid, /^You already paid \$50.00/],
  [TEST_NONCES.delayed, /^We're still checking your \$50.00 payment/],
])('the review warns about a recent payment with %s', async (nonce, expectedWarning) => {
  const user = await createBorrower();
  await seedPayment(user, { nonce });
  await renderSignedInApp(user);

  await openReview();

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});
