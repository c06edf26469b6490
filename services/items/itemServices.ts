import type { QueryClient } from '@tanstack/react-query';

import type { FileStore } from '@/device/fileStore';
import type { PageReference } from '@/domain/items/page';
import type { ApiClient } from '@/services/apiClient';
import { reportError } from '@/services/appError';
import type { AppDependencies } from '@/services/dependencies';

import { type DraftStore, loadDraftStore, NEW_ITEM_DRAFT_ID } from './draftStore';
import { createExportFiles, type ExportFiles } from './export/exportFiles';
import type { ItemRepository } from './itemRepository';
import { cacheItem, ITEMS_QUERY_KEY, updateCachedItems } from './itemsCache';
import type { MediaStore } from './mediaStore';
import {
  deleteOrphanPageFiles,
  type PageFileCollector,
  startPageFileCollector,
} from './pageFileCollector';
import { createPageFiles, type PageFiles } from './pageFiles';
import { loadUploadQueue, type UploadQueue } from './uploadQueue';
import { startUploadWorker } from './uploadWorker';

export interface ItemServices extends PageFileCollector {
  draftStore: DraftStore;
  exportFiles: ExportFiles;
  itemRepository: ItemRepository;
  mediaStore: MediaStore;
  pageFiles: PageFiles;
  uploadQueue: UploadQueue;
  readPageBytes(page: PageReference): Promise<Uint8Array>;
  /** Deletes every item, page, draft and export. Call it again after an interruption. */
  deleteCapturedData(): Promise<void>;
  /** Does not wait for the network. Once it resolves, nothing more is written to the device. */
  stop(): Promise<void>;
}

interface ItemServicesOptions {
  userId: string;
  apiClient: ApiClient;
  queryClient: QueryClient;
  itemRepository: ItemRepository;
}

/** Keeps a transfer that ends after sign-out from leaving a file on the phone. */
function ignoreWritesAfterAbort(files: FileStore, signal: AbortSignal): FileStore {
  return {
    ...files,
    async writeBytes(path, bytes) {
      if (!signal.aborted) await files.writeBytes(path, bytes);
    },
    async appendBytes(path, bytes) {
      if (!signal.aborted) await files.appendBytes(path, bytes);
    },
  };
}

export async function startItemServices(
  {
    device,
    clock,
    createMediaStore,
  }: Pick<AppDependencies, 'device' | 'clock' | 'createMediaStore'>,
  { userId, apiClient, queryClient, itemRepository }: ItemServicesOptions,
): Promise<ItemServices> {
  const stopController = new AbortController();
  const cacheFiles = ignoreWritesAfterAbort(device.cacheFiles, stopController.signal);
  const mediaStore = createMediaStore({ apiClient, device: { ...device, cacheFiles }, userId });
  const exportFiles = createExportFiles({ ...device, cacheFiles }, userId);
  const pageFiles = createPageFiles(device, userId);
  const [uploadQueue, draftStore] = await Promise.all([
    loadUploadQueue(device.keyValueStore, clock, userId),
    loadDraftStore(device.keyValueStore, userId),
    deleteOrphanPageFiles(pageFiles, device.keyValueStore, userId).catch(reportError),
    exportFiles.deleteAllFiles().catch(reportError),
  ]);

  // Process death can fall between queueing an item and removing its draft.
  const draft = draftStore.findDraft(NEW_ITEM_DRAFT_ID);
  if (draft && uploadQueue.findEntry(draft.itemId))
    await draftStore.removeDraft(draft.id).catch(reportError);
  // It can also fall between an upload and the write of the cached list.
  void queryClient.invalidateQueries({ queryKey: ITEMS_QUERY_KEY });

  const senderServices = { uploadQueue, mediaStore, itemRepository, pageFiles };
  const { retainPages } = startPageFileCollector(pageFiles, uploadQueue, draftStore);
  const stopUploadWorker = startUploadWorker({
    ...senderServices,
    device,
    onEntrySent: (itemId, storedItem) => cacheItem(queryClient, itemId, storedItem),
  });

  return {
    ...senderServices,
    draftStore,
    exportFiles,
    retainPages,
    readPageBytes: ({ location, id }) =>
      location === 'device' ? pageFiles.readBytes(id) : mediaStore.readBytes(id),

    async deleteCapturedData() {
      // A queued deletion also removes what an upload in flight has yet to write.
      for (const { itemId } of uploadQueue.getState()) await uploadQueue.deleteItem(itemId);
      for (const { id } of draftStore.getState()) await draftStore.removeDraft(id);
      await Promise.all([mediaStore.deleteLocalFiles(), exportFiles.deleteAllFiles()]);
      try {
        await itemRepository.deleteAllItems();
        await updateCachedItems(queryClient, () => []);
      } finally {
        void queryClient.invalidateQueries({ queryKey: ITEMS_QUERY_KEY });
      }
    },

    async stop() {
      stopUploadWorker();
      stopController.abort();
      await Promise.all([uploadQueue.close(), draftStore.close()]);
    },
  };
}
