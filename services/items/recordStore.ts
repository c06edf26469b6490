import type { RecordStorage } from '@/services/storage/recordStorage';
import { createStore, type ReadonlyStore } from '@/utils/store';
import { createTaskQueue } from '@/utils/taskQueue';

import { throwStorageError } from './storageError';

/** Observable records whose state changes only after the write to the device. */
export interface RecordStore<Data> extends ReadonlyStore<readonly Data[]> {
  /** Updates run one at a time, each on the latest record. Returning undefined removes it. */
  updateRecord(
    id: string,
    getNextRecord: (record: Data | undefined) => Data | undefined,
  ): Promise<void>;
  /** Awaits the outstanding updates. Later ones reject. */
  close(): Promise<void>;
}

export async function loadRecordStore<Data>(
  storage: RecordStorage<Data>,
  getId: (record: Data) => string,
): Promise<RecordStore<Data>> {
  const store = createStore<readonly Data[]>(await storage.readAllRecords());
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async updateRecord(id, getNextRecord) {
      if (isClosed) throw new Error(`id (${id}) cannot be updated after close()`);
      await enqueueTask(async () => {
        const record = store.getState().find((candidate) => getId(candidate) === id);
        const nextRecord = getNextRecord(record);
        if (nextRecord === record) return;
        const write = nextRecord ? storage.writeRecord(id, nextRecord) : storage.removeRecord(id);
        await write.catch(throwStorageError);
        const otherRecords = store.getState().filter((candidate) => candidate !== record);
        store.setState(nextRecord ? [...otherRecords, nextRecord] : otherRecords);
      });
    },

    close() {
      isClosed = true;
      return enqueueTask(async () => undefined);
    },
  };
}
