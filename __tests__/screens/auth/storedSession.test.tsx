import { screen, waitFor } from '@testing-library/react-native';

import { updateAccount } from '@/__tests__/support/authEmulator';
import {
  renderSignedInApp,
  restartApp,
  setNetworkState,
  signIn,
} from '@/__tests__/support/renderApp';
import {
  findSavedW2,
  findSignInScreen,
  queueW2,
  renderAppWithBiometrics,
} from '@/__tests__/support/sessionInteractions';
import { createTestUser } from '@/dev/seed/users';

const REVOCATION_MESSAGE = /Your session has ended, so please sign in again/;

afterEach(() => jest.restoreAllMocks());

test('deletes a session that the keychain kept through a reinstall', async () => {
  const app = await renderAppWithBiometrics(await createTestUser());
  app.device.keyValueStore.valuesByKey.clear();

  const { auth, device } = await restartApp(app);

  await findSignInScreen();
  await waitFor(() => expect([...device.secureStore.valuesByKey.keys()]).toEqual([]));
  expect(auth.currentUser).toBeNull();
  expect(device.biometrics.promptCount).toBe(0);
});

test('opens Sign in when the keystore cannot decrypt the session', async () => {
  const app = await renderSignedInApp(await createTestUser());
  const { getItem } = app.device.secureStore;
  app.device.secureStore.getItem = (key) =>
    key === 'session' ? Promise.reject(new Error('DecryptException')) : getItem(key);
  jest.spyOn(console, 'error').mockImplementation();

  await restartApp(app);

  expect(await findSignInScreen()).toBeOnTheScreen();
});

test('keeps a pending item when Firebase Auth refuses the stored session', async () => {
  const user = await createTestUser();
  const app = await renderSignedInApp(user);
  await queueW2(app);
  await updateAccount(user, { disableUser: true });

  await restartApp(app);

  expect(await screen.findByText(REVOCATION_MESSAGE)).toBeOnTheScreen();
  await updateAccount(user, { disableUser: false });
  await setNetworkState(app, true);
  await signIn(user);
  expect(await findSavedW2()).toBeOnTheScreen();
});

test('keeps a pending item when the API refuses a refreshed ID token', async () => {
  const user = await createTestUser();
  const fetchApi = jest.fn(fetch);
  const app = await renderSignedInApp(user, { fetch: fetchApi });
  await queueW2(app);
  fetchApi.mockImplementation(async () =>
    Response.json({ error: { code: 'unauthenticated', message: 'revoked' } }, { status: 401 }),
  );

  await setNetworkState(app, true);

  expect(await screen.findByText(REVOCATION_MESSAGE)).toBeOnTheScreen();
  fetchApi.mockImplementation(fetch);
  await signIn(user);
  expect(await findSavedW2()).toBeOnTheScreen();
});
