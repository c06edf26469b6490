import { startUploadHarness } from '@/__tests__/support/uploadHarness';
import { toItemFormValues } from '@/domain/items/itemForm';
import { MAX_PAGE_BYTES } from '@/domain/items/page';

test('five queued 3 MB pages load after a restart, and no stored value exceeds 10 kB', async () => {
  const harness = await startUploadHarness({ isOnline: false });
  await harness.saveItem(
    'item-1',
    [...'abcde'].map((text) => text.repeat(MAX_PAGE_BYTES)),
  );

  await harness.restartServices();

  const pageContents = await Promise.all(
    harness.getItem('item-1').pages.map(harness.services.readPageBytes),
  );
  const valueLengths = [...harness.device.keyValueStore.valuesByKey.values()].map(
    ({ length }) => length,
  );
  expect(pageContents.map(({ length }) => length)).toEqual(Array(5).fill(MAX_PAGE_BYTES));
  expect(Math.max(...valueLengths)).toBeLessThan(10_000);
});

test('a restart deletes a page file that no record names', async () => {
  const harness = await startUploadHarness();
  await harness.createContent(['orphan']);

  await harness.restartServices();

  expect(await harness.services.pageFiles.listFileNames()).toEqual([]);
});

test('a restart keeps the page file of a record with an unknown schema version', async () => {
  const harness = await startUploadHarness({ isOnline: false });
  await harness.saveItem('item-1', ['a']);
  const { valuesByKey } = harness.device.keyValueStore;
  for (const [key, json] of valuesByKey) {
    valuesByKey.set(key, JSON.stringify({ ...JSON.parse(json), schemaVersion: 99 }));
  }

  await harness.restartServices();

  expect(await harness.services.pageFiles.listFileNames()).toHaveLength(1);
});

test('a restart removes the draft of an item that is already queued', async () => {
  const harness = await startUploadHarness({ isOnline: false });
  const content = await harness.createContent(['a']);
  await harness.services.draftStore.writeDraft({
    id: 'new',
    itemId: 'item-1',
    values: toItemFormValues(content),
  });
  await harness.saveItem('item-1', content.pages);

  await harness.restartServices();

  expect(harness.services.draftStore.getState()).toEqual([]);
});

test('names the cause when a queued page file is missing', async () => {
  const harness = await startUploadHarness({ isOnline: false });
  await harness.saveItem('item-1', ['a']);
  harness.device.documentFiles.bytesByPath.clear();

  await harness.setOnline(true);

  expect(harness.getItem('item-1').errorCode).toBe('page_file_unreadable');
});
