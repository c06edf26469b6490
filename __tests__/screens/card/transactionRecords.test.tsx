import { screen } from '@testing-library/react-native';

import { addGalleryPages, waitForStoredItems } from '@/__tests__/support/captureInteractions';
import { renderCardTab } from '@/__tests__/support/cardInteractions';
import { openTab, pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { buildTransaction } from '@/__tests__/support/testTransactions';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestItem } from '@/dev/seed/items';

const SAVE_LABEL = 'Save as receipt or donation';

async function openPrefilledForm() {
  const { app, user } = await renderCardTab({ transactions: [buildTransaction()] });
  await pressButton(/^Merchant 0/);
  await pressButton(SAVE_LABEL);
  await addGalleryPages(app, 1);
  return { app, user };
}

test('saves a receipt with the payee, local date and amount of the charge', async () => {
  const { user } = await openPrefilledForm();

  await pressButton('Save');

  await waitForStoredItems(user, [
    {
      kind: 'receipt',
      payee: 'Merchant 0',
      date: '2027-01-06',
      amountCents: 12_50,
      transactionId: 'TX0',
    },
  ]);
});

test('saves a donation with the merchant as the charity', async () => {
  const { user } = await openPrefilledForm();

  await pressControl('radio', 'Donation');
  await pressButton('Save');

  await waitForStoredItems(user, [
    { kind: 'donation', charityName: 'Merchant 0', transactionId: 'TX0' },
  ]);
});

test('marks the row while its record is still queued', async () => {
  const { app } = await openPrefilledForm();
  await setNetworkState(app, false);

  await pressButton('Save');
  await screen.findByRole('button', { name: 'Open receipt' });
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Merchant 0.*Receipt saved$/ }),
  ).toBeOnTheScreen();
});

test('the transaction detail opens its saved record', async () => {
  const { user } = await openPrefilledForm();
  await pressButton('Save');
  await waitForStoredItems(user, [{ transactionId: 'TX0' }]);

  await pressButton('Open receipt');

  expect(await screen.findByRole('button', { name: /^Share/ })).toBeOnTheScreen();
});

test('the row opens a record that another phone saved', async () => {
  const user = await createLinkedTestUser({ transactions: [buildTransaction()] });
  await createTestItem(user, { transactionId: 'TX0', note: 'Insulin' }, [createTestJpeg()]);
  await renderSignedInApp(user);
  await openTab('Card');

  await pressButton('Open receipt');

  expect(await screen.findByText('Insulin')).toBeOnTheScreen();
});

test('does not offer to save a deposit', async () => {
  await renderCardTab({ transactions: [buildTransaction({ type: 'deposit', amountCents: 1 })] });

  await pressButton(/^Merchant 0/);

  await screen.findByLabelText('Transaction ID, TX0');
  expect(screen.queryByRole('button', { name: SAVE_LABEL })).not.toBeOnTheScreen();
});
