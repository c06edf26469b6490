import { createTestUser } from '@/dev/seed/users';
import { SESSION_TIMEOUT_MS } from '@/domain/sessionLock';

import { test } from './preview';

/** The preview's AppState follows the document's visibility. */
function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('sign-in and sign-up screens', async ({ preview }) => {
  const { t } = preview;
  await preview.expectText(t('auth.signIn.title'));
  await preview.saveScreenshot('auth-sign-in');
  await preview.pressButton(t('auth.signIn.forgotPassword'));
  await preview.saveScreenshot('auth-forgot-password');
  await preview.pressButton(t('auth.forgotPassword.back'));
  await preview.pressButton(t('auth.signIn.signUp'));
  await preview.saveScreenshot('auth-sign-up');
  await preview.pressButton(t('auth.signUp.submit'));
  await preview.saveScreenshot('auth-sign-up-errors');
});

test('biometric offer and lock screens', async ({ preview, page, context }) => {
  const { t } = preview;
  const user = await createTestUser();
  await preview.enterText(t('auth.email'), user.email);
  await preview.enterText(t('auth.password'), user.password);
  await preview.pressButton(t('auth.signIn.submit'));
  await preview.expectText(t('auth.biometrics.title'));
  await preview.saveScreenshot('auth-biometrics');
  await preview.pressButton(t('auth.biometrics.skip'));

  await setVisibility(page, 'hidden');
  await preview.saveScreenshot('auth-privacy-cover');
  await page.clock.setSystemTime(Date.now() + SESSION_TIMEOUT_MS);
  await setVisibility(page, 'visible');
  await preview.expectText(t('auth.unlock.title'));
  await preview.saveScreenshot('auth-locked');
  await context.setOffline(true);
  await preview.saveScreenshot('auth-locked-offline');
});
