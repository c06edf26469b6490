import { expect } from '@playwright/test';

import { buildTransactions } from '@/__tests__/support/testTransactions';
import { createLinkedTestUser } from '@/dev/seed/customers';

import { test } from './preview';

test('scrolls through three pages of transactions', async ({ page, preview }) => {
  await preview.signIn(await createLinkedTestUser({ transactions: buildTransactions(65) }));
  await preview.openTab('Card');
  await preview.expectText('Merchant 0');

  await expect(async () => {
    await preview.scrollBy(3000);
    await expect(page.getByText('Merchant 64')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});
