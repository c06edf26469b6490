import type { QueryClient } from '@tanstack/react-query';

import { DAY_MS } from '@/domain/clock';
import type { StoredItem } from '@/domain/items/item';
import { createPersistedKey } from '@/services/storage/queryPersistence';

import type { ItemRepository } from './itemRepository';

export const ITEMS_QUERY_KEY = createPersistedKey('items');

/** The tolerated difference between the clocks of a user's phones. */
export const MAX_CLOCK_SKEW_MS = 2 * DAY_MS;

/** Returns the server's items. With a cached list, it downloads only those that changed. */
export async function fetchItems(
  queryClient: QueryClient,
  itemRepository: ItemRepository,
): Promise<StoredItem[]> {
  const state = queryClient.getQueryState<StoredItem[]>(ITEMS_QUERY_KEY);
  if (!state?.data || state.dataUpdatedAt === 0) return itemRepository.listItems();
  const [changedItems, itemCount] = await Promise.all([
    itemRepository.listItemsUpdatedSince(state.dataUpdatedAt - MAX_CLOCK_SKEW_MS),
    itemRepository.countItems(),
  ]);
  const itemsById = new Map([...state.data, ...changedItems].map((item) => [item.id, item]));
  // The counts differ after a deletion on another phone, which only the whole list shows.
  return itemsById.size === itemCount ? [...itemsById.values()] : itemRepository.listItems();
}

/** Applies a change that the server confirmed to the cached list. */
export async function updateCachedItems(
  queryClient: QueryClient,
  getNextItems: (items: StoredItem[]) => StoredItem[],
): Promise<void> {
  const filters = { queryKey: ITEMS_QUERY_KEY };
  // A fetch that started before the change would replace the list with an outdated one.
  const wasFetching = queryClient.isFetching(filters) > 0;
  await queryClient.cancelQueries(filters);
  const state = queryClient.getQueryState<StoredItem[]>(ITEMS_QUERY_KEY);
  // The list's age is unchanged. A list that was never fetched gets the time 0, so it is stale.
  const updatedAt = state?.dataUpdatedAt ?? 0;
  queryClient.setQueryData(ITEMS_QUERY_KEY, getNextItems(state?.data ?? []), { updatedAt });
  if (wasFetching || updatedAt === 0 || state?.isInvalidated) {
    void queryClient.invalidateQueries(filters);
  }
}

/** Replaces one cached item. A null `storedItem` removes it. */
export function cacheItem(
  queryClient: QueryClient,
  itemId: string,
  storedItem: StoredItem | null,
): Promise<void> {
  return updateCachedItems(queryClient, (items) => {
    const otherItems = items.filter(({ id }) => id !== itemId);
    return storedItem ? [...otherItems, storedItem] : otherItems;
  });
}
