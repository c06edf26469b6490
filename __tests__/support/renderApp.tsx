import { randomUUID } from 'node:crypto';

import { act, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { App } from '@/app/App';
import { createEmulatedFirebase } from '@/dev/emulatedFirebase';
import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { createFakeDevice } from '@/dev/fakes/fakeDevice';
import { createSessionStorage } from '@/services/session/sessionStorage';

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

/** Goes from Sign in to Home, and declines the offer of biometrics. */
export async function signIn(user) {
  await submitCredentials(user);
  await pressButton('Not now');
  await waitForHome();
}

export async function renderSignedInApp(user, overrides = {}) {
  const app = renderApp(overrides);
  await signIn(user);
  return app;
}

export function setNetworkState(app, isOnline) {
  return act(async () => app.device.network.setOnline(isOnline));
}

/** Restarts the app and unlocks it by biometrics, so it also returns to Home offline. */
export async function restartSignedInApp(app) {
  const storage = createSessionStorage(app.device);
  await storage.writeSession({ ...(await storage.readSession()), isBiometricEnabled: true });
  const restartedApp = await restartApp(app);
  await waitForHome();
  return restartedApp;
}
