import { screen } from '@testing-library/react-native';

import { addGalleryPages } from '@/__tests__/support/captureInteractions';
import { enterText, pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { adminFirestore } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';
import { createItemRepository } from '@/services/items/itemRepository';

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
  expect(await createItemRepository(adminFirestore, user.id).listItems()).toMatchObject([
    { amountCents: 5000, pageIds: [expect.any(String), expect.any(String)] },
  ]);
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
