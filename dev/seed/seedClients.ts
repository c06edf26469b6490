import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';

import {
  BACK_OFFICE_KEY,
  EMULATOR_PORTS,
  getDevApiUrl,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '@/dev/emulatorSettings';
import { type ApiClient, createApiClient } from '@/services/apiClient';

/** Bypasses the security rules. It is the client SDK, so React Native tests can load it too. */
export const adminFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'seed'));
connectFirestoreEmulator(adminFirestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, {
  mockUserToken: 'owner',
});

export function createBearerClient(token: string, apiUrl = getDevApiUrl()): ApiClient {
  return createApiClient({ apiUrl, fetch, getIdToken: async () => token });
}

/** Calls the API as the tax office does. Paths are relative to /back-office. */
export const backOfficeClient = createBearerClient(
  BACK_OFFICE_KEY,
  `${getDevApiUrl()}/back-office`,
);

export function createUniqueId(prefix: string): string {
  return `${prefix}-${randomUUID().slice(-10)}`;
}
