import type { KeyValueStore } from '@/device/keyValueStore';
import type { z } from '@/domain/zod';

/** Raise it, and migrate in `readRecord`, when a stored record's shape changes. */
const SCHEMA_VERSION = 1;

/** Versioned JSON records of one type, each under its own key. */
export interface RecordStorage<Data> {
  readRecord(id: string): Promise<Data | null>;
  readAllRecords(): Promise<Data[]>;
  writeRecord(id: string, data: Data): Promise<void>;
  removeRecord(id: string): Promise<void>;
  removeAllRecords(): Promise<void>;
}

export function createRecordStorage<Data>(
  store: KeyValueStore,
  path: string,
  schema: z.ZodMiniType<Data>,
): RecordStorage<Data> {
  const keyPrefix = `${path}/`;

  async function listIds(): Promise<string[]> {
    const keys = await store.getAllKeys();
    return keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  /** A record of another version or shape is skipped and stays in storage. */
  async function readRecord(id: string): Promise<Data | null> {
    const json = await store.getItem(keyPrefix + id);
    if (json === null) return null;
    const { schemaVersion, data } = JSON.parse(json) as { schemaVersion: number; data: unknown };
    return schemaVersion === SCHEMA_VERSION ? (schema.safeParse(data).data ?? null) : null;
  }

  function removeRecord(id: string): Promise<void> {
    return store.removeItem(keyPrefix + id);
  }

  return {
    readRecord,
    removeRecord,
    writeRecord: (id, data) =>
      store.setItem(keyPrefix + id, JSON.stringify({ schemaVersion: SCHEMA_VERSION, data })),
    async readAllRecords() {
      const records = await Promise.all((await listIds()).map(readRecord));
      return records.filter((record) => record !== null);
    },
    async removeAllRecords() {
      await Promise.all((await listIds()).map(removeRecord));
    },
  };
}
