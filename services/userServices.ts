import { QueryClient } from '@tanstack/react-query';

import type { DeviceAdapters } from '@/device/adapters';
import { SECOND_MS } from '@/domain/clock';

import { type ApiClient, createApiClient } from './apiClient';
import type { AppDependencies } from './dependencies';
import { createItemRepository } from './items/itemRepository';
import { type ItemServices, startItemServices } from './items/itemServices';
import { getIdToken } from './session/authService';
import { createQueryStorage, startQueryPersistence } from './storage/queryPersistence';
import { getUserPath } from './storage/userPath';

export interface SessionUser {
  id: string;
  email: string;
}

/** The services of one signed-in user. Two users share none of them. */
export interface UserServices extends ItemServices {
  user: SessionUser;
  apiClient: ApiClient;
  queryClient: QueryClient;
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
  const { apiUrl, fetch, auth, firestore, device, clock } = dependencies;
  const apiClient = createApiClient({
    apiUrl,
    fetch,
    getIdToken: (forceRefresh) => getIdToken(auth, user.id, forceRefresh),
    onUnauthenticated,
  });
  const queryClient = createQueryClient();
  const stopQueryPersistence = await startQueryPersistence(
    queryClient,
    createQueryStorage(device, user.id),
  );
  const itemServices = await startItemServices(dependencies, {
    userId: user.id,
    apiClient,
    queryClient,
    itemRepository: createItemRepository(firestore, apiClient, user.id, clock),
  });

  return {
    ...itemServices,
    user,
    apiClient,
    queryClient,
    async stop() {
      await itemServices.stop();
      await stopQueryPersistence();
    },
  };
}

/** Removes what can be downloaded again. The upload queue, the drafts and their pages stay. */
export async function clearUserCaches(device: DeviceAdapters, userId: string): Promise<void> {
  await createQueryStorage(device, userId).records.removeAllRecords();
  await device.cacheFiles.deleteDirectory(getUserPath(userId));
}
