import type { DeviceAdapters } from '@/device/adapters';
import { getUnconfirmedPaymentsPath } from '@/services/credit/creditService';

import { getUserPath } from './userPath';

type UserStorage = Pick<DeviceAdapters, 'keyValueStore' | 'documentFiles'>;

async function listUserKeys({ keyValueStore }: UserStorage, userId: string): Promise<string[]> {
  const keys = await keyValueStore.getAllKeys();
  return keys.filter((key) => key.startsWith(`${getUserPath(userId)}/`));
}

/** Removes the records first, so that an interruption leaves none that names a missing file. */
async function removeKeysAndFiles(
  { keyValueStore, documentFiles }: UserStorage,
  userId: string,
  keys: string[],
): Promise<void> {
  await Promise.all(keys.map((key) => keyValueStore.removeItem(key)));
  await documentFiles.deleteDirectory(getUserPath(userId));
}

/**
 * Removes the user's queue, drafts and pending pages. An unconfirmed payment stays, because its
 * idempotency key is what prevents a second charge.
 */
export async function discardUnsentData(device: UserStorage, userId: string): Promise<void> {
  const keys = await listUserKeys(device, userId);
  const paymentPath = getUnconfirmedPaymentsPath(userId);
  await removeKeysAndFiles(
    device,
    userId,
    keys.filter((key) => !key.startsWith(paymentPath)),
  );
}

/** Removes every record and document file of the user. */
export async function eraseUserData(device: UserStorage, userId: string): Promise<void> {
  await removeKeysAndFiles(device, userId, await listUserKeys(device, userId));
}
