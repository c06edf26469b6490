import * as ExpoSecureStore from 'expo-secure-store';

import { createTaskQueue } from '@/utils/taskQueue';

/** The keychain or keystore, for keys of any spelling and values of any length. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** 500 code points are at most 2,000 bytes. Some iOS releases refuse values above 2,048. */
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;

const OPTIONS = { keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** expo-secure-store accepts only /^[\w.-]+$/, and Firebase's keys hold colons and brackets. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

/** The entry under the key itself lists the keys of the value's chunks. */
async function readChunkKeys(key: string): Promise<string[] | null> {
  const json = await ExpoSecureStore.getItemAsync(encodeKey(key), OPTIONS);
  return json === null ? null : (JSON.parse(json) as string[]);
}

/** An entry that the keystore cannot decrypt must stay replaceable, or no sign-in could be stored. */
async function readObsoleteChunkKeys(key: string): Promise<string[]> {
  return (await readChunkKeys(key).catch(() => null)) ?? [];
}

async function deleteEntries(entryKeys: string[]): Promise<void> {
  for (const entryKey of entryKeys) await ExpoSecureStore.deleteItemAsync(entryKey, OPTIONS);
}

async function readValue(key: string): Promise<string | null> {
  const chunkKeys = await readChunkKeys(key);
  if (!chunkKeys) return null;
  const chunks = await Promise.all(
    chunkKeys.map((chunkKey) => ExpoSecureStore.getItemAsync(chunkKey, OPTIONS)),
  );
  return chunks.includes(null) ? null : chunks.join('');
}

/** Alternates between two sets of chunk keys, so an interrupted write keeps the previous value. */
async function writeValue(key: string, value: string): Promise<void> {
  const previousChunkKeys = await readObsoleteChunkKeys(key);
  const generation = previousChunkKeys[0]?.endsWith('.a') ? 'b' : 'a';
  const chunkKeys: string[] = [];
  for (const chunk of value.match(CHUNK_PATTERN) ?? []) {
    const chunkKey = `${encodeKey(key)}.${chunkKeys.length}.${generation}`;
    await ExpoSecureStore.setItemAsync(chunkKey, chunk, OPTIONS);
    chunkKeys.push(chunkKey);
  }
  await ExpoSecureStore.setItemAsync(encodeKey(key), JSON.stringify(chunkKeys), OPTIONS);
  await deleteEntries(previousChunkKeys);
}

async function removeValue(key: string): Promise<void> {
  await deleteEntries([encodeKey(key), ...(await readObsoleteChunkKeys(key))]);
}

const enqueueTask = createTaskQueue();

export const secureStore: SecureStore = {
  getItem: (key) => enqueueTask(() => readValue(key)),
  setItem: (key, value) => enqueueTask(() => writeValue(key, value)),
  removeItem: (key) => enqueueTask(() => removeValue(key)),
};
