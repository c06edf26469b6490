import { QueryClient } from '@tanstack/react-query';
import { doc, updateDoc } from 'firebase/firestore/lite';

import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestItem, createTestItemRepository } from '@/dev/seed/items';
import { adminFirestore } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';
import { fetchItems, ITEMS_QUERY_KEY, MAX_CLOCK_SKEW_MS } from '@/services/items/itemsCache';

const OLD_UPDATE_TIME = '2020-01-01T00:00:00.000Z';

/** Stores one old item with the note "cached", and caches the list. */
async function createCachedList() {
  const user = await createTestUser();
  const item = await createTestItem(user, { note: 'cached' }, [createTestJpeg()]);
  const reference = doc(adminFirestore, 'users', user.id, 'items', item.id);
  await updateDoc(reference, { updatedAt: OLD_UPDATE_TIME });
  const repository = createTestItemRepository(user);
  const queryClient = new QueryClient();
  queryClient.setQueryData(ITEMS_QUERY_KEY, await repository.listItems());
  const fetchNotes = async () =>
    (await fetchItems(queryClient, repository)).map(({ note }) => note);
  return { user, item, reference, repository, fetchNotes };
}

test('downloads no item of an unchanged list', async () => {
  const { repository, fetchNotes } = await createCachedList();
  const listItems = jest.spyOn(repository, 'listItems');
  const listChangedItems = jest.spyOn(repository, 'listItemsUpdatedSince');

  expect(await fetchNotes()).toEqual(['cached']);
  expect(listItems).not.toHaveBeenCalled();
  expect(await listChangedItems.mock.results[0].value).toEqual([]);
});

test('adds an item from another phone without downloading the whole list', async () => {
  const { user, repository, fetchNotes } = await createCachedList();
  const listItems = jest.spyOn(repository, 'listItems');

  await createTestItem(user, { note: 'added' }, [createTestJpeg()]);

  expect(await fetchNotes()).toEqual(['cached', 'added']);
  expect(listItems).not.toHaveBeenCalled();
});

test('finds an old offline edit that another phone has just uploaded', async () => {
  const { item, repository, fetchNotes } = await createCachedList();

  await repository.storeItem({ ...item, note: 'edited', updatedAt: OLD_UPDATE_TIME });

  expect(await fetchNotes()).toEqual(['edited']);
});

test('finds an edit from a phone whose clock is behind', async () => {
  const { reference, fetchNotes } = await createCachedList();
  const updatedAt = new Date(Date.now() - MAX_CLOCK_SKEW_MS).toISOString();

  await updateDoc(reference, { note: 'edited', updatedAt });

  expect(await fetchNotes()).toEqual(['edited']);
});

test('removes a deleted item when an addition leaves the count unchanged', async () => {
  const { user, item, repository, fetchNotes } = await createCachedList();

  await repository.deleteItem(item.id);
  await createTestItem(user, { note: 'added' }, [createTestJpeg()]);

  expect(await fetchNotes()).toEqual(['added']);
});
