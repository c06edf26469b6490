import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '@/__tests__/support/interactions';
import {
  renderSignedInApp,
  setNetworkState,
  submitCredentials,
} from '@/__tests__/support/renderApp';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestItem, createTestItemRepository } from '@/dev/seed/items';
import { createTestUser } from '@/dev/seed/users';

async function openDeleteAccount(user, overrides = {}) {
  const app = await renderSignedInApp(user, overrides);
  await pressButton('Settings');
  await pressButton('Delete account');
  return app;
}

async function submitDeletion(password) {
  await enterText('Password', password);
  await pressButton('Delete my account');
}

test('refuses sign-in after the account is deleted', async () => {
  const user = await createTestUser();
  await openDeleteAccount(user);
  await submitDeletion(user.password);
  await screen.findByText('Your account was deleted.');

  await submitCredentials(user);

  expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
});

test("erases the user's records from the phone when the response is lost", async () => {
  const user = await createTestUser();
  const { device } = await openDeleteAccount(user, {
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (url.endsWith('/account/deletion')) throw new Error('ECONNRESET');
      return response;
    },
  });
  await device.keyValueStore.setItem(`users/${user.id}/record`, '{}');

  await submitDeletion(user.password);

  await waitFor(async () =>
    expect((await device.keyValueStore.getAllKeys()).join()).not.toContain(user.id),
  );
});

test('deletes no item when the password is wrong', async () => {
  const user = await createTestUser();
  await createTestItem(user, {}, [createTestJpeg()]);
  await openDeleteAccount(user);

  await submitDeletion('incorrect');

  await screen.findByRole('alert', { name: /password/ });
  expect(await createTestItemRepository(user).listItems()).toHaveLength(1);
});

test('disables deletion while offline', async () => {
  const app = await openDeleteAccount(await createTestUser());

  await setNetworkState(app, false);

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('opens Delete captured data from Settings', async () => {
  await renderSignedInApp(await createTestUser());
  await pressButton('Settings');

  await pressButton('Delete captured data');

  expect(await screen.findByText('You have 0 captured items')).toBeOnTheScreen();
});
