import { randomUUID } from 'node:crypto';

import { act, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { App } from '@/app/App';
import { createEmulatedFirebase } from '@/dev/emulatedFirebase';
import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { createFakeDevice } from '@/dev/fakes/fakeDevice';

import { enterText, pressButton } from './interactions';
import { createTestDependencies } from './testDependencies';

/** Renders the whole app on a fake device. Returns its dependencies, with `overrides` applied. */
export function renderApp({
  device = createFakeDevice(randomUUID),
  firebaseAppName = randomUUID(),
  ...overrides
} = {}) {
  const dependencies = {
    ...createTestDependencies(device),
    ...overrides,
    ...createEmulatedFirebase(
      LOOPBACK_HOST,
      getReactNativePersistence(device.secureStore),
      firebaseAppName,
    ),
  };
  render(<App dependencies={dependencies} />);
  return dependencies;
}

/** Simulates process death and a cold start: only the device's storage survives. */
export async function restartApp(app) {
  const firebaseApp = app.auth.app;
  const firebaseAppName = firebaseApp.name;
  await screen.unmountAsync();
  await deleteApp(firebaseApp);
  return renderApp({ ...app, firebaseAppName });
}

export async function submitCredentials({ email, password }) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

export async function waitForHome() {
  await screen.findByRole('tab', { name: 'Home', selected: true });
}

export async function renderSignedInApp(user, overrides = {}) {
  const app = renderApp(overrides);
  await submitCredentials(user);
  await waitForHome();
  return app;
}

export function setNetworkState(app, isOnline) {
  return act(async () => app.device.network.setOnline(isOnline));
}

/** Restarts the app and returns to Home as the same user. It also works offline. */
export async function restartSignedInApp(app) {
  const restartedApp = await restartApp(app);
  await waitForHome();
  return restartedApp;
}
