import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp, setNetworkState, signIn } from '@/__tests__/support/renderApp';
import {
  findSavedW2,
  queueW2,
  renderAppWithBiometrics,
  signOut,
} from '@/__tests__/support/sessionInteractions';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';
import { getUserPath } from '@/services/storage/userPath';

async function signOutWithPendingW2(user, dialogAction, overrides = {}) {
  const app = await renderSignedInApp(user, overrides);
  await queueW2(app);
  await signOut(dialogAction);
  await setNetworkState(app, true);
  return app;
}

test('clears the cached queries and the downloaded files', async () => {
  const user = await createLinkedTestUser({ availableCents: 123_45 });
  const { device } = await renderSignedInApp(user);
  await screen.findByText('$123.45');
  await device.cacheFiles.writeBytes(getUserPath(user.id, 'return.pdf'), new Uint8Array(1));

  await signOut();

  expect((await device.keyValueStore.getAllKeys()).join()).not.toContain(user.id);
  expect(device.cacheFiles.bytesByPath.size).toBe(0);
});

test('removes the tokens and the biometric flag from the secure store', async () => {
  const { device } = await renderAppWithBiometrics(await createTestUser());

  await signOut();

  await waitFor(() => expect([...device.secureStore.valuesByKey.keys()]).toEqual([]));
});

test('warns offline that signing in needs a connection', async () => {
  await setNetworkState(await renderSignedInApp(await createTestUser()), false);

  await pressButton('Settings');
  await pressButton('Sign out');

  expect(await screen.findByText(/You'll need a connection/)).toBeOnTheScreen();
});

test('states the count of pending uploads', async () => {
  await queueW2(await renderSignedInApp(await createTestUser()));

  await pressButton('Settings');
  await pressButton('Sign out');

  expect(await screen.findByText("1 item isn't uploaded yet")).toBeOnTheScreen();
});

test("uploads a kept item at the same user's next sign-in", async () => {
  const user = await createTestUser();
  await signOutWithPendingW2(user, 'Keep and sign out');

  await signIn(user);

  expect(await findSavedW2()).toBeOnTheScreen();
});

test('removes a discarded item and its page file', async () => {
  const user = await createTestUser();

  const { device } = await signOutWithPendingW2(user, 'Discard and sign out');

  expect(device.documentFiles.bytesByPath.size).toBe(0);
  expect((await device.keyValueStore.getAllKeys()).join()).not.toContain(user.id);
});

test("neither shows nor uploads user A's kept W-2 for user B", async () => {
  const fetchApi = jest.fn(fetch);
  const { device } = await signOutWithPendingW2(await createTestUser(), 'Keep and sign out', {
    fetch: fetchApi,
  });

  await signIn(await createTestUser());
  await pressButton(/^Captured items/);

  expect(await screen.findByText('Nothing captured yet')).toBeOnTheScreen();
  expect(fetchApi.mock.calls.map(([url]) => url).join()).not.toContain('/pages');
  expect(device.documentFiles.bytesByPath.size).toBe(1);
});
