import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { hashKey } from '@tanstack/react-query';

import type { KeyValueStore } from '@/device/keyValueStore';
import { z } from '@/domain/zod';
import { reportError } from '@/services/appError';
import { createTaskQueue } from '@/utils/taskQueue';

import { createRecordStorage, type RecordStorage } from './recordStorage';
import { getUserPath } from './userPath';

const PERSISTED_KEY_PREFIX = 'persisted';

// Android's AsyncStorage holds 6 MB, and 2 MB a value. Half is left for the upload queue.
export const MAX_QUERY_BYTES = 1_500_000;
export const MAX_CACHE_BYTES = 3_000_000;

const storedQuerySchema = z.object({
  queryKey: z.readonly(z.array(z.unknown())),
  data: z.unknown(),
  updatedAtMs: z.number(),
});
type StoredQuery = z.infer<typeof storedQuerySchema>;

/** Returns the key of a query whose data stays available offline and after a restart. */
export function createPersistedKey(...parts: unknown[]): QueryKey {
  return [PERSISTED_KEY_PREFIX, ...parts];
}

export function createQueryStorage(
  store: KeyValueStore,
  userId: string,
): RecordStorage<StoredQuery> {
  return createRecordStorage(store, getUserPath(userId, 'queries'), storedQuerySchema);
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps only the first page of a paginated query. */
function toStoredQuery({ queryKey, state: { data, dataUpdatedAt } }: Query): StoredQuery {
  return {
    queryKey,
    data: isInfiniteData(data)
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : data,
    updatedAtMs: dataUpdatedAt,
  };
}

function countBytes(storedQuery: StoredQuery): number {
  return new TextEncoder().encode(JSON.stringify(storedQuery)).length;
}

/**
 * Loads the stored queries into `queryClient` and stores its later changes. Resolves to a function
 * that stops the persistence and awaits the outstanding writes.
 */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: RecordStorage<StoredQuery>,
): Promise<() => Promise<void>> {
  const enqueueTask = createTaskQueue();
  /** Ordered from the least to the most recently written query. */
  const byteCountsByHash = new Map<string, number>();

  async function removeQuery(queryHash: string): Promise<void> {
    byteCountsByHash.delete(queryHash);
    await storage.removeRecord(queryHash);
  }

  async function evictOldestQueries(): Promise<void> {
    let totalBytes = [...byteCountsByHash.values()].reduce((sum, byteCount) => sum + byteCount, 0);
    for (const [queryHash, byteCount] of byteCountsByHash) {
      if (totalBytes <= MAX_CACHE_BYTES) return;
      await removeQuery(queryHash);
      totalBytes -= byteCount;
    }
  }

  async function storeQuery(query: Query): Promise<void> {
    const storedQuery = toStoredQuery(query);
    const byteCount = countBytes(storedQuery);
    if (byteCount > MAX_QUERY_BYTES) return removeQuery(query.queryHash);
    byteCountsByHash.delete(query.queryHash);
    byteCountsByHash.set(query.queryHash, byteCount);
    await evictOldestQueries();
    await storage.writeRecord(query.queryHash, storedQuery);
  }

  const storedQueries = await storage.readAllRecords();
  for (const storedQuery of storedQueries.sort(
    (first, second) => first.updatedAtMs - second.updatedAtMs,
  )) {
    queryClient.setQueryData(storedQuery.queryKey, storedQuery.data, {
      updatedAt: storedQuery.updatedAtMs,
    });
    byteCountsByHash.set(hashKey(storedQuery.queryKey), countBytes(storedQuery));
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (query.queryKey[0] !== PERSISTED_KEY_PREFIX) return;
    const isReset =
      event.type === 'updated' &&
      event.action.type === 'setState' &&
      query.state.data === undefined;
    if (event.type === 'removed' || isReset) {
      enqueueTask(() => removeQuery(query.queryHash)).catch(reportError);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      enqueueTask(() => storeQuery(query)).catch(reportError);
    }
  });

  return () => {
    unsubscribe();
    return enqueueTask(async () => undefined);
  };
}
