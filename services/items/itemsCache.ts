import type { QueryClient } from '@tanstack/react-query';

import type { StoredItem } from '@/domain/items/item';
import { createPersistedKey } from '@/services/storage/queryPersistence';

export const ITEMS_QUERY_KEY = createPersistedKey('items');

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
