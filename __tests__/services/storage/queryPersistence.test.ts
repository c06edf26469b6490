import { setImmediate } from 'node:timers/promises';

import { QueryClient } from '@tanstack/react-query';

import { createFakeFileStore } from '@/dev/fakes/fakeFileStore';
import { createFakeKeyValueStore } from '@/dev/fakes/fakeKeyValueStore';
import {
  createPersistedKey,
  createQueryStorage,
  MAX_CACHE_BYTES,
  MAX_QUERY_BYTES,
  startQueryPersistence,
} from '@/services/storage/queryPersistence';

const queryKey = createPersistedKey('card');
const OVERSIZED_DATA = 'ñ'.repeat(MAX_QUERY_BYTES / 2);

/** Runs `changeCache` as user-1, and returns the client that `restoredUserId` gets after a restart. */
async function restoreQueryClient(changeCache, restoredUserId = 'user-1') {
  const device = {
    keyValueStore: createFakeKeyValueStore(),
    cacheFiles: createFakeFileStore('cache'),
  };
  const queryClient = new QueryClient();
  const stopPersistence = await startQueryPersistence(
    queryClient,
    createQueryStorage(device, 'user-1'),
  );
  await changeCache(queryClient, device);
  await stopPersistence();
  const restoredClient = new QueryClient();
  await startQueryPersistence(restoredClient, createQueryStorage(device, restoredUserId));
  return restoredClient;
}

test('restores data with its update time', async () => {
  const restoredClient = await restoreQueryClient((client) =>
    client.setQueryData(queryKey, 5, { updatedAt: 1000 }),
  );

  expect(restoredClient.getQueryState(queryKey)).toMatchObject({ data: 5, dataUpdatedAt: 1000 });
});

test("does not restore another user's data", async () => {
  const restoredClient = await restoreQueryClient(
    (client) => client.setQueryData(queryKey, 5),
    'user-2',
  );

  expect(restoredClient.getQueryData(queryKey)).toBeUndefined();
});

test('does not store a query with a plain key', async () => {
  const restoredClient = await restoreQueryClient((client) => client.setQueryData(['slots'], 5));

  expect(restoredClient.getQueryData(['slots'])).toBeUndefined();
});

test('keeps data after a failed refetch', async () => {
  const restoredClient = await restoreQueryClient(async (client) => {
    client.setQueryData(queryKey, 5);
    await client.prefetchQuery({
      queryKey,
      queryFn: () => Promise.reject(new Error('ECONNRESET')),
    });
  });

  expect(restoredClient.getQueryData(queryKey)).toBe(5);
});

test('removes the record of a removed query', async () => {
  const restoredClient = await restoreQueryClient((client) => {
    client.setQueryData(queryKey, 5);
    client.removeQueries({ queryKey });
  });

  expect(restoredClient.getQueryData(queryKey)).toBeUndefined();
});

test('stores only the first page of a paginated query', async () => {
  const restoredClient = await restoreQueryClient((client) =>
    client.setQueryData(queryKey, { pages: [1, 2], pageParams: [null, 'b'] }),
  );

  expect(restoredClient.getQueryData(queryKey)).toEqual({ pages: [1], pageParams: [null] });
});

test('restores a query whose UTF-8 size exceeds MAX_QUERY_BYTES without the key-value store', async () => {
  const restoredClient = await restoreQueryClient((client, device) => {
    device.keyValueStore.setItem = () => Promise.reject(new Error('The value is too large'));
    client.setQueryData(queryKey, OVERSIZED_DATA);
  });

  expect(restoredClient.getQueryData(queryKey)).toBe(OVERSIZED_DATA);
});

test('restores the latest data of a query that is no longer oversized', async () => {
  const restoredClient = await restoreQueryClient(async (client) => {
    client.setQueryData(queryKey, OVERSIZED_DATA);
    await setImmediate();
    client.setQueryData(queryKey, 5);
  });

  expect(restoredClient.getQueryData(queryKey)).toBe(5);
});

test('removes the file of a removed oversized query', async () => {
  const restoredClient = await restoreQueryClient((client) => {
    client.setQueryData(queryKey, OVERSIZED_DATA);
    client.removeQueries({ queryKey });
  });

  expect(restoredClient.getQueryData(queryKey)).toBeUndefined();
});

test('ignores the temporary file of an interrupted write', async () => {
  const restoredClient = await restoreQueryClient((_client, { cacheFiles }) =>
    cacheFiles.writeBytes('users/user-1/queries/items.json.1.tmp', Buffer.from('{"schema')),
  );

  expect(restoredClient.getQueriesData({})).toEqual([]);
});

test('evicts the oldest query when the total exceeds MAX_CACHE_BYTES', async () => {
  const restoredClient = await restoreQueryClient((client) => {
    for (const name of 'abc')
      client.setQueryData(createPersistedKey(name), name.repeat(MAX_CACHE_BYTES / 3));
  });

  expect(restoredClient.getQueriesData({}).map(([key]) => key[1])).toEqual(['b', 'c']);
});
