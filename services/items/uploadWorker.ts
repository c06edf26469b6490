import type { DeviceAdapters } from '@/device/adapters';
import { SECOND_MS } from '@/domain/clock';
import type { StoredItem } from '@/domain/items/item';
import { reportError } from '@/services/appError';

import type { ItemRepository } from './itemRepository';
import type { MediaStore } from './mediaStore';
import type { PageFiles } from './pageFiles';
import { hasFailed, type QueueEntry, type UploadQueue } from './uploadQueue';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;

interface UploadWorkerOptions {
  device: Pick<DeviceAdapters, 'network' | 'appState'>;
  uploadQueue: UploadQueue;
  mediaStore: MediaStore;
  itemRepository: ItemRepository;
  pageFiles: PageFiles;
  onItemStored(item: StoredItem): Promise<void>;
}

/** Uploads the queue one item at a time. Returns a function that stops the worker. */
export function startUploadWorker(options: UploadWorkerOptions): () => void {
  const { device, uploadQueue, mediaStore, itemRepository, pageFiles, onItemStored } = options;
  let isStopped = false;
  let isProcessing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function uploadEntry(entry: QueueEntry): Promise<void> {
    let { item } = entry;
    for (const fileName of entry.pageFileNames.slice(item.pageIds.length)) {
      const pageId = await mediaStore.put(
        item.id,
        await pageFiles.readBytes(fileName),
        'image/jpeg',
      );
      if (isStopped) return;
      item = { ...item, pageIds: [...item.pageIds, pageId] };
      await uploadQueue.writeEntry({ ...entry, item });
    }
    await itemRepository.storeItem(item);
    if (isStopped) return;
    await onItemStored(item);
    await uploadQueue.removeEntry(item.id);
    await pageFiles.deleteFiles(entry.pageFileNames);
  }

  async function recordFailure(itemId: string): Promise<void> {
    const entry = uploadQueue.getState().find(({ item }) => item.id === itemId);
    // An attempt that the phone's loss of connection interrupted uses no retry.
    if (!entry || isStopped || !device.network.isOnline()) return;
    await uploadQueue.writeEntry({ ...entry, failureCount: entry.failureCount + 1 });
    await new Promise((resolve) => {
      retryTimer = setTimeout(resolve, FIRST_RETRY_DELAY_MS * 2 ** entry.failureCount);
    });
  }

  function findNextEntry(): QueueEntry | undefined {
    if (isStopped || !device.network.isOnline()) return undefined;
    return uploadQueue.getState().find((entry) => !hasFailed(entry));
  }

  async function processUploadQueue(): Promise<void> {
    if (isProcessing) return;
    isProcessing = true;
    try {
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
        const itemId = entry.item.id;
        await uploadEntry(entry).catch(() => recordFailure(itemId));
      }
    } catch (error) {
      reportError(error);
    }
    isProcessing = false;
  }

  const unsubscribers = [uploadQueue, device.network, device.appState].map((source) =>
    source.subscribe(processUploadQueue),
  );
  void processUploadQueue();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
