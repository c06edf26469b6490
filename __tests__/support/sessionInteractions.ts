import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/clock';

import { addGalleryPages } from './captureInteractions';
import { enterText, pressButton, pressControl } from './interactions';
import { renderApp, setNetworkState, submitCredentials, waitForHome } from './renderApp';

export function findBiometricSwitch(state = {}) {
  return screen.findByRole('switch', { name: 'Unlock with fingerprint or face', ...state });
}

export async function setBiometricSwitch(isEnabled) {
  await fireEventAsync(await findBiometricSwitch(), 'valueChange', isEnabled);
}

/** Signs in and accepts the offer of biometrics. The offer's own prompt is not counted. */
export async function renderAppWithBiometrics(user, overrides = {}) {
  const app = renderApp(overrides);
  await submitCredentials(user);
  await setBiometricSwitch(true);
  await pressButton('Continue');
  await waitForHome();
  app.device.biometrics.promptCount = 0;
  return app;
}

export function setAppStatus(app, status) {
  return act(async () => app.device.appState.setStatus(status));
}

/** Sends the app to the background, and reopens it after `minuteCount` minutes. */
export async function suspendApp(app, minuteCount) {
  await setAppStatus(app, 'background');
  app.clock.advanceTime(minuteCount * MINUTE_MS);
  await setAppStatus(app, 'active');
}

export function findLockScreen() {
  return screen.findByRole('heading', { name: 'Taxwren is locked' });
}

export function findSignInScreen() {
  return screen.findByRole('heading', { name: 'Welcome' });
}

export async function submitUnlockPassword(password) {
  await enterText('Password', password);
  await pressButton('Unlock');
}

/** Goes from Home to Sign in. `dialogAction` answers the dialog that is shown offline or with uploads. */
export async function signOut(dialogAction?) {
  await pressButton('Settings');
  await pressButton('Sign out');
  if (dialogAction) await pressButton(dialogAction);
  await findSignInScreen();
}

/** Disconnects the device, captures a one-page W-2 and returns to Home. */
export async function queueW2(app) {
  await setNetworkState(app, false);
  await pressButton('Capture item');
  await pressControl('radio', 'Document');
  await pressControl('radio', 'W-2');
  await addGalleryPages(app, 1);
  await pressButton('Save');
  await screen.findByLabelText(/W-2.*pending upload/i);
  await pressButton('Back');
  await waitForHome();
}

/** Opens the capture list from Home, and waits for the W-2's upload. */
export async function findSavedW2() {
  await pressButton(/^Captured items/);
  return screen.findByLabelText(/W-2.*saved/i);
}
