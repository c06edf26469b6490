import { createTestUser } from '@/dev/seed/users';

import { test } from './preview';

test('sign-in and settings screens', async ({ preview }) => {
  const { t } = preview;
  await preview.expectText(t('auth.signIn.title'));
  await preview.saveScreenshot('auth-sign-in');
  await preview.pressButton(t('auth.signIn.forgotPassword'));
  await preview.saveScreenshot('auth-forgot-password');
  await preview.pressButton(t('auth.forgotPassword.back'));
  await preview.signIn(await createTestUser());
  await preview.pressButton(t('card.notLinked.action'));
  await preview.saveScreenshot('settings-link-account');
  await preview.goBack();
  await preview.pressButton(t('settings.title'));
  await preview.saveScreenshot('settings');
});
