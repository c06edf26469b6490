import { screen } from '@testing-library/react-native';

import { openTab } from '@/__tests__/support/interactions';
import { waitForHome } from '@/__tests__/support/renderApp';
import {
  renderAppWithBiometrics,
  setAppStatus,
  suspendApp,
} from '@/__tests__/support/sessionInteractions';
import { createTestUser } from '@/dev/seed/users';

test('check 9: after 16 minutes in the background, the biometric prompt appears and success leads to Home', async () => {
  const app = await renderAppWithBiometrics(await createTestUser());
  await openTab('Taxes');

  await suspendApp(app, 16);

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(app.device.biometrics.promptCount).toBe(1);
});

test.each(['inactive', 'background'])(
  'check 9: a prompt that takes the app through %s and active appears once',
  async (promptStatus) => {
    const app = await renderAppWithBiometrics(await createTestUser());
    let resolvePrompt;
    const authenticate = jest
      .spyOn(app.device.biometrics, 'authenticate')
      .mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
    await suspendApp(app, 16);

    await setAppStatus(app, promptStatus);
    await setAppStatus(app, 'active');
    resolvePrompt('success');

    await waitForHome();
    expect(authenticate).toHaveBeenCalledTimes(1);
  },
);
