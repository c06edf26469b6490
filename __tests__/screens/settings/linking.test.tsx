import { screen } from '@testing-library/react-native';

import { openVerificationLink } from '@/__tests__/support/authEmulator';
import { enterText, openTab, pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { suspendApp } from '@/__tests__/support/sessionInteractions';
import { createLinkedTestUser, createTestCustomer, requestLinkCode } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';

const TRANSACTION = {
  id: 'transaction-1',
  postedAt: '2026-05-04T12:00:00.000Z',
  description: 'Corner Market',
  amountCents: -12_00,
  type: 'purchase',
  pending: false,
};

async function openLinkScreen(user) {
  const app = await renderSignedInApp(user);
  await pressButton('Settings');
  await pressButton(/^Enter a link code/);
  return app;
}

async function confirmUnlink() {
  await pressButton('Settings');
  await pressButton('Unlink card');
  await pressButton('Unlink');
}

test('shows the card in Settings after a valid code', async () => {
  const code = await requestLinkCode((await createTestCustomer()).customerId);
  await openLinkScreen(await createTestUser());

  await enterText('Link code', code.toLowerCase().replaceAll('-', ' '));
  await pressButton('Link account');

  expect(await screen.findByText('Ending in 4821')).toBeOnTheScreen();
});

test('explains a wrong code', async () => {
  await openLinkScreen(await createTestUser());

  await enterText('Link code', '0000-0000-0000');
  await pressButton('Link account');

  expect(await screen.findByText(/wrong, used or expired/)).toBeOnTheScreen();
});

test('offers no code field until the e-mail is verified', async () => {
  await openLinkScreen(await createTestUser({ isEmailVerified: false }));

  await pressButton('I opened the link');

  expect(await screen.findByText(/isn't verified yet/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Link code')).not.toBeOnTheScreen();
});

test('shows the code field when the user returns from a resent verification link', async () => {
  const user = await createTestUser({ isEmailVerified: false });
  const app = await openLinkScreen(user);
  await pressButton('Send the link again');
  await screen.findByText(`We sent a link to ${user.email}.`);

  await openVerificationLink(user.email);
  await suspendApp(app, 1);

  expect(await screen.findByLabelText('Link code')).toBeOnTheScreen();
});

test('removes the cached balance and transactions when the card is unlinked', async () => {
  const { device } = await renderSignedInApp(
    await createLinkedTestUser({ transactions: [TRANSACTION] }),
  );
  await openTab('Card');
  await screen.findByText('Corner Market');
  await openTab('Home');

  await confirmUnlink();

  await screen.findByText('Your returns are linked, without a card.');
  expect([...device.keyValueStore.valuesByKey.values()].join()).not.toMatch(
    /availableCents|Corner Market/,
  );
});

test('shows the error when unlinking fails', async () => {
  const app = await renderSignedInApp(await createLinkedTestUser({ availableCents: 123_45 }));
  await screen.findByText('$123.45');
  await setNetworkState(app, false);

  await confirmUnlink();

  expect(await screen.findByText(/We couldn't connect/)).toBeOnTheScreen();
});
