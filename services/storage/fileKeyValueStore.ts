import { strFromU8, strToU8 } from 'fflate';

import type { FileStore } from '@/device/fileStore';
import type { KeyValueStore } from '@/device/keyValueStore';

const EXTENSION = '.json';

/** Holds values of any size. Each key is the path of a file directly in `directoryPath`. */
export function createFileKeyValueStore(files: FileStore, directoryPath: string): KeyValueStore {
  return {
    async getItem(key) {
      const path = key + EXTENSION;
      return (await files.hasFile(path)) ? strFromU8(await files.readBytes(path)) : null;
    },
    setItem: (key, value) => files.writeBytes(key + EXTENSION, strToU8(value)),
    removeItem: (key) => files.deleteFile(key + EXTENSION),
    async getAllKeys() {
      // An interrupted write leaves a temporary file, which has another extension.
      return (await files.listFileNames(directoryPath))
        .filter((fileName) => fileName.endsWith(EXTENSION))
        .map((fileName) => `${directoryPath}/${fileName.slice(0, -EXTENSION.length)}`);
    },
  };
}
