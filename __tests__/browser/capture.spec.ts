import { expect } from '@playwright/test';
import sharp from 'sharp';

import { createTestItemRepository } from '@/dev/seed/items';
import { renderSamplePage } from '@/dev/seed/samplePageImage';
import { createBearerClient } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';

import { test, toJpegFile } from './preview';

test('stores a 4000x3000 photo with EXIF orientation 6 upright, and does not enlarge a small one', async ({
  page,
  preview,
}) => {
  const user = await createTestUser();
  const smallPhoto = await renderSamplePage('Food Pantry', ['Total: $50.00']);
  const rotatedPhoto = await sharp(smallPhoto)
    .rotate(270)
    .resize(4000, 3000)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await preview.signIn(user);

  await preview.pressButton('Capture item');
  await preview.chooseFiles('Gallery', [rotatedPhoto, smallPhoto].map(toJpegFile));
  await preview.enterText('Amount', '50');
  await preview.enterText('Charity', 'Food Pantry');
  await preview.pressButton('Save');

  await expect(page.getByLabel(/^Food Pantry, .*saved/)).toBeVisible();
  await expect(page.getByLabel(/^Donations in \d+: \$50\.00$/)).toBeVisible();
  const [{ pageIds }] = await createTestItemRepository(user).listItems();
  const apiClient = createBearerClient(user.idToken);
  const readMetadata = async (pageId) =>
    sharp(await apiClient.requestBytes({ path: `/pages/${pageId}` })).metadata();
  expect(await Promise.all(pageIds.map(readMetadata))).toMatchObject([
    { width: 1500, height: 2000 },
    { width: 900, height: 1200 },
  ]);
});
