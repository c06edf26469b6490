import AsyncStorage from '@react-native-async-storage/async-storage';

/** Unencrypted. Android holds 6 MB in total and cannot read a value above 2 MB. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export const keyValueStore: KeyValueStore = AsyncStorage;
