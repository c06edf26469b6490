import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import {
  renderApp,
  restartApp,
  submitCredentials,
  waitForHome,
} from '@/__tests__/support/renderApp';
import {
  findBiometricSwitch,
  findLockScreen,
  renderAppWithBiometrics,
  setBiometricSwitch,
  signOut,
  suspendApp,
} from '@/__tests__/support/sessionInteractions';
import { adminFirestore } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';
import { fetchProfile } from '@/services/profileService';

async function openOffer(biometricsState) {
  const app = renderApp();
  Object.assign(app.device.biometrics, biometricsState);
  await submitCredentials(await createTestUser());
  return app;
}

test('points to the device settings when no biometrics are enrolled', async () => {
  await openOffer({ hasEnrollment: false });

  expect(await screen.findByText('Set up biometrics in device settings')).toBeOnTheScreen();
  expect(await findBiometricSwitch()).toHaveProp('disabled', true);
});

test('enables the switch when the user returns with an enrollment', async () => {
  const app = await openOffer({ hasEnrollment: false });
  await pressButton('Open settings');
  app.device.biometrics.hasEnrollment = true;

  await suspendApp(app, 2);

  await waitFor(() => expect(screen.getByRole('switch')).toHaveProp('disabled', false));
});

test('stays off when the confirming prompt fails', async () => {
  await openOffer({ results: ['failed'] });

  await setBiometricSwitch(true);

  expect(await screen.findByText(/so this stays off/)).toBeOnTheScreen();
  expect(await findBiometricSwitch()).not.toBeChecked();
});

test('prompts on a cold start once enabled', async () => {
  const app = await restartApp(await renderAppWithBiometrics(await createTestUser()));

  await waitForHome();

  expect(app.device.biometrics.promptCount).toBe(1);
});

test('mirrors the flag in the profile', async () => {
  const user = await createTestUser();

  await renderAppWithBiometrics(user);

  await waitFor(async () =>
    expect(await fetchProfile(adminFirestore, user.id)).toMatchObject({ biometricEnabled: true }),
  );
});

test('stops prompting after the switch in Settings is turned off', async () => {
  const app = await renderAppWithBiometrics(await createTestUser());
  await pressButton('Settings');

  await setBiometricSwitch(false);
  await restartApp(app);

  await findLockScreen();
  expect(app.device.biometrics.promptCount).toBe(0);
});

test('is off again after a sign-out', async () => {
  const user = await createTestUser();
  await renderAppWithBiometrics(user);

  await signOut();
  await submitCredentials(user);

  expect(await findBiometricSwitch()).not.toBeChecked();
});
