import { setLogLevel } from 'firebase/firestore/lite';

import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestItem, createTestItemRepository } from '@/dev/seed/items';
import { createTestUser } from '@/dev/seed/users';

beforeAll(() => setLogLevel('silent'));
afterEach(() => jest.restoreAllMocks());

/** Resolves, once Firestore sends its next commit, to a function that lets that request proceed. */
function delayNextCommit() {
  const sendRequest = globalThis.fetch;
  return new Promise((onCommitDelayed) => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
      if (url.includes(':commit')) {
        fetchSpy.mockRestore();
        await new Promise(onCommitDelayed);
      }
      return sendRequest(url, init);
    });
  });
}

test('a delayed write does not overwrite a newer one', async () => {
  const user = await createTestUser();
  const item = await createTestItem(user, {}, [createTestJpeg()]);
  const repository = createTestItemRepository(user);
  const delayedCommit = delayNextCommit();
  const olderWrite = repository.storeItem({ ...item, note: 'older' });
  const releaseCommit = await delayedCommit;

  await repository.storeItem({ ...item, note: 'newer' });
  releaseCommit();

  await expect(olderWrite).rejects.toMatchObject({ code: 'failed-precondition' });
  expect(await repository.listItems()).toMatchObject([{ note: 'newer' }]);
});

test('updateItemFields leaves the stored pages unchanged', async () => {
  const user = await createTestUser();
  const item = await createTestItem(user, {}, [createTestJpeg()]);
  const repository = createTestItemRepository(user);

  await repository.updateItemFields({
    ...item,
    note: 'edited',
    pageIds: [],
    pageMimeType: 'application/pdf',
  });

  expect(await repository.listItems()).toEqual([
    { ...item, note: 'edited', updatedAt: expect.any(String) },
  ]);
});
