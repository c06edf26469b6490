import { screen } from '@testing-library/react-native';

import { saveReceipt, waitForStoredItems } from '@/__tests__/support/captureInteractions';
import { pressButton } from '@/__tests__/support/interactions';
import {
  renderSignedInApp,
  restartSignedInApp,
  setNetworkState,
} from '@/__tests__/support/renderApp';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createFakeFileStore } from '@/dev/fakes/fakeFileStore';
import { createTestUser } from '@/dev/seed/users';

/** Saves a two-page receipt. The API refuses the second page once, as over the quota. */
async function saveReceiptOverQuota() {
  let uploadCount = 0;
  const app = await renderSignedInApp(await createTestUser(), {
    async fetch(url, init) {
      if (!url.includes('/pages?')) return fetch(url, init);
      uploadCount += 1;
      const error = { code: 'storage_quota_exceeded', message: 'totalBytes exceeds the quota' };
      return uploadCount === 2 ? Response.json({ error }, { status: 413 }) : fetch(url, init);
    },
  });
  await saveReceipt(app, 'Pharmacy', 2);
}

test('two offline pages upload after process death, a cleared cache and a moved document directory', async () => {
  const user = await createTestUser();
  const app = await renderSignedInApp(user);
  await setNetworkState(app, false);
  await saveReceipt(app, 'Pharmacy', 2);
  const documentFiles = createFakeFileStore('moved-documents');
  for (const [path, bytes] of app.device.documentFiles.bytesByPath)
    await documentFiles.writeBytes(path, bytes);
  const device = { ...app.device, documentFiles, cacheFiles: createFakeFileStore('cache') };

  const restartedApp = await restartSignedInApp({ ...app, device });
  await setNetworkState(restartedApp, true);

  await waitForStoredItems(user, [{ pageIds: [expect.any(String), expect.any(String)] }]);
});

test('a second phone shows the item and its pages', async () => {
  const user = await createTestUser();
  await saveReceipt(await renderSignedInApp(user), 'Pharmacy', 2);
  await screen.findByLabelText(/^Pharmacy, .*saved/);
  await screen.unmountAsync();

  const { cacheFiles } = (await renderSignedInApp(user)).device;
  await pressButton(/^Captured items, 1 item/);
  await pressButton(/^Pharmacy/);
  await pressButton('Page 2');

  const [{ uri }] = (await screen.findByLabelText('Page 2 of 2')).props.source;
  const bytes = await cacheFiles.readBytes(uri.replace(cacheFiles.getUri(''), ''));
  expect([...bytes]).toEqual([...createTestJpeg('page 1')]);
});

test('the row of a partly uploaded item shows its progress', async () => {
  await saveReceiptOverQuota();

  expect(await screen.findByText('1 of 2 pages sent')).toBeOnTheScreen();
});

test('Retry on the row uploads a failed item', async () => {
  await saveReceiptOverQuota();

  await pressButton('Retry');

  expect(await screen.findByLabelText(/^Pharmacy, .*saved/)).toBeOnTheScreen();
});

test('the detail of a failed item names the cause', async () => {
  await saveReceiptOverQuota();

  await pressButton(/^Pharmacy, .*upload failed/);

  expect(await screen.findByText(/Your 1 GB of storage is full/)).toBeOnTheScreen();
});
