import { screen } from '@testing-library/react-native';

import { renderCardDetails, renderCardTab } from '@/__tests__/support/cardInteractions';
import { listServerPayments, openReview } from '@/__tests__/support/creditInteractions';
import { openTab, pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { createBorrower } from '@/dev/seed/creditLines';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createBearerClient } from '@/dev/seed/seedClients';
import { fetchCardAccount, updateCardLock } from '@/services/cardService';

async function openPayWithLockedCard() {
  await renderSignedInApp(await createBorrower({ isLocked: true }));
  await screen.findByText('•••• 4821');
  await openTab('Credit');
  await pressButton('Make a payment');
}

test.each([
  ['Lock card', true, 'Your card is locked'],
  ['Unlock card', false, 'Your card is active'],
])('"%s" sets isLocked to %s at the processor', async (buttonName, isLocked, expectedTitle) => {
  const { user } = await renderCardDetails({ isLocked: !isLocked });

  await pressButton(buttonName);

  await screen.findByText(expectedTitle);
  expect(await fetchCardAccount(createBearerClient(user.idToken))).toMatchObject({ isLocked });
});

test('a failed lock shows an error and leaves the card active', async () => {
  await renderCardDetails(
    {},
    {
      fetch: (url, init) =>
        url.endsWith('/lock') ? Promise.reject(new Error('ECONNRESET')) : fetch(url, init),
    },
  );

  await pressButton('Lock card');

  expect(await screen.findByText(/^We couldn't confirm the change/)).toBeOnTheScreen();
  expect(screen.getByText('Your card is active')).toBeOnTheScreen();
});

test('shows the card as locked when only the response was lost', async () => {
  async function dropLockResponse(url, init) {
    const response = await fetch(url, init);
    if (url.endsWith('/lock')) throw new Error('ECONNRESET');
    return response;
  }
  await renderCardDetails({}, { fetch: dropLockResponse });

  await pressButton('Lock card');

  await screen.findByRole('button', { name: 'Unlock card', disabled: false });
  expect(screen.queryByText(/^We couldn't confirm the change/)).not.toBeOnTheScreen();
});

test('disables the lock while offline', async () => {
  const { app } = await renderCardDetails();

  await setNetworkState(app, false);

  expect(await screen.findByRole('button', { name: 'Lock card' })).toBeDisabled();
});

test('Card shows that the card is locked', async () => {
  await renderCardTab({ isLocked: true });

  expect(await screen.findByText('Locked')).toBeOnTheScreen();
});

test('Home shows that the card is locked', async () => {
  await renderSignedInApp(await createLinkedTestUser({ isLocked: true }));

  expect(await screen.findByLabelText('Locked card ending in 4821')).toBeOnTheScreen();
});

test('Pay says why a locked card is not offered', async () => {
  await openPayWithLockedCard();

  expect(await screen.findByText(/^Your prepaid card ending in 4821 is locked/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^Prepaid card/ })).not.toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Bank card/ })).toBeChecked();
});

test('Pay offers the card again after it is unlocked', async () => {
  await openPayWithLockedCard();

  await pressButton('Manage card');
  await pressButton('Unlock card');
  await screen.findByText('Your card is active');
  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: /^Prepaid card/ })).toBeOnTheScreen();
});

test('does not charge a card that was locked during the review', async () => {
  const user = await createBorrower();
  await renderSignedInApp(user);
  await openReview();
  await updateCardLock(createBearerClient(user.idToken), true);

  await pressButton('Confirm payment');

  expect(await screen.findByText(/^Your prepaid card is locked/)).toBeOnTheScreen();
  expect(await listServerPayments(user)).toEqual([]);
});
