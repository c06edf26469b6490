import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestEstimate } from '@/dev/seed/estimates';
import { createTestItem } from '@/dev/seed/items';
import { createSampleUser } from '@/dev/seed/sampleUser';
import { createTestUser } from '@/dev/seed/users';

import { test } from './preview';
import { scrollToText } from './scrollToText';

test("the sample user's donations in the estimator and the summary", async ({ preview, page }) => {
  const { t } = preview;
  await preview.signIn(await createSampleUser());
  await preview.pressButton(t('home.shortcuts.estimate'));
  await preview.expectText(t('estimates.labels.cashDonations'));
  await scrollToText(page, t('estimates.form.optional.title'));
  await preview.saveScreenshot('estimator-donation-offer');
  await preview.goBack();

  await preview.openTab('Taxes');
  await preview.pressRow(t('capture.list.title'));
  await preview.pressButton(t('summary.title', { taxYear: new Date().getFullYear() - 1 }));
  await preview.expectText(t('estimates.donations.add'));
  await scrollToText(page, t('estimates.donations.title'));
  await preview.saveScreenshot('year-summary-donation-effect');
});

test('a donation that changes nothing', async ({ preview, page }) => {
  const { t } = preview;
  const user = await createTestUser();
  const gift = { kind: 'donation', category: 'money', charityName: 'Eastside Food Pantry' };
  await createTestItem(user, { ...gift, date: '2026-06-01', amountCents: 1_050_00 }, [
    createTestJpeg(),
  ]);
  await createTestEstimate(user, { cashDonationCents: 1_000_00 });
  await preview.signIn(user);
  await preview.openTab('Taxes');
  await preview.pressRow(t('capture.list.title'));
  await preview.pressButton(t('summary.title', { taxYear: 2026 }));
  await preview.expectText(t('estimates.donations.noChange', { amount: '$50.00' }));
  await scrollToText(page, t('estimates.donations.title'));
  await preview.saveScreenshot('year-summary-donation-no-effect');
});

test("the sample user's document checklist", async ({ preview, page }) => {
  const { t } = preview;
  await preview.signIn(await createSampleUser());
  await preview.openTab('Taxes');
  await preview.pressRow(t('appointments.list.title'));
  await preview.pressRow(t('appointments.services.prep'));
  await scrollToText(page, t('appointments.checklist.title'));
  await preview.saveScreenshot('appointments-checklist');
});
