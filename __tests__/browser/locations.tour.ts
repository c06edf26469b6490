import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';

import { test } from './preview';

test('locations around the position', async ({ preview, context, page }) => {
  const { t } = preview;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 40.748, longitude: -73.997 });
  await preview.signIn(await createLinkedTestUser());
  await preview.openTab('Card');
  await preview.saveScreenshot('locations-card-row');
  await preview.pressRow(t('locations.title'));
  await preview.expectText(t('locations.sample.warning_other'));
  await preview.saveScreenshot('locations');
  await page.locator('svg circle').last().click();
  await page.waitForTimeout(800);
  await preview.saveScreenshot('locations-selected');
  await preview.findControl('checkbox', t('locations.feeFree')).click();
  await preview.scrollBy(-2000);
  await preview.saveScreenshot('locations-fee-free');

  await page.route('**/locations/search', (route) => route.abort());
  await preview.findControl('checkbox', t('locations.kinds.reload')).click();
  await preview.expectText(t('common.loadFailed'));
  await preview.saveScreenshot('locations-error');
  await context.setOffline(true);
  await preview.saveScreenshot('locations-offline');
});

test('locations without permission', async ({ preview }) => {
  const { t } = preview;
  await preview.signIn(await createTestUser({ homeZip: '10001' }));
  await preview.pressButton(t('home.shortcuts.atms'));
  await preview.expectText(t('locations.positionFailure.denied'));
  await preview.saveScreenshot('locations-zip');
  await preview.enterText(t('locations.zip.label'), '00000');
  await preview.pressButton(t('locations.zip.search'));
  await preview.expectText(t('errors.zip_unknown'));
  await preview.saveScreenshot('locations-zip-unknown');
  await preview.enterText(t('locations.zip.label'), '89049');
  await preview.pressButton(t('locations.zip.search'));
  await preview.expectText('Tonopah');
  await preview.saveScreenshot('locations-outside-radius');
});
