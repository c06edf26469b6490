import { screen } from '@testing-library/react-native';

import { listSentEmails } from '@/__tests__/support/authEmulator';
import { enterText, pressButton } from '@/__tests__/support/interactions';
import {
  renderApp,
  renderSignedInApp,
  signIn,
  submitCredentials,
} from '@/__tests__/support/renderApp';
import { createTestUser } from '@/dev/seed/users';

test('signs in with an e-mail that has surrounding spaces and capitals', async () => {
  const user = await createTestUser();
  const app = renderApp();

  await signIn({ ...user, email: ` ${user.email.toUpperCase()} ` });

  expect(app.auth.currentUser.email).toBe(user.email);
});

test('stores the refresh token only in the secure store', async () => {
  const { auth, device } = await renderSignedInApp(await createTestUser());

  expect([...device.secureStore.valuesByKey.values()].join()).toContain(
    auth.currentUser.refreshToken,
  );
  expect([...device.keyValueStore.valuesByKey.values()].join()).not.toContain(
    auth.currentUser.refreshToken,
  );
});

test('flags empty fields', async () => {
  renderApp();

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your e-mail.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('shows an inline error for a wrong password', async () => {
  const user = await createTestUser();
  renderApp();

  await submitCredentials({ ...user, password: 'incorrect' });

  expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
});

test('shows an inline error when the service is unreachable', async () => {
  renderApp({ fetch: () => Promise.reject(new Error('ECONNREFUSED')) });

  await submitCredentials({ email: 'user@example.com', password: 'password' });

  expect(await screen.findByText(/We couldn't connect/)).toBeOnTheScreen();
});

test('counts down the lockout after five wrong passwords', async () => {
  const user = await createTestUser();
  const app = renderApp();
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await submitCredentials({ ...user, password: `incorrect ${attemptIndex}` });
  }
  await screen.findByText(/Try again in 15:00/);

  app.clock.advanceTime(90_000);

  expect(await screen.findByText(/Try again in 13:30/)).toBeOnTheScreen();
});

test('sends a password reset e-mail', async () => {
  const user = await createTestUser();
  renderApp();

  await enterText('E-mail', user.email);
  await pressButton('Forgot password');
  await pressButton('Send reset link');

  await screen.findByText(/the link is on its way/);
  expect(await listSentEmails(user.email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
});

test('confirms a password reset for an unknown e-mail in the same words', async () => {
  renderApp();

  await enterText('E-mail', 'unknown@example.com');
  await pressButton('Forgot password');
  await pressButton('Send reset link');

  expect(await screen.findByText(/the link is on its way/)).toBeOnTheScreen();
});
