import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderSignedInApp, restartApp } from '@/__tests__/support/renderApp';
import { COLORS_BY_SCHEME } from '@/constants/colors';
import { createTestUser } from '@/dev/seed/users';

async function selectPreference(optionLabel) {
  const app = await renderSignedInApp(await createTestUser());
  await pressButton('Settings');
  await pressControl('radio', optionLabel);
  return app;
}

test('applies the language at once', async () => {
  await selectPreference('Español');

  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('keeps the language after a restart', async () => {
  await restartApp(await selectPreference('Español'));

  expect(await screen.findByText('Taxwren está bloqueado')).toBeOnTheScreen();
});

test('applies a forced appearance to the screens and to native controls', async () => {
  const { device } = await selectPreference('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS_BY_SCHEME.dark.textPrimary,
  });
  expect(device.nativeControls.appearance).toBe('dark');
});
