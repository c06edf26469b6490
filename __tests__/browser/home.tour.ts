import { createSampleUser } from '@/dev/seed/sampleUser';
import { createTestUser } from '@/dev/seed/users';

import { test } from './preview';

test('home and taxes screens of the sample user', async ({ preview, context }) => {
  await preview.signIn(await createSampleUser());
  await preview.saveScreenshot('home');
  await preview.scrollBy(1000);
  await preview.saveScreenshot('home-next-steps');
  await preview.scrollBy(-1000);
  await context.setOffline(true);
  await preview.saveScreenshot('home-offline');
  await preview.openTab('Taxes');
  await preview.saveScreenshot('home-taxes');
});

test('home screen and reminders switch of an unlinked user', async ({ preview }) => {
  await preview.signIn(await createTestUser());
  await preview.saveScreenshot('home-unlinked');
  await preview.pressButton(preview.t('settings.title'));
  await preview.findControl('switch', preview.t('reminders.title')).click();
  await preview.saveScreenshot('home-reminders');
});
