import { screen, waitFor } from '@testing-library/react-native';

import {
  addGalleryPages,
  openStoredItem,
  saveReceipt,
  selectMenuOption,
  waitForStoredItems,
} from '@/__tests__/support/captureInteractions';
import { enterText, pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createTestItemRepository } from '@/dev/seed/items';
import { createBearerClient } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';

test('check 1: a new user sees the empty state and totals of $0.00', async () => {
  await renderSignedInApp(await createTestUser());

  await pressButton(/^Captured items/);

  expect(await screen.findByText('Nothing captured yet')).toBeOnTheScreen();
  expect(screen.getAllByText('$0.00')).toHaveLength(3);
});

test('check 2: a two-page $50 donation is saved in the current year with a $50.00 total', async () => {
  const user = await createTestUser();
  const app = await renderSignedInApp(user, {
    clock: createFakeClock('2027-03-10T12:00:00-08:00'),
  });

  await pressButton('Capture item');
  await addGalleryPages(app, 2);
  await enterText('Amount', '50');
  await enterText('Charity', 'Food Pantry');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Food Pantry, .*\$50\.00, saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Donations in 2027: $50.00')).toBeOnTheScreen();
  expect(await createTestItemRepository(user).listItems()).toMatchObject([
    { amountCents: 5000, pageIds: [expect.any(String), expect.any(String)] },
  ]);
});

test('check 3: a receipt saved offline is pending, and is saved on reconnect without a tap', async () => {
  const user = await createTestUser();
  const app = await renderSignedInApp(user);
  await setNetworkState(app, false);

  await saveReceipt(app, 'Pharmacy');
  expect(await screen.findByLabelText(/^Pharmacy, .*pending upload/)).toBeOnTheScreen();
  await setNetworkState(app, true);

  expect(await screen.findByLabelText(/^Pharmacy, .*saved/)).toBeOnTheScreen();
  expect(await createTestItemRepository(user).listItems()).toMatchObject([{ payee: 'Pharmacy' }]);
});

test('check 4: a donation without a charity name is blocked and the field is flagged', async () => {
  const app = await renderSignedInApp(await createTestUser());

  await pressButton('Capture item');
  await addGalleryPages(app, 1);
  await enterText('Amount', '50');
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: "Enter the charity's name." })).toBeOnTheScreen();
  expect(await app.device.keyValueStore.getAllKeys()).not.toContainEqual(
    expect.stringContaining('/queue/'),
  );
});

test('check 12: a deleted item leaves the list and its pages are no longer retrievable', async () => {
  const { user, item } = await openStoredItem();

  await pressButton('Delete item');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing captured yet')).toBeOnTheScreen();
  await waitFor(async () => expect(await createTestItemRepository(user).listItems()).toEqual([]));
  for (const pageId of item.pageIds) {
    const download = createBearerClient(user.idToken).requestBytes({ path: `/pages/${pageId}` });
    await expect(download).rejects.toMatchObject({ code: 'not_found' });
  }
});

test('the platform action sheet reorders the pages of an item', async () => {
  const { user, item } = await openStoredItem();
  await pressButton('Edit item');

  await selectMenuOption('Page 2', 'Move earlier');
  await pressButton('Save');

  await waitForStoredItems(user, [{ pageIds: [item.pageIds[1], item.pageIds[0]] }]);
});
