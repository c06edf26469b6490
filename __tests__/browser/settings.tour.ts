import { createLinkedTestUser } from '@/dev/seed/customers';
import { renderSamplePage } from '@/dev/seed/samplePageImage';
import { createTestUser } from '@/dev/seed/users';

import { test, toJpegFile } from './preview';

test('settings screens of a linked user', async ({ preview }) => {
  const { t } = preview;
  const user = await createLinkedTestUser({ homeZip: '10001' });
  await preview.signIn(user);
  await preview.pressButton(t('settings.title'));
  await preview.saveScreenshot('settings');
  await preview.pressRow(user.email);
  await preview.saveScreenshot('settings-profile');
  await preview.goBack();
  await preview.pressButton(t('settings.password.title'));
  await preview.saveScreenshot('settings-password');
  await preview.goBack();
  await preview.pressButton(t('settings.deleteAccount.title'));
  await preview.saveScreenshot('settings-delete-account');
  await preview.goBack();
  await preview.pressButton(t('settings.card.unlink'));
  await preview.saveScreenshot('settings-unlink');
  await preview.pressButton(t('settings.unlink.confirm'));
  await preview.pressRow(t('settings.card.onlyReturns'));
  await preview.saveScreenshot('settings-link-account');
});

test('e-mail verification, and sign-out with a pending upload', async ({ preview, context }) => {
  const { t } = preview;
  await preview.signIn(await createTestUser({ isEmailVerified: false }));
  await preview.pressButton(t('card.notLinked.action'));
  await preview.saveScreenshot('settings-verify-email');
  await preview.goBack();

  await context.setOffline(true);
  await preview.pressButton(t('capture.form.title'));
  await preview.findControl('radio', t('capture.kinds.receipt')).click();
  const photo = await renderSamplePage('Corner Market', ['Total: $12.00']);
  await preview.chooseFiles(t('capture.pages.gallery'), [toJpegFile(photo)]);
  await preview.pressButton(t('common.save'));
  await preview.expectText(t('capture.states.pending_upload'));
  await preview.goBack();
  await preview.pressButton(t('settings.title'));
  await preview.findControl('button', t('settings.signOut')).scrollIntoViewIfNeeded();
  await preview.saveScreenshot('settings-unlinked-offline');
  await preview.pressButton(t('settings.signOut'));
  await preview.saveScreenshot('settings-sign-out');
});
