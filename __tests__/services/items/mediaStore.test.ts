import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createFakeMediaStore } from '@/dev/fakeMediaStore';
import { createFakeFileStore } from '@/dev/fakes/fakeFileStore';
import { createBearerClient } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';
import { createApiMediaStore } from '@/services/items/mediaStore';

describe.each([
  ['createApiMediaStore', createApiMediaStore],
  ['createFakeMediaStore', createFakeMediaStore],
])('the MediaStore contract of %s', (_name, createMediaStore) => {
  async function setUpStoredPage() {
    const user = await createTestUser();
    const device = {
      cacheFiles: createFakeFileStore('cacheFiles'),
      documentFiles: createFakeFileStore('documentFiles'),
    };
    const mediaStore = createMediaStore({
      apiClient: createBearerClient(user.idToken),
      device,
      userId: user.id,
    });
    return {
      device,
      mediaStore,
      pageId: await mediaStore.put('item-1', createTestJpeg(), 'image/jpeg'),
    };
  }

  test('get returns the URL of the stored bytes after the cache directory is cleared', async () => {
    const { device, mediaStore, pageId } = await setUpStoredPage();
    device.cacheFiles.bytesByPath.clear();

    const [, storeName, path] = /^file:\/\/\/(\w+)\/(.+)$/.exec(await mediaStore.get(pageId));

    expect([...(await device[storeName].readBytes(path))]).toEqual([...createTestJpeg()]);
  });

  test('a repeated put returns the same id', async () => {
    const { mediaStore, pageId } = await setUpStoredPage();

    expect(await mediaStore.put('item-1', createTestJpeg(), 'image/jpeg')).toBe(pageId);
  });

  test('the same bytes in another item get another id', async () => {
    const { mediaStore, pageId } = await setUpStoredPage();

    expect(await mediaStore.put('item-2', createTestJpeg(), 'image/jpeg')).not.toBe(pageId);
  });

  test("listPageIds returns only the item's pages", async () => {
    const { mediaStore, pageId } = await setUpStoredPage();
    await mediaStore.put('item-2', createTestJpeg(), 'image/jpeg');

    expect(await mediaStore.listPageIds('item-1')).toEqual([pageId]);
  });

  test('get rejects after delete', async () => {
    const { mediaStore, pageId } = await setUpStoredPage();

    await mediaStore.delete(pageId);

    await expect(mediaStore.get(pageId)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a repeated delete resolves', async () => {
    const { mediaStore, pageId } = await setUpStoredPage();
    await mediaStore.delete(pageId);

    await expect(mediaStore.delete(pageId)).resolves.toBeUndefined();
  });
});
