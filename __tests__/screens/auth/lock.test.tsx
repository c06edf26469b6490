import { screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import {
  renderSignedInApp,
  restartApp,
  restartSignedInApp,
  setNetworkState,
  signIn,
  waitForHome,
} from '@/__tests__/support/renderApp';
import {
  findLockScreen,
  findSavedW2,
  queueW2,
  renderAppWithBiometrics,
  setAppStatus,
  submitUnlockPassword,
  suspendApp,
} from '@/__tests__/support/sessionInteractions';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';

const BIOMETRIC_BUTTON = 'Use fingerprint or face';

async function failThreePrompts(app) {
  app.device.biometrics.results = ['failed', 'failed', 'failed'];
  await suspendApp(app, 16);
  await pressButton(BIOMETRIC_BUTTON);
  await pressButton(BIOMETRIC_BUTTON);
}

async function cancelPrompt(app) {
  app.device.biometrics.results = ['failed'];
  await suspendApp(app, 16);
}

async function removeEnrollment(app) {
  app.device.biometrics.hasEnrollment = false;
  await suspendApp(app, 16);
}

afterEach(() => jest.restoreAllMocks());

test('stays on the open screen after 14 minutes in the background', async () => {
  const app = await renderSignedInApp(await createTestUser());
  await pressButton('Settings');

  await suspendApp(app, 14);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('locks when the clock was set back', async () => {
  const app = await renderSignedInApp(await createTestUser());

  await suspendApp(app, -1);

  expect(await findLockScreen()).toBeOnTheScreen();
});

test('locks on a cold start, and does not prompt without the biometric flag', async () => {
  const app = await restartApp(await renderSignedInApp(await createTestUser()));

  expect(await findLockScreen()).toBeOnTheScreen();
  expect(app.device.biometrics.promptCount).toBe(0);
});

test('unlocks by biometrics offline, before Firebase Auth has started', async () => {
  const app = await renderSignedInApp(await createLinkedTestUser({ availableCents: 123_45 }));
  await screen.findByText('$123.45');
  await setNetworkState(app, false);
  const { getItem } = app.device.secureStore;
  let startAuth;
  const authStart = new Promise((resolve) => (startAuth = resolve));
  app.device.secureStore.getItem = (key) =>
    key.startsWith('firebase:') ? authStart.then(() => getItem(key)) : getItem(key);

  await restartSignedInApp(app);

  expect(screen.getByText('$123.45')).toBeOnTheScreen();
  startAuth();
});

test('renders no name, e-mail, balance or toast while locked', async () => {
  const user = await createLinkedTestUser({ availableCents: 123_45 });
  const app = await renderSignedInApp(user);
  await screen.findByText('$123.45');
  await pressButton('Settings');
  await pressButton(/^Maria Alvarez/);
  await pressButton('Save');
  await screen.findByText('Your profile is saved.');

  await suspendApp(app, 15);

  const accountPattern = /Maria|@example|123\.45|profile/;
  expect(screen.queryAllByText(accountPattern, { includeHiddenElements: true })).toHaveLength(0);
});

test('covers the account in the app switcher', async () => {
  const app = await renderSignedInApp(await createTestUser());

  await setAppStatus(app, 'inactive');

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  expect(app.device.screenPrivacy.isAppSwitcherProtected).toBe(true);
});

test.each([
  ['three failed prompts', failThreePrompts],
  ['a cancelled prompt', cancelPrompt],
  ['a removed fingerprint', removeEnrollment],
])('unlocks by password with the queue intact after %s', async (_description, failBiometrics) => {
  const user = await createTestUser();
  const app = await renderAppWithBiometrics(user);
  await queueW2(app);
  await failBiometrics(app);
  await setNetworkState(app, true);

  await submitUnlockPassword(user.password);

  expect(await findSavedW2()).toBeOnTheScreen();
});

test('offers no fourth prompt', async () => {
  await failThreePrompts(await renderAppWithBiometrics(await createTestUser()));

  expect(await screen.findByText(/didn't work\. Enter your password/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BIOMETRIC_BUTTON })).not.toBeOnTheScreen();
});

test('does not prompt again when the app becomes active after a cancelled prompt', async () => {
  const app = await renderAppWithBiometrics(await createTestUser());
  await cancelPrompt(app);

  await setAppStatus(app, 'inactive');
  await setAppStatus(app, 'active');

  expect(app.device.biometrics.promptCount).toBe(1);
});

test('prompts again at the next lock after a password unlock', async () => {
  const user = await createTestUser();
  const app = await renderAppWithBiometrics(user);
  await failThreePrompts(app);
  await submitUnlockPassword(user.password);
  await waitForHome();

  await suspendApp(app, 16);

  expect(app.device.biometrics.promptCount).toBe(4);
});

test('stays locked after a wrong password', async () => {
  await suspendApp(await renderSignedInApp(await createTestUser()), 16);

  await submitUnlockPassword('incorrect');

  expect(await screen.findByText("That password isn't correct.")).toBeOnTheScreen();
});

test("removes the locked user's caches when another user signs in", async () => {
  const user = await createTestUser();
  const app = await renderSignedInApp(user);
  await screen.findByText('Maria Alvarez');
  await suspendApp(app, 16);

  await pressButton('Use another account');
  await signIn(await createTestUser({ displayName: 'Ben Okafor' }));

  expect(await screen.findByText('Ben Okafor')).toBeOnTheScreen();
  expect((await app.device.keyValueStore.getAllKeys()).join()).not.toContain(user.id);
});
