import { expectApiError, startTestApi } from '@/__tests__/support/testApi';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestItem, createTestItemRepository } from '@/dev/seed/items';
import { createTestUser } from '@/dev/seed/users';
import {
  deleteItem,
  DELETION_BATCH_SIZE,
  purgeUserItems,
} from '@/functions/src/items/itemDeletion';
import { storePage } from '@/functions/src/pages/pages';

async function setUpStoredItem() {
  const [api, user] = await Promise.all([startTestApi(), createTestUser()]);
  const item = await createTestItem(user, {}, [createTestJpeg('1'), createTestJpeg('2')]);
  const { firestore } = api.dependencies;

  /** Returns the names of the user's non-empty collections, and of the item's chunk collections. */
  async function listCollectionIds() {
    const paths = [
      `users/${user.id}`,
      ...item.pageIds.map((pageId) => `blobs/page-${user.id}-${pageId}`),
    ];
    const collections = await Promise.all(
      paths.map((path) => firestore.doc(path).listCollections()),
    );
    // A lock holds only a version number.
    return collections
      .flat()
      .map(({ id }) => id)
      .filter((id) => id !== 'locks');
  }

  return { api, user, item, client: api.createUserClient(user), listCollectionIds };
}

test('deleting an item leaves only its tombstone', async () => {
  const { item, client, listCollectionIds } = await setUpStoredItem();

  await client.delete(`/items/${item.id}`);

  expect(await listCollectionIds()).toEqual(['itemTombstones']);
});

test('a repeated deletion returns 204', async () => {
  const { item, client } = await setUpStoredItem();
  await client.delete(`/items/${item.id}`);

  expect((await client.delete(`/items/${item.id}`)).status).toBe(204);
});

test('returns 410 for a page of a deleted item', async () => {
  const { item, client } = await setUpStoredItem();
  await client.delete(`/items/${item.id}`);

  expectApiError(
    await client.post(`/pages?itemId=${item.id}`, createTestJpeg(), 'image/jpeg'),
    410,
    'item_deleted',
  );
});

test("a deletion between a page's record and its chunks leaves no chunk", async () => {
  const { api, user, item, listCollectionIds } = await setUpStoredItem();
  const blobStore = {
    ...api.dependencies.blobStore,
    async put(blobId, bytes) {
      await deleteItem(api.dependencies, user.id, item.id);
      await api.dependencies.blobStore.put(blobId, bytes);
    },
  };
  const content = { bytes: Buffer.from(createTestJpeg('1')), mimeType: 'image/jpeg' };

  const upload = storePage({ ...api.dependencies, blobStore }, user.id, item.id, content);

  await expect(upload).rejects.toMatchObject({ code: 'item_deleted' });
  expect(await listCollectionIds()).toEqual(['itemTombstones']);
});

test('deleteAllItems removes more items than one batch holds, and pages without an item', async () => {
  const { api, user, client, listCollectionIds } = await setUpStoredItem();
  const items = api.dependencies.firestore.collection(`users/${user.id}/items`);
  await Promise.all(Array.from({ length: DELETION_BATCH_SIZE }, () => items.add({})));
  await client.post('/pages?itemId=interrupted-upload', createTestJpeg(), 'image/jpeg');

  await createTestItemRepository(user).deleteAllItems();

  expect(await listCollectionIds()).toEqual(['itemTombstones']);
});

test('purgeUserItems leaves no document or chunk when it runs again after an interruption', async () => {
  const { api, user, listCollectionIds } = await setUpStoredItem();
  const blobStore = { delete: () => Promise.reject(new Error('Interrupted')) };
  await expect(purgeUserItems({ ...api.dependencies, blobStore }, user.id)).rejects.toThrow(
    'Interrupted',
  );

  await purgeUserItems(api.dependencies, user.id);

  expect(await listCollectionIds()).toEqual([]);
});
