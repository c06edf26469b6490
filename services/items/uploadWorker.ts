import type { DeviceAdapters } from '@/device/adapters';
import { MINUTE_MS, SECOND_MS } from '@/domain/clock';
import type { StoredItem } from '@/domain/items/item';
import { AppError, reportError } from '@/services/appError';

import { sendEntry, type SenderServices } from './entrySender';
import { hasFailed, type QueueEntry } from './queueEntry';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

interface UploadWorkerOptions extends SenderServices {
  device: Pick<DeviceAdapters, 'network' | 'appState'>;
  /** Runs before the entry leaves the queue. `storedItem` is null for a deleted item. */
  onEntrySent(itemId: string, storedItem: StoredItem | null): Promise<void>;
}

/**
 * Sends the queue one entry at a time, oldest first. An entry that is backing off does not delay
 * the others. Returns a function that stops the worker.
 */
export function startUploadWorker(options: UploadWorkerOptions): () => void {
  const { uploadQueue, onEntrySent } = options;
  const { network, appState } = options.device;
  const backoffTimersByItemId = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;
  let isProcessing = false;
  /** Whether the phone was offline or the app in the background during the current attempt. */
  let wasInterrupted = false;

  function isSuspended(): boolean {
    return !network.isOnline() || appState.getStatus() === 'background';
  }

  function isCancelled({ itemId, sequenceNumber }: QueueEntry): boolean {
    return isStopped || uploadQueue.findEntry(itemId)?.sequenceNumber !== sequenceNumber;
  }

  function startBackoff(itemId: string, delayMs: number): void {
    const entry = uploadQueue.findEntry(itemId);
    if (isStopped || !entry || hasFailed(entry)) return;
    const timer = setTimeout(() => {
      backoffTimersByItemId.delete(itemId);
      void processUploadQueue();
    }, delayMs);
    backoffTimersByItemId.set(itemId, timer);
  }

  function clearBackoffs(): void {
    for (const timer of backoffTimersByItemId.values()) clearTimeout(timer);
    backoffTimersByItemId.clear();
  }

  async function handleFailure(entry: QueueEntry, error: unknown): Promise<void> {
    const errorCode = error instanceof AppError ? error.code : 'internal';
    // Neither a revoked session nor an interruption uses a retry.
    if (errorCode === 'unauthenticated') return startBackoff(entry.itemId, MAX_RETRY_DELAY_MS);
    if (!wasInterrupted) await uploadQueue.recordFailure(entry, errorCode).catch(reportError);
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** entry.failureCount;
    startBackoff(entry.itemId, Math.min(delayMs, MAX_RETRY_DELAY_MS));
  }

  async function processEntry(entry: QueueEntry): Promise<void> {
    function throwIfCancelled(): void {
      if (isCancelled(entry))
        throw new Error(`The attempt for itemId (${entry.itemId}) was cancelled`);
    }

    wasInterrupted = isSuspended();
    try {
      const storedItem = await sendEntry(options, entry, throwIfCancelled);
      throwIfCancelled();
      await onEntrySent(entry.itemId, storedItem);
      await uploadQueue.removeEntry(entry);
    } catch (error) {
      if (!isCancelled(entry)) await handleFailure(entry, error);
    }
  }

  function findNextEntry(): QueueEntry | undefined {
    if (isStopped || !network.isOnline()) return undefined;
    return uploadQueue
      .getState()
      .filter((entry) => !hasFailed(entry) && !backoffTimersByItemId.has(entry.itemId))
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber)[0];
  }

  async function processUploadQueue(): Promise<void> {
    if (isProcessing) return;
    isProcessing = true;
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) await processEntry(entry);
    isProcessing = false;
  }

  function handleDeviceChange(): void {
    if (isSuspended()) wasInterrupted = true;
    else clearBackoffs();
    void processUploadQueue();
  }

  const unsubscribers = [
    uploadQueue.subscribe(processUploadQueue),
    network.subscribe(handleDeviceChange),
    appState.subscribe(handleDeviceChange),
  ];
  void processUploadQueue();

  return () => {
    isStopped = true;
    clearBackoffs();
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
