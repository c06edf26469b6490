import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { hashKey } from '@tanstack/react-query';

import type { DeviceAdapters } from '@/device/adapters';
import { z } from '@/domain/zod';
import { reportError } from '@/services/appError';
import { createTaskQueue } from '@/utils/taskQueue';

import { createFileKeyValueStore } from './fileKeyValueStore';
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

interface QueryStorage {
  records: RecordStorage<StoredQuery>;
  /** For queries above `MAX_QUERY_BYTES`. The system may purge these files when the disk is full. */
  fileRecords: RecordStorage<StoredQuery>;
}

export function createQueryStorage(
  { keyValueStore, cacheFiles }: Pick<DeviceAdapters, 'keyValueStore' | 'cacheFiles'>,
  userId: string,
): QueryStorage {
  const path = getUserPath(userId, 'queries');
  const fileStore = createFileKeyValueStore(cacheFiles, path);
  return {
    records: createRecordStorage(keyValueStore, path, storedQuerySchema),
    fileRecords: createRecordStorage(fileStore, path, storedQuerySchema),
  };
}

function toFileRecordId(queryHash: string): string {
  return queryHash.replace(/\W/g, '_');
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function selectFirstPage<Page>(data: InfiniteData<Page>): InfiniteData<Page> {
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function toStoredQuery({ queryKey, state: { data, dataUpdatedAt } }: Query): StoredQuery {
  return {
    queryKey,
    data: isInfiniteData(data) ? selectFirstPage(data) : data,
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
  { records, fileRecords }: QueryStorage,
): Promise<() => Promise<void>> {
  const enqueueTask = createTaskQueue();
  /** Ordered from the least to the most recently written query. */
  const byteCountsByHash = new Map<string, number>();

  async function removeRecord(queryHash: string): Promise<void> {
    byteCountsByHash.delete(queryHash);
    await records.removeRecord(queryHash);
  }

  async function removeQuery(queryHash: string): Promise<void> {
    await removeRecord(queryHash);
    await fileRecords.removeRecord(toFileRecordId(queryHash));
  }

  async function evictOldestQueries(): Promise<void> {
    let totalBytes = [...byteCountsByHash.values()].reduce((sum, byteCount) => sum + byteCount, 0);
    for (const [queryHash, byteCount] of byteCountsByHash) {
      if (totalBytes <= MAX_CACHE_BYTES) return;
      await removeRecord(queryHash);
      totalBytes -= byteCount;
    }
  }

  async function storeQuery(query: Query): Promise<void> {
    const storedQuery = toStoredQuery(query);
    const byteCount = countBytes(storedQuery);
    const fileRecordId = toFileRecordId(query.queryHash);
    if (byteCount > MAX_QUERY_BYTES) {
      await fileRecords.writeRecord(fileRecordId, storedQuery);
      return removeRecord(query.queryHash);
    }
    byteCountsByHash.delete(query.queryHash);
    byteCountsByHash.set(query.queryHash, byteCount);
    await evictOldestQueries();
    await records.writeRecord(query.queryHash, storedQuery);
    await fileRecords.removeRecord(fileRecordId);
  }

  function restoreQuery({ queryKey, data, updatedAtMs }: StoredQuery): void {
    queryClient.setQueryData(queryKey, data, { updatedAt: updatedAtMs });
  }

  const storedQueries = await records.readAllRecords();
  for (const storedQuery of storedQueries.sort(
    (first, second) => first.updatedAtMs - second.updatedAtMs,
  )) {
    restoreQuery(storedQuery);
    byteCountsByHash.set(hashKey(storedQuery.queryKey), countBytes(storedQuery));
  }
  for (const storedQuery of await fileRecords.readAllRecords()) restoreQuery(storedQuery);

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
