import { QueryClient } from '@tanstack/react-query';

import type { DeviceAdapters } from '@/device/adapters';
import { SECOND_MS } from '@/domain/clock';

import { type ApiClient, createApiClient } from './apiClient';
import type { AppDependencies } from './dependencies';
import { createItemRepository, type ItemRepository } from './items/itemRepository';
import { cacheStoredItem } from './items/itemsCache';
import type { MediaStore } from './items/mediaStore';
import { createPageFiles, type PageFiles } from './items/pageFiles';
import { loadUploadQueue, type UploadQueue } from './items/uploadQueue';
import { startUploadWorker } from './items/uploadWorker';
import { getIdToken } from './session/authService';
import { createQueryStorage, startQueryPersistence } from './storage/queryPersistence';
import { getUserPath } from './storage/userPath';

export interface SessionUser {
  id: string;
  email: string;
}

/** The services of one signed-in user. Two users share none of them. */
export interface UserServices {
  user: SessionUser;
  apiClient: ApiClient;
  queryClient: QueryClient;
  itemRepository: ItemRepository;
  mediaStore: MediaStore;
  pageFiles: PageFiles;
  uploadQueue: UploadQueue;
  /** Stops the uploads and the cache writes. */
  stop(): Promise<void>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failed query shows its cached data or Retry at once, and refetches on reconnect.
      queries: { retry: false, staleTime: 30 * SECOND_MS, gcTime: Infinity },
      // By default an offline mutation pauses and runs on reconnect, which a payment must never do.
      mutations: { retry: false, networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Reads only from the device, so it resolves without a network. */
export async function startUserServices(
  dependencies: AppDependencies,
  user: SessionUser,
  onUnauthenticated?: () => void,
): Promise<UserServices> {
  const { apiUrl, fetch, auth, firestore, device } = dependencies;
  const apiClient = createApiClient({
    apiUrl,
    fetch,
    getIdToken: (forceRefresh) => getIdToken(auth, user.id, forceRefresh),
    onUnauthenticated,
  });
  const queryClient = createQueryClient();
  const itemRepository = createItemRepository(firestore, user.id);
  const mediaStore = dependencies.createMediaStore({ apiClient, device, userId: user.id });
  const pageFiles = createPageFiles(device, user.id);

  const [uploadQueue, stopQueryPersistence] = await Promise.all([
    loadUploadQueue(dependencies, user.id),
    startQueryPersistence(queryClient, createQueryStorage(device.keyValueStore, user.id)),
  ]);
  const stopUploadWorker = startUploadWorker({
    device,
    uploadQueue,
    mediaStore,
    itemRepository,
    pageFiles,
    onItemStored: (item) => cacheStoredItem(queryClient, item),
  });

  return {
    user,
    apiClient,
    queryClient,
    itemRepository,
    mediaStore,
    pageFiles,
    uploadQueue,
    async stop() {
      stopUploadWorker();
      await stopQueryPersistence();
    },
  };
}

/** Removes what can be downloaded again. The upload queue and its pages stay. */
export async function clearUserCaches(device: DeviceAdapters, userId: string): Promise<void> {
  await createQueryStorage(device.keyValueStore, userId).removeAllRecords();
  await device.cacheFiles.deleteDirectory(getUserPath(userId));
}
