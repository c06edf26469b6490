import { seedSampleItems } from '@/dev/seed/sampleItems';
import { renderSamplePage } from '@/dev/seed/samplePageImage';
import { createTestUser } from '@/dev/seed/users';

import { test, toJpegFile } from './preview';

test('capture list with items', async ({ preview }) => {
  const user = await createTestUser();
  await seedSampleItems(user);
  await preview.signIn(user);
  await preview.pressRow(preview.t('capture.list.title'));
  await preview.expectText('Alder Street Pharmacy');
  await preview.saveScreenshot('capture-list');
});

test('empty capture list and the form', async ({ preview }) => {
  const { t } = preview;
  await preview.signIn(await createTestUser());
  await preview.pressRow(t('capture.list.title'));
  await preview.saveScreenshot('capture-list-empty');
  await preview.pressButton(t('capture.action'));
  await preview.chooseFiles(t('capture.pages.gallery'), [
    toJpegFile(await renderSamplePage('Food Pantry', ['Total: $50.00'])),
  ]);
  await preview.enterText(t('capture.form.amount'), '50');
  await preview.pressButton(t('common.save'));
  await preview.expectText(t('errors.charity_required'));
  await preview.saveScreenshot('capture-form');
  await preview.goBack();
  await preview.saveScreenshot('capture-discard');
});
