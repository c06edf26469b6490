import type { QueryClient } from '@tanstack/react-query';

import type { StoredItem } from '@/domain/items/item';
import { createPersistedKey } from '@/services/storage/queryPersistence';

export const ITEMS_QUERY_KEY = createPersistedKey('items');

/** Adds an uploaded item to the cached list, so that it stays visible when it leaves the queue. */
export async function cacheStoredItem(queryClient: QueryClient, item: StoredItem): Promise<void> {
  const filters = { queryKey: ITEMS_QUERY_KEY };
  // A fetch that started before the upload ended would replace the list with one that lacks `item`.
  const wasFetching = queryClient.isFetching(filters) > 0;
  await queryClient.cancelQueries(filters);
  // The list's age is unchanged. A list that was never fetched gets the time 0, so it is stale.
  const updatedAt = queryClient.getQueryState(ITEMS_QUERY_KEY)?.dataUpdatedAt ?? 0;
  queryClient.setQueryData<StoredItem[]>(
    ITEMS_QUERY_KEY,
    (items = []) => [...items.filter(({ id }) => id !== item.id), item],
    { updatedAt },
  );
  if (wasFetching || updatedAt === 0) void queryClient.invalidateQueries(filters);
}
