import type { KeyValueStore } from '@/device/keyValueStore';

export interface FakeKeyValueStore extends KeyValueStore {
  valuesByKey: Map<string, string>;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const valuesByKey = new Map<string, string>();
  return {
    valuesByKey,
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
    getAllKeys: async () => [...valuesByKey.keys()],
  };
}
