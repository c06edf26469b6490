import { screen, waitFor } from '@testing-library/react-native';

import {
  confirmPayment,
  listServerPayments,
  openReview,
} from '@/__tests__/support/creditInteractions';
import { openTab, pressButton } from '@/__tests__/support/interactions';
import {
  renderSignedInApp,
  restartSignedInApp,
  setNetworkState,
} from '@/__tests__/support/renderApp';
import {
  findLockScreen,
  submitUnlockPassword,
  suspendApp,
} from '@/__tests__/support/sessionInteractions';
import { TEST_CARD_NUMBERS } from '@/dev/fakeCardTokenizer';
import { createBorrower } from '@/dev/seed/creditLines';
import { backOfficeClient } from '@/dev/seed/seedClients';

/** Renders the app with `handlePayment` as the `fetch` of each payment request. */
async function renderWithPaymentHandler(handlePayment) {
  const user = await createBorrower();
  const paymentFetch = jest.fn(handlePayment);
  const app = await renderSignedInApp(user, {
    fetch: (url, init) => (url.endsWith('/credit/payments') ? paymentFetch : fetch)(url, init),
  });
  return { app, user, paymentFetch };
}

/** Confirms a payment whose request stays in flight until `releaseRequest` is called. */
async function startDeferredPayment() {
  let releaseRequest;
  const release = new Promise((resolve) => (releaseRequest = resolve));
  const context = await renderWithPaymentHandler((url, init) =>
    release.then(() => fetch(url, init)),
  );
  await confirmPayment();
  await waitFor(() => expect(context.paymentFetch).toHaveBeenCalled());
  return {
    ...context,
    releaseRequest() {
      releaseRequest();
      return context.paymentFetch.mock.results[0].value;
    },
  };
}

async function dropConnection(app) {
  app.device.network.setOnline(false);
  throw new Error('ECONNRESET');
}

function listStoredPaymentKeys(app) {
  return [...app.device.keyValueStore.valuesByKey.keys()].filter((key) =>
    key.includes('/payments/'),
  );
}

test('stores the idempotency key before the request and removes it after the answer', async () => {
  let keysAtRequest;
  const { app, user } = await renderWithPaymentHandler((url, init) => {
    keysAtRequest = listStoredPaymentKeys(app);
    return fetch(url, init);
  });

  await confirmPayment();
  await screen.findByText('Payment made');

  const [payment] = await listServerPayments(user);
  expect(keysAtRequest).toEqual([expect.stringContaining(payment.id)]);
  expect(listStoredPaymentKeys(app)).toEqual([]);
});

test('sends nothing if the idempotency key cannot be stored', async () => {
  const { app, paymentFetch } = await renderWithPaymentHandler(fetch);
  await openReview();
  jest.spyOn(app.device.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Confirm payment');

  expect(await screen.findByText(/^We couldn't save to this phone/)).toBeOnTheScreen();
  expect(paymentFetch).not.toHaveBeenCalled();
});

test('disables both review buttons while the request is in flight', async () => {
  await renderSignedInApp(await createBorrower());

  await confirmPayment();

  expect(screen.getByRole('button', { name: 'Confirm payment' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Make changes' })).toBeDisabled();
  await screen.findByText('Payment made');
});

test("one payment succeeds when the processor's response is lost and the app restarts", async () => {
  const { app, user, paymentFetch } = await renderWithPaymentHandler(async (url, init) => {
    await fetch(url, init);
    return dropConnection(app);
  });
  await confirmPayment(TEST_CARD_NUMBERS.lostResponse);
  await screen.findByLabelText('Status, Checking');

  await restartSignedInApp(app);
  await setNetworkState(app, true);
  await openTab('Credit');

  expect(await screen.findByText('$150.00')).toBeOnTheScreen();
  expect(await listServerPayments(user)).toMatchObject([{ state: 'succeeded' }]);
  expect(paymentFetch).toHaveBeenCalledTimes(1);
});

test('polls a pending payment until its receipt shows', async () => {
  await renderSignedInApp(await createBorrower());

  await confirmPayment(TEST_CARD_NUMBERS.lostResponse);

  expect(await screen.findByLabelText('Status, Checking')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Status, Paid')).toBeOnTheScreen();
});

test.each([
  ['a gateway timeout', 504, '<html>'],
  ['an internal error', 500, '{"error":{"code":"internal","message":""}}'],
  ["a captive portal's page", 200, '<html>'],
])('recovers the receipt when %s replaces the response', async (_description, status, body) => {
  await renderWithPaymentHandler(async (url, init) => {
    await fetch(url, init);
    return new Response(body, { status });
  });

  await confirmPayment();

  expect(await screen.findByText('Payment made')).toBeOnTheScreen();
});

test('an undelivered payment is not sent on reconnect, and ends as not charged', async () => {
  const { app, paymentFetch } = await renderWithPaymentHandler(() => dropConnection(app));
  await confirmPayment();
  await screen.findByLabelText('Status, Checking');

  await setNetworkState(app, true);

  expect(await screen.findByText(/^The payment was interrupted/)).toBeOnTheScreen();
  expect(paymentFetch).toHaveBeenCalledTimes(1);
});

test('after process death during the request, an offline start shows the payment as checking', async () => {
  const { app, releaseRequest } = await startDeferredPayment();
  await setNetworkState(app, false);

  await restartSignedInApp(app);

  expect(
    await screen.findByRole('button', { name: /^Credit line, .*Checking your payment$/ }),
  ).toBeOnTheScreen();
  await releaseRequest();
});

test('a request that arrives after a restart reported its failure charges nothing', async () => {
  const { app, user, releaseRequest } = await startDeferredPayment();
  await restartSignedInApp(app);
  await screen.findByText("Payment didn't go through");

  await releaseRequest();

  expect(await listServerPayments(user)).toMatchObject([{ state: 'failed', processorRef: null }]);
});

test('a payment in flight survives a lock and a refresh', async () => {
  const { app, user, releaseRequest } = await startDeferredPayment();
  await suspendApp(app, 16);
  await findLockScreen();
  await submitUnlockPassword(user.password);
  await pressButton('Refresh');
  await screen.findByRole('button', { name: 'Refresh', disabled: false });

  await releaseRequest();

  expect(await screen.findByText('Nothing due right now')).toBeOnTheScreen();
});

test('a refused recovery does not block the Credit tab', async () => {
  const { app, user } = await renderWithPaymentHandler(() => dropConnection(app));
  await confirmPayment();
  await pressButton('Done');
  await backOfficeClient.sendRequest({
    method: 'DELETE',
    path: `/customers/${user.customerId}/link`,
  });

  await setNetworkState(app, true);

  expect(await screen.findByRole('heading', { name: 'No card linked' })).toBeOnTheScreen();
});
