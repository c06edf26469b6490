import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { adminFirestore } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';
import { fetchProfile } from '@/services/profileService';

async function openProfile(userOptions = {}) {
  const user = await createTestUser(userOptions);
  await renderSignedInApp(user);
  await pressButton('Settings');
  await pressButton(new RegExp(user.email));
  return user;
}

async function saveProfile(user) {
  await pressButton('Save');
  await screen.findByText('Your profile is saved.');
  return fetchProfile(adminFirestore, user.id);
}

test('shows the new name in Settings after a save', async () => {
  await openProfile();

  await enterText('Name', ' María Ruiz ');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^María Ruiz, / })).toBeOnTheScreen();
});

test.each([
  [' 06520-1234', '06520'],
  ['', null],
])('stores the ZIP text "%s" as %s', async (text, expectedZip) => {
  const user = await openProfile({ homeZip: '10001' });

  await enterText('Home ZIP code', text);

  expect(await saveProfile(user)).toMatchObject({ homeZip: expectedZip });
});

test('flags a four-digit ZIP', async () => {
  await openProfile();

  await enterText('Home ZIP code', '6520');
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /ZIP/ })).toBeOnTheScreen();
});

test('creates a missing profile', async () => {
  const user = await openProfile({ hasProfile: false });

  await enterText('Name', 'Ana Ruiz');

  expect(await saveProfile(user)).toMatchObject({ displayName: 'Ana Ruiz', email: user.email });
});

test('asks before it discards an edit', async () => {
  await openProfile();
  await enterText('Name', 'Ana');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
