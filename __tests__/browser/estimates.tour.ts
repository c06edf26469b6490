import { expect } from '@playwright/test';

import { createSampleUser } from '@/dev/seed/sampleUser';
import { createTestUser } from '@/dev/seed/users';

import { test } from './preview';
import { scrollToText } from './scrollToText';

/** What a keyboard leaves of a 320 x 568 screen. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 290 };

async function openEstimator(preview, user) {
  await preview.signIn(user);
  await preview.pressButton(preview.t('home.shortcuts.estimate'));
  await preview.findControl('combobox', preview.t('estimates.labels.taxYear')).selectOption('2026');
}

async function enterFields(preview, textsByName) {
  for (const [name, text] of Object.entries(textsByName)) {
    await preview.enterText(preview.t(`estimates.labels.${name}`), text);
  }
}

test('estimator form and result', async ({ preview, page }) => {
  const { t } = preview;
  await openEstimator(preview, await createTestUser());
  await preview.saveScreenshot('estimator-empty');
  await preview.findControl('combobox', t('estimates.labels.filingStatus')).selectOption('hoh');
  await enterFields(preview, { dependents: '2', wages: '28,000', withheld: '800' });
  await scrollToText(page, t('estimates.labels.dependents'));
  await preview.saveScreenshot('estimator-form');
  await scrollToText(page, t('estimates.headlines.refund', { taxYear: 2026 }));
  await preview.saveScreenshot('estimator-result');
  await scrollToText(page, t('estimates.breakdown.title'));
  await preview.saveScreenshot('estimator-breakdown');
  await scrollToText(page, t('estimates.limitations.title'));
  await preview.saveScreenshot('estimator-limitations');
});

test('optional fields, an amount owed and an invalid field', async ({ preview, page }) => {
  const { t } = preview;
  await openEstimator(preview, await createTestUser());
  await preview.pressButton(t('estimates.form.optional.title'));
  await enterFields(preview, {
    wages: '30,000',
    overtimePay: '3,000',
    selfEmploymentIncome: '12,000',
  });
  await scrollToText(page, t('estimates.labels.tips'));
  await preview.saveScreenshot('estimator-optional');
  await scrollToText(page, t('estimates.lines.deductibleSelfEmploymentTax'));
  await preview.saveScreenshot('estimator-owed');
  await enterFields(preview, { tips: '29,000' });
  await preview.saveScreenshot('estimator-invalid');
});

test('the focused field and the result both fit above a keyboard', async ({ preview, page }) => {
  const { t } = preview;
  await openEstimator(preview, await createTestUser());
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await enterFields(preview, { withheld: '5,000', wages: '40,000' });
  await scrollToText(page, t('estimates.labels.wages'));

  const result = t('estimates.outcomeAmounts.refund', { amount: '$2,380.00' });
  await expect(page.getByLabel(t('estimates.result.labelled', { result }))).toBeInViewport({
    ratio: 1,
  });
  await expect(preview.findControl('textbox', t('estimates.labels.wages'))).toBeInViewport({
    ratio: 1,
  });
  await preview.saveScreenshot('estimator-keyboard');
});

test('saved estimates of the sample user', async ({ preview, context }) => {
  const { t } = preview;
  await openEstimator(preview, await createSampleUser());
  await preview.pressRow(t('estimates.list.title'));
  await preview.saveScreenshot('estimates');
  await context.setOffline(true);
  await preview.saveScreenshot('estimates-offline');
  await preview.pressRow(t('estimates.filingStatuses.hoh'));
  await preview.saveScreenshot('estimator-reopened');
});

test('empty list, save and deletion', async ({ preview }) => {
  const { t } = preview;
  await openEstimator(preview, await createTestUser());
  await enterFields(preview, { wages: '0' });
  await preview.pressButton(t('common.save'));
  await preview.pressButton(t('common.dismiss'));
  await preview.pressRow(t('estimates.list.title'));
  await preview.pressButton(
    t('estimates.delete.label', { taxYear: 2026, result: t('estimates.outcomeAmounts.zero') }),
  );
  await preview.saveScreenshot('estimates-delete');
  await preview.pressButton(t('estimates.delete.confirm'));
  await preview.pressButton(t('common.dismiss'));
  await preview.saveScreenshot('estimates-empty');
});

test('saved estimates that fail to load', async ({ preview, page }) => {
  await page.route('**/estimates', (route) => route.abort());
  await openEstimator(preview, await createTestUser());
  await preview.pressRow(preview.t('estimates.list.title'));
  await preview.expectText(preview.t('common.loadFailed'));
  await preview.saveScreenshot('estimates-error');
});
