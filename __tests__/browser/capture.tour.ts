import { createTestPdfBytes } from '@/__tests__/support/testPdfBytes';
import { seedSampleItems } from '@/dev/seed/sampleItems';
import { renderSamplePage } from '@/dev/seed/samplePageImage';
import { createTestUser } from '@/dev/seed/users';

import { test, toJpegFile } from './preview';

const taxYear = new Date().getFullYear() - 1;

async function openList(preview, user) {
  await preview.signIn(user);
  await preview.pressRow(preview.t('capture.list.title'));
}

test('the list, an item, the year summary and deletion', async ({ preview, page }) => {
  const { t } = preview;
  const user = await createTestUser();
  await seedSampleItems(user);
  await openList(preview, user);
  await preview.expectText('Alder Street Pharmacy');
  await preview.saveScreenshot('capture-list');
  await preview.enterText(t('capture.list.search'), 'plumber');
  await preview.saveScreenshot('capture-list-no-matches');
  await preview.enterText(t('capture.list.search'), 'caritas');
  await preview.pressRow('Cáritas del Valle');
  await preview.saveScreenshot('item-detail');
  await preview.pressButton(t('capture.pages.page', { pageNumber: 1 }));
  await preview.saveScreenshot('item-page');
  await page.mouse.dblclick(100, 250, { delay: 50 });
  await preview.saveScreenshot('item-page-zoomed');
  await preview.goBack();
  await preview.pressButton(t('capture.detail.delete'));
  await preview.saveScreenshot('item-delete');
  await preview.pressButton(t('common.cancel'));
  await preview.goBack();
  await preview.pressButton(t('summary.title', { taxYear }));
  await preview.saveScreenshot('year-summary');
  await preview.scrollBy(2000);
  await preview.saveScreenshot('year-summary-records');
  await preview.goBack();
  await preview.pressButton(t('capture.list.menu'));
  await preview.saveScreenshot('capture-list-menu');
  await preview.pressButton(t('capture.deleteAll.title'));
  await preview.saveScreenshot('delete-captured-data');
});

test('the empty list, the form and an offline save', async ({ preview, context }) => {
  const { t } = preview;
  await openList(preview, await createTestUser());
  await preview.saveScreenshot('capture-list-empty');
  await preview.pressButton(t('capture.action'));
  const pages = await Promise.all(
    ['1', '2'].map((line) => renderSamplePage('Food Pantry', [line])),
  );
  await preview.chooseFiles(t('capture.pages.gallery'), pages.map(toJpegFile));
  await preview.enterText(t('capture.form.amount'), '250');
  await preview.pressButton(t('common.save'));
  await preview.expectText(t('errors.charity_required'));
  await preview.saveScreenshot('capture-form');
  await preview.enterText(t('capture.form.names.donation'), 'Food Pantry');
  await preview.scrollBy(2000);
  await preview.saveScreenshot('capture-form-fields');
  await preview.goBack();
  await preview.saveScreenshot('capture-discard');
  await preview.pressButton(t('common.discard.keepEditing'));
  await context.setOffline(true);
  await preview.pressButton(t('common.save'));
  await preview.pressButton(t('common.dismiss'));
  await preview.saveScreenshot('capture-list-offline');
});

test('an imported PDF whose upload fails', async ({ preview, page }) => {
  const { t } = preview;
  const json = {
    error: { code: 'storage_quota_exceeded', message: 'totalBytes exceeds the quota' },
  };
  await page.route(/\/pages\?/, (route) => route.fulfill({ status: 413, json }));
  await openList(preview, await createTestUser());
  await preview.pressButton(t('capture.action'));
  await preview.findControl('radio', t('capture.kinds.document')).click();
  await preview.saveScreenshot('capture-form-empty');
  await preview.chooseFiles(t('capture.pages.importPdf'), [
    { name: 'w2.pdf', mimeType: 'application/pdf', buffer: Buffer.from(createTestPdfBytes()) },
  ]);
  await preview.saveScreenshot('capture-form-pdf');
  await preview.pressButton(t('common.save'));
  await preview.pressButton(t('common.dismiss'));
  await preview.saveScreenshot('capture-list-failed');
  await preview.pressRow(`${t('capture.kinds.document')}, `);
  await preview.saveScreenshot('item-detail-failed');
});

test('the camera', async ({ preview, context }) => {
  const { t } = preview;
  await context.grantPermissions(['camera']);
  await openList(preview, await createTestUser());
  await preview.pressButton(t('capture.action'));
  await preview.pressButton(t('capture.pages.camera'));
  await preview.findControl('button', t('capture.camera.shutter')).click({ trial: true });
  await preview.saveScreenshot('capture-camera');
});

test('a list that fails to load, and is then offline', async ({ preview, page, context }) => {
  await page.route(/:runQuery/, (route) => route.abort());
  await openList(preview, await createTestUser());
  await preview.expectText(preview.t('common.loadFailed'));
  await preview.saveScreenshot('capture-list-error');
  await context.setOffline(true);
  await preview.saveScreenshot('capture-list-offline-uncached');
});
