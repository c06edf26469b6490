import {
  type Auth,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type User,
} from 'firebase/auth';

import { type Credentials, normalizeEmail } from '@/domain/credentials';
import { createApiClient } from '@/services/apiClient';
import { AppError, hasErrorCode } from '@/services/appError';
import type { AppDependencies } from '@/services/dependencies';
import { callFirebase } from '@/services/firebase';

/** The API verifies the password first, because Firebase Auth cannot count failures for us. */
export async function signInWithPassword(
  { apiUrl, fetch, auth }: AppDependencies,
  credentials: Credentials,
): Promise<User> {
  const email = normalizeEmail(credentials.email);
  const { password } = credentials;
  await createApiClient({ apiUrl, fetch }).sendRequest({
    method: 'POST',
    path: '/sign-in-attempts',
    json: { email, password },
  });
  return (await callFirebase(() => signInWithEmailAndPassword(auth, email, password))).user;
}

/** Resolves for an unknown `email` too, so that the screen does not reveal who has an account. */
export async function requestPasswordReset(
  auth: Auth,
  email: string,
  language: string,
): Promise<void> {
  auth.languageCode = language;
  try {
    await callFirebase(() => sendPasswordResetEmail(auth, normalizeEmail(email)));
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_credentials')) throw error;
  }
}

/** Refuses to return another user's token, so work that outlives a sign-out cannot use it. */
export function getIdToken(auth: Auth, userId: string, forceRefresh: boolean): Promise<string> {
  return callFirebase(async () => {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) {
      throw new AppError('unauthenticated', `userId (${userId}) is not signed in`);
    }
    return auth.currentUser.getIdToken(forceRefresh);
  });
}
