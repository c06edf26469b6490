import { restoreTestSession } from '@/__tests__/support/testSession';
import { createTestUser } from '@/dev/seed/users';
import { createUnconfirmedPaymentStorage } from '@/services/credit/creditService';
import { getUserPath } from '@/services/storage/userPath';

// The fake device's views import React Native, which does not load in Node.
jest.mock('react-native', () => ({}));

/** Signs in a user who has a draft, a page file and an unconfirmed payment on the device. */
async function setUpSession() {
  const user = await createTestUser();
  const { device, session } = await restoreTestSession();
  await session.signIn(user);
  await device.keyValueStore.setItem(getUserPath(user.id, 'draft'), '{}');
  await device.documentFiles.writeBytes(getUserPath(user.id, 'page.jpg'), new Uint8Array(1));
  await createUnconfirmedPaymentStorage(device.keyValueStore, user.id).writeRecord('key-1', {});
  return { user, device, session };
}

async function listUserKeys(device, userId) {
  return (await device.keyValueStore.getAllKeys()).filter((key) => key.includes(userId));
}

test('keeps only the unconfirmed payment when uploads are discarded', async () => {
  const { user, device, session } = await setUpSession();

  await session.signOutAndDiscardUploads(user.id);

  expect(await listUserKeys(device, user.id)).toEqual([expect.stringContaining('key-1')]);
});

test('erases every record and file of a user whose session has ended already', async () => {
  const { user, device, session } = await setUpSession();
  await session.signOut();

  await session.signOutAndEraseUser(user.id);

  expect(await listUserKeys(device, user.id)).toEqual([]);
  expect(device.documentFiles.bytesByPath.size).toBe(0);
});

test("does not erase the records of a user whose id starts with the erased user's", async () => {
  const { user, device, session } = await setUpSession();
  const otherKey = getUserPath(`${user.id}2`, 'draft');
  await device.keyValueStore.setItem(otherKey, '{}');

  await session.signOutAndEraseUser(user.id);

  expect(await device.keyValueStore.getAllKeys()).toContain(otherKey);
});
