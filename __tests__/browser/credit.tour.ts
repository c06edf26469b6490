import { TEST_CARD_NUMBERS } from '@/dev/fakeCardTokenizer';
import { createBorrower } from '@/dev/seed/creditLines';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { seedSampleCredit } from '@/dev/seed/sampleCredit';
import { createTestUser } from '@/dev/seed/users';

import { test } from './preview';

test('credit line and a prepaid-card payment', async ({ preview, context }) => {
  const { t } = preview;
  const user = await createLinkedTestUser();
  await seedSampleCredit(user);
  await preview.signIn(user);
  await preview.openTab('Credit');
  await preview.saveScreenshot('credit');
  await preview.pressButton(t('credit.pay.title'));
  await preview.enterText(t('credit.pay.amount'), '450');
  await preview.saveScreenshot('credit-pay-over-balance');
  await preview.enterText(t('credit.pay.amount'), '35');
  await context.setOffline(true);
  await preview.saveScreenshot('credit-pay-offline');
  await context.setOffline(false);
  await preview.pressButton(t('credit.pay.review'));
  await preview.saveScreenshot('credit-review');
  await preview.pressButton(t('credit.review.confirm'));
  await preview.expectText(t('credit.states.succeeded.title'));
  await preview.saveScreenshot('credit-receipt');
  await preview.pressButton(t('common.done'));
  await preview.pressButton(t('credit.pay.title'));
  await preview.enterText(t('credit.pay.amount'), '35');
  await preview.pressButton(t('credit.pay.review'));
  await preview.saveScreenshot('credit-review-repeated');
});

test('overdue line, a decline and a pending payment', async ({ preview, page, context }) => {
  const { t } = preview;
  async function confirmPayment(cardNumber) {
    await preview.enterText(t('credit.bankCard.number'), cardNumber);
    await preview.pressButton(t('credit.pay.review'));
    await preview.pressButton(t('credit.review.confirm'));
  }

  await preview.signIn(await createBorrower({ dueDate: '2025-12-15' }));
  await preview.openTab('Credit');
  await preview.saveScreenshot('credit-overdue');
  await preview.pressButton(t('credit.pay.title'));
  await preview.enterText(t('credit.pay.amount'), '25');
  await page.getByRole('radio', { name: t('credit.sources.bank_card') }).click();
  await preview.enterText(t('credit.bankCard.expiry'), '1299');
  await preview.enterText(t('credit.bankCard.securityCode'), '123');
  await preview.enterText(t('credit.bankCard.zip'), '10001');
  await confirmPayment(TEST_CARD_NUMBERS.declined);
  await preview.expectText(t('credit.errors.payment_card_declined'));
  await preview.saveScreenshot('credit-pay-declined');
  await confirmPayment(TEST_CARD_NUMBERS.delayed);
  await preview.expectText(t('common.done'));
  await preview.saveScreenshot('credit-receipt-pending');
  await preview.pressButton(t('common.done'));
  await context.setOffline(true);
  await preview.saveScreenshot('credit-pending-offline');
  await preview.openTab('Home');
  await preview.saveScreenshot('credit-home-pending');
});

test('credit tab after an error, and without a line', async ({ preview, page }) => {
  await page.route('**/credit', (route) => route.abort());
  await preview.signIn(await createLinkedTestUser());
  await preview.openTab('Credit');
  await preview.expectText(preview.t('common.loadFailed'));
  await preview.saveScreenshot('credit-error');
  await page.unroute('**/credit');
  await preview.pressButton(preview.t('common.retry'));
  await preview.expectText(preview.t('credit.noLine.message'));
  await preview.saveScreenshot('credit-no-line');
});

test('credit tab of an unlinked user', async ({ preview }) => {
  await preview.signIn(await createTestUser());
  await preview.openTab('Credit');
  await preview.expectText(preview.t('card.notLinked.message'));
  await preview.saveScreenshot('credit-unlinked');
});
