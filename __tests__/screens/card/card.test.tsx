import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { buildTransactions } from '@/__tests__/support/testTransactions';
import { createLinkedTestUser, createTestCustomer, requestLinkCode } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';

test('shows the available balance and the masked number', async () => {
  await renderSignedInApp(await createLinkedTestUser({ availableCents: 123456 }));

  await openTab('Card');

  expect(await screen.findByText('$1,234.56')).toBeOnTheScreen();
  expect(screen.getByText('•••• 4821')).toBeOnTheScreen();
});

test('hides the balance on Card after it is hidden on Home', async () => {
  await renderSignedInApp(await createLinkedTestUser({ availableCents: 123456 }));

  await pressButton('Hide balance');
  await openTab('Card');

  expect(await screen.findByLabelText('Balance hidden')).toBeOnTheScreen();
  expect(screen.queryByText('$1,234.56')).not.toBeOnTheScreen();
});

test('groups transactions by the local day', async () => {
  await renderSignedInApp(await createLinkedTestUser({ transactions: buildTransactions(3) }));

  await openTab('Card');

  const headings = await screen.findAllByRole('heading', { name: /, 2027$/ });
  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Wed, Jan 6, 2027',
    'Tue, Jan 5, 2027',
  ]);
});

test('opens the detail of a transaction', async () => {
  await renderSignedInApp(await createLinkedTestUser({ transactions: buildTransactions(2) }));
  await openTab('Card');

  await pressButton(/^Merchant 1/);

  expect(await screen.findByLabelText('Transaction ID, TX1')).toBeOnTheScreen();
});

test('shows cached transactions with their age while offline', async () => {
  const app = await renderSignedInApp(
    await createLinkedTestUser({ transactions: buildTransactions(1) }),
  );
  await openTab('Card');
  await screen.findByText('Merchant 0');

  await setNetworkState(app, false);

  expect(screen.getByText(/You're offline. Shown as of/)).toBeOnTheScreen();
  expect(screen.getByText('Merchant 0')).toBeOnTheScreen();
});

test('loads the card on Retry after an error', async () => {
  let isFailing = true;
  await renderSignedInApp(await createLinkedTestUser({ availableCents: 700 }), {
    fetch: (url, init) =>
      isFailing && url.endsWith('/card')
        ? Promise.reject(new Error('ECONNRESET'))
        : fetch(url, init),
  });
  await openTab('Card');
  await screen.findByText("We couldn't load this");
  isFailing = false;

  await pressButton('Retry');

  expect(await screen.findByText('$7.00')).toBeOnTheScreen();
});

test('shows the card after an unlinked user enters a link code', async () => {
  const { customerId } = await createTestCustomer({ availableCents: 4200 });
  await renderSignedInApp(await createTestUser());
  await openTab('Card');
  await screen.findByText('No card linked');

  await pressButton('Enter link code');
  await enterText('Link code', await requestLinkCode(customerId));
  await pressButton('Link account');

  expect(await screen.findByText('$42.00')).toBeOnTheScreen();
});
