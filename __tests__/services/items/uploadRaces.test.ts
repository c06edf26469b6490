import { startUploadHarness } from '@/__tests__/support/uploadHarness';
import { ITEMS_QUERY_KEY } from '@/services/items/itemsCache';

async function startWithStoredItem() {
  const harness = await startUploadHarness();
  await harness.saveItem('item-1', ['a', 'b']);
  await harness.completeAllRequests();
  return { harness, item: harness.getItem('item-1') };
}

async function removeFirstPageOnServer({ server }) {
  const [item] = await server.listItems();
  await server.storeItem({ ...item, pageIds: item.pageIds.slice(1) });
  await server.delete(item.pageIds[0]);
}

test.each([0, 1, 2])(
  'an item deleted after %i completed requests leaves no item or page',
  async (requestCount) => {
    const harness = await startUploadHarness();
    await harness.saveItem('item-1', ['a', 'b']);
    for (let index = 0; index < requestCount; index += 1) await harness.completeRequest();

    await harness.deleteItem('item-1');
    await harness.completeAllRequests();

    expect(harness.listItems()).toEqual([]);
    expect(await harness.backend.readContents()).toEqual({});
    expect(harness.backend.countPages()).toBe(0);
  },
);

test('an edit removes a page whose upload response was lost', async () => {
  const harness = await startUploadHarness();
  await harness.saveItem('item-1', ['a']);
  await harness.loseResponse();

  await harness.editItem(harness.getItem('item-1'), ['b']);
  await harness.advanceTime(2000);
  await harness.completeAllRequests();

  expect(harness.backend.countPages()).toBe(1);
});

test('an edit that was opened before the upload ended keeps its pages', async () => {
  const harness = await startUploadHarness();
  await harness.saveItem('item-1', ['a']);
  const pendingItem = harness.getItem('item-1');
  harness.services.retainPages(pendingItem.pages);
  await harness.completeAllRequests();

  await harness.editItem(pendingItem, pendingItem.pages, 'edited');
  await harness.completeAllRequests();

  expect(await harness.backend.readContents()).toEqual({
    'item-1': { note: 'edited', pageTexts: ['a'] },
  });
});

test.each([
  ['the fields', [], ['b']],
  ['the pages', ['c'], ['b', 'c']],
])(
  'an edit of %s does not restore a page that another phone removed',
  async (_description, newPages, pageTexts) => {
    const { harness, item } = await startWithStoredItem();
    await removeFirstPageOnServer(harness.backend);

    await harness.editItem(item, [...item.pages, ...newPages], 'edited');
    await harness.completeAllRequests();

    expect(await harness.backend.readContents()).toEqual({
      'item-1': { note: 'edited', pageTexts },
    });
  },
);

test('an edit of an item that another phone deleted removes the item', async () => {
  const { harness, item } = await startWithStoredItem();
  await harness.backend.server.deleteItem('item-1');

  await harness.editItem(item, item.pages, 'edited');
  await harness.completeAllRequests();

  expect(harness.listItems()).toEqual([]);
});

test('rejects an edit of an item whose deletion is queued', async () => {
  const { harness, item } = await startWithStoredItem();
  await harness.deleteItem('item-1');

  await expect(harness.editItem(item, item.pages)).rejects.toMatchObject({ code: 'item_deleted' });
});

test('a list fetched before an upload ended does not hide the item', async () => {
  const harness = await startUploadHarness();
  let resolveFetch;
  const queryFn = () => new Promise((resolve) => (resolveFetch = resolve));
  void harness.queryClient.prefetchQuery({ queryKey: ITEMS_QUERY_KEY, queryFn });
  await harness.saveItem('item-1', ['a']);
  await harness.completeAllRequests();

  resolveFetch([]);
  await harness.advanceTime(0);

  expect(harness.listItems()).toMatchObject([{ id: 'item-1', state: 'saved' }]);
});

test('a response that arrives after stop() causes no write and no request', async () => {
  const harness = await startUploadHarness();
  await harness.saveItem('item-1', ['a', 'b']);
  await harness.services.stop();
  harness.device.keyValueStore.valuesByKey.clear();

  await harness.completeRequest();

  expect(await harness.device.keyValueStore.getAllKeys()).toEqual([]);
  expect(harness.backend.requestNames).toEqual(['put']);
});

test('an export that continues after stop() leaves no file', async () => {
  const { services, device } = await startUploadHarness();
  await services.stop();

  const file = await services.exportFiles.createFile('export.zip', Buffer.from('a'));
  await file.appendBytes(Buffer.from('b'));

  expect(device.cacheFiles.bytesByPath.size).toBe(0);
});

test('deleteCapturedData removes a page that reaches the server after the deletion', async () => {
  const { harness } = await startWithStoredItem();
  await harness.saveItem('item-2', ['c']);
  const delayedUpload = harness.backend.pendingRequests.shift();

  await Promise.all([harness.services.deleteCapturedData(), harness.completeAllRequests()]);
  delayedUpload.resolve(delayedUpload.execute());
  await harness.completeAllRequests();

  expect(harness.listItems()).toEqual([]);
  expect(harness.backend.countPages()).toBe(0);
});
