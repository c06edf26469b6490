import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { QueryClient } from '@tanstack/react-query';

import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createFakeFileStore } from '@/dev/fakes/fakeFileStore';
import { createFakeKeyValueStore } from '@/dev/fakes/fakeKeyValueStore';
import { buildItemFields } from '@/dev/seed/items';
import { AppError } from '@/services/appError';
import { ITEMS_QUERY_KEY } from '@/services/items/itemsCache';
import { startItemServices } from '@/services/items/itemServices';
import { mergeQueuedItems } from '@/services/items/queueEntry';
import { createQueryStorage, startQueryPersistence } from '@/services/storage/queryPersistence';
import { createStore } from '@/utils/store';

import { createFakeItemBackend } from './fakeItemBackend';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

/** Runs the item services on a fake device and backend. A page's bytes are a short text. */
export async function startUploadHarness({ isOnline = true } = {}) {
  const backend = createFakeItemBackend();
  const network = createStore(isOnline);
  const appStatus = createStore('active');
  const device = {
    keyValueStore: createFakeKeyValueStore(),
    documentFiles: createFakeFileStore('documents'),
    cacheFiles: createFakeFileStore('cache'),
    network: { isOnline: network.getState, subscribe: network.subscribe },
    appState: { getStatus: appStatus.getState, subscribe: appStatus.subscribe },
    generateUuid: randomUUID,
  };

  async function startServices() {
    const queryClient = new QueryClient();
    await startQueryPersistence(queryClient, createQueryStorage(device, 'user'));
    const services = await startItemServices(
      { device, clock: createFakeClock(), createMediaStore: () => backend.client },
      { userId: 'user', queryClient, itemRepository: backend.client },
    );
    Object.assign(harness, { queryClient, services });
  }

  /** An element of `pages` is the text of a new page, or a reference to an existing one. */
  async function createContent(pages, note = null) {
    const references = pages.map((page) =>
      typeof page === 'string'
        ? harness.services.pageFiles.createFile(Buffer.from(page), 'image/jpeg')
        : page,
    );
    return {
      ...buildItemFields({ note }),
      pageMimeType: 'image/jpeg',
      pages: await Promise.all(references),
    };
  }

  /** Makes `action` resolve only after the services have reacted to it. */
  function createStep(action) {
    return async (...actionArguments) => {
      await action(...actionArguments);
      await flushPromises();
    };
  }

  const harness = {
    backend,
    device,
    createContent,
    listItems: () =>
      mergeQueuedItems(
        harness.queryClient.getQueryData(ITEMS_QUERY_KEY) ?? [],
        harness.services.uploadQueue.getState(),
      ),
    getItem: (itemId) => harness.listItems().find(({ id }) => id === itemId),
    saveItem: createStep(async (itemId, pages, note) =>
      harness.services.uploadQueue.createItem(itemId, await createContent(pages, note)),
    ),
    editItem: createStep(async (item, pages, note) =>
      harness.services.uploadQueue.editItem(item, await createContent(pages, note)),
    ),
    deleteItem: createStep((itemId) => harness.services.uploadQueue.deleteItem(itemId)),
    retryItem: createStep((itemId) => harness.services.uploadQueue.retryItem(itemId)),
    setOnline: createStep(network.setState),
    setAppStatus: createStep(appStatus.setState),
    advanceTime: createStep(jest.advanceTimersByTime),
    completeRequest: createStep(() => {
      const request = backend.pendingRequests.shift();
      request?.resolve(request.execute());
    }),
    failRequest: createStep((code = 'network') =>
      backend.pendingRequests.shift()?.reject(new AppError(code, 'The request failed')),
    ),
    async loseResponse() {
      await Promise.allSettled([backend.pendingRequests[0]?.execute()]);
      await harness.failRequest();
    },
    async completeAllRequests() {
      await flushPromises();
      while (backend.pendingRequests.length > 0) await harness.completeRequest();
    },
    /** A request in flight reaches the server, and its response is never read. */
    restartServices: createStep(async () => {
      await harness.services.stop();
      await Promise.allSettled(backend.pendingRequests.splice(0).map(({ execute }) => execute()));
      await startServices();
    }),
  };
  await startServices();
  return harness;
}
