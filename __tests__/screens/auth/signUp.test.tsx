import { screen } from '@testing-library/react-native';

import { listSentEmails } from '@/__tests__/support/authEmulator';
import { enterText, pressButton } from '@/__tests__/support/interactions';
import { renderApp, setNetworkState } from '@/__tests__/support/renderApp';
import { findSavedW2, queueW2 } from '@/__tests__/support/sessionInteractions';
import { adminFirestore, createUniqueId } from '@/dev/seed/seedClients';
import { createTestUser, TEST_PASSWORD } from '@/dev/seed/users';
import { fetchProfile } from '@/services/profileService';

function createEmail() {
  return `${createUniqueId('user')}@example.com`;
}

async function submitSignUp({
  displayName = 'Ana Ruiz',
  email = createEmail(),
  password = TEST_PASSWORD,
}) {
  const app = renderApp();
  await pressButton('Create an account');
  await enterText('Name', displayName);
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Create account');
  return app;
}

test('stores the profile with a trimmed name and a normalized e-mail', async () => {
  const email = createEmail();

  const { auth } = await submitSignUp({
    displayName: ' Ana Ruiz ',
    email: `${email.toUpperCase()} `,
  });

  await screen.findByText('Enable biometrics');
  expect(await fetchProfile(adminFirestore, auth.currentUser.uid)).toMatchObject({
    displayName: 'Ana Ruiz',
    email,
  });
});

test('sends one verification e-mail', async () => {
  const email = createEmail();

  await submitSignUp({ email });

  await screen.findByText('Enable biometrics');
  expect(await listSentEmails(email)).toMatchObject([{ requestType: 'VERIFY_EMAIL' }]);
});

test('saves a captured item before the e-mail is verified', async () => {
  const app = await submitSignUp({});
  await pressButton('Not now');

  await queueW2(app);
  await setNetworkState(app, true);

  expect(await findSavedW2()).toBeOnTheScreen();
});

test('flags each invalid field', async () => {
  await submitSignUp({ displayName: ' ', email: 'ana@', password: '1234567' });

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an e-mail like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('refuses an e-mail that has an account with another password', async () => {
  const { email } = await createTestUser();

  await submitSignUp({ email, password: 'another password' });

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

test('completes a sign-up that was interrupted before the profile write', async () => {
  const { id, email } = await createTestUser({ hasProfile: false });

  await submitSignUp({ email });

  await screen.findByText('Enable biometrics');
  expect(await fetchProfile(adminFirestore, id)).toMatchObject({ displayName: 'Ana Ruiz' });
});

test('keeps the profile of an existing account with the same password', async () => {
  const { id, email } = await createTestUser({ homeZip: '10001' });

  await submitSignUp({ email });

  await screen.findByText('Enable biometrics');
  expect(await fetchProfile(adminFirestore, id)).toMatchObject({ homeZip: '10001' });
});
