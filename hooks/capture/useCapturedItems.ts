import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useUserServices } from '@/contexts/UserServicesContext';
import { MINUTE_MS } from '@/domain/clock';
import type { CapturedItem, StoredItem } from '@/domain/items/item';
import { fetchItems, ITEMS_QUERY_KEY } from '@/services/items/itemsCache';
import { mergeQueuedItems } from '@/services/items/queueEntry';

interface CapturedItems {
  /** The stored and the queued items. Undefined until either source has any to show. */
  items: CapturedItem[] | undefined;
  /** False until this phone has fetched the list, so `items` may lack the older items. */
  isComplete: boolean;
  query: UseQueryResult<StoredItem[]>;
}

export function useCapturedItems(): CapturedItems {
  const { itemRepository, queryClient, uploadQueue } = useUserServices();
  // Only another phone changes the list without updating the cache, so it is refetched rarely.
  const query = useQuery({
    queryKey: ITEMS_QUERY_KEY,
    queryFn: () => fetchItems(queryClient, itemRepository),
    staleTime: 15 * MINUTE_MS,
  });
  const entries = useSyncExternalStore(uploadQueue.subscribe, uploadQueue.getState);
  const items = useMemo(() => mergeQueuedItems(query.data ?? [], entries), [query.data, entries]);
  const isComplete = query.dataUpdatedAt > 0;
  return { items: isComplete || items.length > 0 ? items : undefined, isComplete, query };
}
