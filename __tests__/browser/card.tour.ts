import {
  buildRefundDeposit,
  buildReturnDetails,
  buildStatusHistory,
  DEDUCTION_DETAILS,
} from '@/__tests__/support/testReturns';
import { createBorrower } from '@/dev/seed/creditLines';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { storeTestReturn } from '@/dev/seed/returns';
import { createSampleUser } from '@/dev/seed/sampleUser';
import { createTestUser } from '@/dev/seed/users';

import { test } from './preview';

test('card screens of the sample user', async ({ page, preview, context }) => {
  const { t } = preview;
  await preview.signIn(await createSampleUser());
  await preview.openTab('Card');
  await preview.expectText(t('card.record.saved.receipt'));
  await preview.saveScreenshot('card');
  await preview.pressRow(new RegExp(`${t('card.types.purchase')}.*${t('card.pending')}`));
  await preview.saveScreenshot('card-transaction');
  await preview.pressButton(t('card.record.save'));
  await preview.saveScreenshot('card-record-form');
  await preview.goBack();
  await preview.findControl('button', t('card.record.save')).click({ trial: true });
  await preview.goBack();
  await preview.pressButton(t('card.details.open'));
  await preview.expectText(t('card.fees.total'));
  await preview.expectText(t('card.breakdown.different'));
  await preview.saveScreenshot('card-details');
  await preview.pressButton(t('card.lock.unlocked.action'));
  await preview.expectText(t('card.lock.locked.title'));
  await preview.scrollBy(2000);
  await preview.saveScreenshot('card-details-fees');
  await preview.goBack();
  await page.getByLabel(t('card.filter.label')).selectOption('fee');
  await preview.saveScreenshot('card-locked-fees');
  await context.setOffline(true);
  await preview.saveScreenshot('card-offline');
  await preview.pressButton(t('card.details.open'));
  await preview.saveScreenshot('card-details-offline');
});

test("the sample user's refund deposit", async ({ preview }) => {
  const { t } = preview;
  await preview.signIn(await createSampleUser());
  await preview.openTab('Taxes');
  await preview.pressRow(t('home.taxes.returns.subtitle'));
  await preview.pressRow(t('returns.statuses.refund_sent'));
  await preview.expectText(t('returns.deposit.matches', { amount: '$3,460.00' }));
  await preview.findControl('button', t('returns.deposit.open')).scrollIntoViewIfNeeded();
  await preview.saveScreenshot('card-refund-match');
  await preview.pressButton(t('returns.deposit.open'));
  await preview.saveScreenshot('card-refund-deposit');
});

test('a locked card without activity, whose fees fail to load', async ({ page, preview }) => {
  const { t } = preview;
  await page.route('**/card/fees*', (route) => route.abort());
  await preview.signIn(await createBorrower({ isLocked: true }));
  await preview.openTab('Card');
  await preview.saveScreenshot('card-empty');
  await preview.pressButton(t('card.details.open'));
  await preview.findControl('button', t('common.retry')).scrollIntoViewIfNeeded();
  await preview.saveScreenshot('card-details-error');
  await preview.goBack();
  await preview.openTab('Credit');
  await preview.pressButton(t('credit.pay.title'));
  await preview.saveScreenshot('card-locked-pay');
});

test('the card screen of an unlinked user', async ({ preview }) => {
  await preview.signIn(await createTestUser());
  await preview.openTab('Card');
  await preview.expectText(preview.t('card.notLinked.message'));
  await preview.saveScreenshot('card-unlinked');
});

test('a refund deposit that is $360 short', async ({ page, preview }) => {
  const { t } = preview;
  const user = await createLinkedTestUser({
    transactions: [buildRefundDeposit({ amountCents: 3_100_00 })],
  });
  const statusHistory = buildStatusHistory('submitted', 'accepted', 'approved', 'refund_sent');
  await storeTestReturn(
    user.customerId,
    buildReturnDetails({ ...DEDUCTION_DETAILS, statusHistory, officePhone: '(212) 555-0142' }),
  );
  await preview.signIn(user);
  await preview.openTab('Taxes');
  await preview.pressRow(t('home.taxes.returns.subtitle'));
  await preview.pressRow(t('returns.statuses.refund_sent'));
  await page.getByText('$360.00').first().scrollIntoViewIfNeeded();
  await preview.saveScreenshot('card-refund-short');
});
