import { createSampleUser } from '@/dev/seed/sampleUser';
import { createTestUser } from '@/dev/seed/users';

import { test } from './preview';

test('home, taxes and card screens of the sample user', async ({ preview, context }) => {
  await preview.signIn(await createSampleUser());
  await preview.saveScreenshot('home');
  await preview.openTab('Taxes');
  await preview.saveScreenshot('home-taxes');
  await preview.openTab('Card');
  await preview.expectText('Elm Court Apartments');
  await preview.saveScreenshot('card');
  await context.setOffline(true);
  await preview.saveScreenshot('card-offline');
  await preview.pressRow(preview.t('card.pending'));
  await preview.saveScreenshot('card-transaction');
});

test('home and card screens of an unlinked user', async ({ preview }) => {
  await preview.signIn(await createTestUser());
  await preview.saveScreenshot('home-unlinked');
  await preview.openTab('Card');
  await preview.expectText(preview.t('card.notLinked.message'));
  await preview.saveScreenshot('card-unlinked');
});
