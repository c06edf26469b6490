import * as ExpoSecureStore from 'expo-secure-store';

import { secureStore } from '@/device/secureStore';

const mockEntries = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockEntries.get(key) ?? null),
  deleteItemAsync: async (key) => void mockEntries.delete(key),
  setItemAsync: jest.fn(async (key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`key (${key}) is invalid`);
    if (Buffer.byteLength(value) > 2048) throw new Error('value exceeds 2,048 bytes');
    // The native side stores UTF-8, which corrupts a split surrogate pair.
    mockEntries.set(key, Buffer.from(value).toString());
  }),
}));

const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';

beforeEach(() => mockEntries.clear());

test("stores a 12 kB value under Firebase's key", async () => {
  const value = `x${'🐦'.repeat(3000)}`;

  await secureStore.setItem(FIREBASE_KEY, value);

  expect(await secureStore.getItem(FIREBASE_KEY)).toBe(value);
});

test('keeps the previous value when a write is interrupted', async () => {
  await secureStore.setItem(FIREBASE_KEY, 'a'.repeat(1500));
  const { setItemAsync } = ExpoSecureStore;
  setItemAsync
    .mockImplementationOnce(setItemAsync.getMockImplementation())
    .mockRejectedValueOnce(new Error('interrupted'));

  await expect(secureStore.setItem(FIREBASE_KEY, 'b'.repeat(1500))).rejects.toThrow('interrupted');

  expect(await secureStore.getItem(FIREBASE_KEY)).toBe('a'.repeat(1500));
});

test('leaves no chunk after a value is shortened and removed', async () => {
  await secureStore.setItem(FIREBASE_KEY, 'a'.repeat(3000));
  await secureStore.setItem(FIREBASE_KEY, 'b');

  await secureStore.removeItem(FIREBASE_KEY);

  expect(mockEntries.size).toBe(0);
});

test('replaces an entry that the keystore cannot decrypt', async () => {
  ExpoSecureStore.getItemAsync.mockRejectedValueOnce(new Error('DecryptException'));

  await secureStore.setItem(FIREBASE_KEY, 'value');

  expect(await secureStore.getItem(FIREBASE_KEY)).toBe('value');
});
