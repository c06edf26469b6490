import { screen } from '@testing-library/react-native';

import { listSentEmails } from '@/__tests__/support/authEmulator';
import { enterText, pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { submitUnlockPassword, suspendApp } from '@/__tests__/support/sessionInteractions';
import { createTestUser } from '@/dev/seed/users';

const NEW_PASSWORD = 'a new password';

async function openChangePassword() {
  const user = await createTestUser();
  const app = await renderSignedInApp(user);
  await pressButton('Settings');
  await pressButton('Change password');
  return { app, user };
}

async function submitPasswordChange(currentPassword) {
  await enterText('Current password', currentPassword);
  await enterText('New password', NEW_PASSWORD);
  await pressButton('Save new password');
}

test('unlocks with the new password', async () => {
  const { app, user } = await openChangePassword();
  await submitPasswordChange(user.password);
  await screen.findByText('Your password is changed.');

  await suspendApp(app, 16);
  await submitUnlockPassword(NEW_PASSWORD);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('refuses a wrong current password', async () => {
  await openChangePassword();

  await submitPasswordChange('incorrect');

  expect(await screen.findByText("That password isn't correct.")).toBeOnTheScreen();
});

test('counts wrong current passwords toward the lockout', async () => {
  await openChangePassword();

  for (const digit of '12345') await submitPasswordChange(`incorrect ${digit}`);

  expect(await screen.findByText(/Too many wrong passwords/)).toBeOnTheScreen();
});

test('sends a reset e-mail for a forgotten current password', async () => {
  const { user } = await openChangePassword();

  await pressButton(/E-mail me a reset link/);

  await screen.findByText(`We sent a link to ${user.email}.`);
  expect(await listSentEmails(user.email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
});
