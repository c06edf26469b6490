import { doc, setDoc } from 'firebase/firestore/lite';

import { API_KEY, IDENTITY_TOOLKIT_URL, PROJECT_ID } from '@/dev/emulatorSettings';
import type { Profile } from '@/domain/profile';
import { z } from '@/domain/zod';

import { adminFirestore, createBearerClient, createUniqueId } from './seedClients';

export const TEST_PASSWORD = 'wren-test-2027';

export interface TestUser {
  id: string;
  email: string;
  password: string;
  displayName: string;
  idToken: string;
}

export interface TestUserOptions {
  email?: string;
  displayName?: string;
  homeZip?: string | null;
  isEmailVerified?: boolean;
  hasProfile?: boolean;
}

export const authAdminClient = createBearerClient('owner', `${IDENTITY_TOOLKIT_URL}/v1`);

/** Creates an account and its profile in the emulators. */
export async function createTestUser({
  email = `${createUniqueId('user')}@example.com`,
  displayName = 'Maria Alvarez',
  homeZip = null,
  isEmailVerified = true,
  hasProfile = true,
}: TestUserOptions = {}): Promise<TestUser> {
  const credentials = { email, password: TEST_PASSWORD };
  await authAdminClient.sendRequest({
    method: 'POST',
    path: `/projects/${PROJECT_ID}/accounts`,
    json: { ...credentials, emailVerified: isEmailVerified },
  });
  const { localId, idToken } = await authAdminClient.requestJson(
    {
      method: 'POST',
      path: '/accounts:signInWithPassword',
      query: { key: API_KEY },
      json: credentials,
    },
    z.object({ localId: z.string(), idToken: z.string() }),
  );
  const profile: Profile = {
    email,
    displayName,
    homeZip,
    biometricEnabled: false,
    createdAt: new Date().toISOString(),
  };
  if (hasProfile) await setDoc(doc(adminFirestore, 'users', localId), profile);
  return { ...credentials, id: localId, displayName, idToken };
}
