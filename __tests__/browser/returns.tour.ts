import { expect } from '@playwright/test';

import { generatePasswordProtectedPdf } from '@/__tests__/support/generatedPdfs';
import { buildReturnDetails, buildStatusHistory } from '@/__tests__/support/testReturns';
import { createBorrower } from '@/dev/seed/creditLines';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { storeTestReturn } from '@/dev/seed/returns';
import { seedSampleReturns } from '@/dev/seed/sampleReturns';
import { createTestUser } from '@/dev/seed/users';

import { test } from './preview';

async function openReturnList(preview) {
  await preview.openTab('Taxes');
  await preview.pressRow(preview.t('home.taxes.returns.subtitle'));
}

test('sample returns', async ({ page, preview, context }) => {
  const { t } = preview;
  const taxYear = new Date().getFullYear() - 1;
  const user = await createBorrower();
  await seedSampleReturns(user);
  await preview.signIn(user);
  await preview.saveScreenshot('returns-home');
  await openReturnList(preview);
  await preview.saveScreenshot('returns');
  await preview.pressRow(t('returns.statuses.rejected'));
  await preview.saveScreenshot('return-rejected');
  await preview.scrollBy(470);
  await preview.saveScreenshot('return-rejected-reason');
  await preview.scrollBy(3000);
  await preview.saveScreenshot('return-rejected-end');
  await preview.goBack();
  await preview.pressRow(t('returns.statuses.refund_sent'));
  await preview.saveScreenshot('return-refund-sent');
  await preview.scrollBy(600);
  await preview.saveScreenshot('return-refund-sent-end');
  await preview.pressRow(t('returns.status.openPdf'));
  await expect(page.frameLocator('iframe').locator('canvas').first()).toContainText('Form 1040');
  await preview.saveScreenshot('return-pdf');
  await preview.pressButton(t('returns.viewer.zoomIn'));
  await preview.saveScreenshot('return-pdf-zoomed');
  await preview.goBack();
  await preview.goBack();
  await context.setOffline(true);
  await preview.saveScreenshot('returns-offline');
  await preview.pressRow(t('returns.yearTitle', { taxYear }));
  await preview.saveScreenshot('return-pdf-offline');
});

test('a draft, tax owed and PDFs that cannot be shown', async ({ preview }) => {
  const { t } = preview;
  const user = await createLinkedTestUser();
  const draft = buildReturnDetails({ taxYear: 2025, statusHistory: buildStatusHistory('draft') });
  const owedReturn = buildReturnDetails({ refundCents: 0, owedCents: 318_00 });
  await storeTestReturn(user.customerId, draft);
  await storeTestReturn(user.customerId, owedReturn, await generatePasswordProtectedPdf());
  await preview.signIn(user);
  await openReturnList(preview);
  await preview.pressRow(t('returns.statuses.draft'));
  await preview.saveScreenshot('return-draft');
  await preview.pressRow(t('returns.status.openPdf'));
  await preview.saveScreenshot('return-pdf-missing');
  await preview.goBack();
  await preview.goBack();
  await preview.pressRow(t('returns.statuses.accepted'));
  await preview.saveScreenshot('return-owed');
  await preview.pressRow(t('returns.status.openPdf'));
  await preview.expectText(t('returns.errors.pdf_password_protected'));
  await preview.saveScreenshot('return-pdf-password');
});

test('returns of an unlinked user', async ({ preview }) => {
  await preview.signIn(await createTestUser());
  await openReturnList(preview);
  await preview.saveScreenshot('returns-unlinked');
});

test('a failed and an empty list of returns', async ({ page, preview }) => {
  await page.route('**/returns', (route) => route.abort());
  await preview.signIn(await createLinkedTestUser());
  await openReturnList(preview);
  await preview.saveScreenshot('returns-error');
  await page.unroute('**/returns');
  await preview.pressButton(preview.t('common.retry'));
  await preview.expectText(preview.t('returns.empty.message'));
  await preview.saveScreenshot('returns-empty');
});
