import {
  type Auth,
  EmailAuthProvider,
  reauthenticateWithCredential,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  type User,
} from 'firebase/auth';

import { type Credentials, normalizeEmail, type PasswordChange } from '@/domain/credentials';
import { createApiClient } from '@/services/apiClient';
import { AppError, hasErrorCode } from '@/services/appError';
import type { AppDependencies } from '@/services/dependencies';
import { callFirebase } from '@/services/firebase';
import type { SessionUser } from '@/services/userServices';

/** Refuses another user, so work that outlives a sign-out cannot act as the next user. */
function callAsUser<Result>(
  auth: Auth,
  userId: string,
  request: (firebaseUser: User) => Promise<Result>,
): Promise<Result> {
  return callFirebase(async () => {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) {
      throw new AppError('unauthenticated', `userId (${userId}) is not signed in`);
    }
    return request(auth.currentUser);
  });
}

/** The API verifies every password first, because Firebase Auth cannot count failures for us. */
function verifyCredentials({ apiUrl, fetch }: AppDependencies, json: Credentials): Promise<void> {
  return createApiClient({ apiUrl, fetch }).sendRequest({
    method: 'POST',
    path: '/sign-in-attempts',
    json,
  });
}

/** For a form without an e-mail field, where only the password can be wrong. */
export function rethrowAsPasswordError(error: unknown): never {
  if (!hasErrorCode(error, 'invalid_credentials')) throw error;
  throw new AppError('password_incorrect', 'password does not match the user', error.details);
}

export async function signInWithPassword(
  dependencies: AppDependencies,
  credentials: Credentials,
): Promise<SessionUser> {
  const email = normalizeEmail(credentials.email);
  const { password } = credentials;
  await verifyCredentials(dependencies, { email, password });
  const { user } = await callFirebase(() =>
    signInWithEmailAndPassword(dependencies.auth, email, password),
  );
  return { id: user.uid, email };
}

/** Renews the ID token's `auth_time`. A wrong `password` counts toward the sign-in lockout. */
async function reauthenticateUser(
  dependencies: AppDependencies,
  { id, email }: SessionUser,
  password: string,
): Promise<void> {
  await verifyCredentials(dependencies, { email, password }).catch(rethrowAsPasswordError);
  await callAsUser(dependencies.auth, id, (firebaseUser) =>
    reauthenticateWithCredential(firebaseUser, EmailAuthProvider.credential(email, password)),
  );
}

/** Firebase Auth keeps this device's session and revokes the user's others. */
export async function changePassword(
  dependencies: AppDependencies,
  user: SessionUser,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  await reauthenticateUser(dependencies, user, currentPassword);
  await callAsUser(dependencies.auth, user.id, (firebaseUser) =>
    updatePassword(firebaseUser, newPassword),
  );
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

export function sendVerificationEmail(auth: Auth, userId: string, language: string): Promise<void> {
  auth.languageCode = language;
  return callAsUser(auth, userId, sendEmailVerification);
}

export function fetchIsEmailVerified(auth: Auth, userId: string): Promise<boolean> {
  return callAsUser(auth, userId, async (firebaseUser) => {
    if (!firebaseUser.emailVerified) await reload(firebaseUser);
    return firebaseUser.emailVerified;
  });
}

export function getIdToken(auth: Auth, userId: string, forceRefresh: boolean): Promise<string> {
  return callAsUser(auth, userId, (firebaseUser) => firebaseUser.getIdToken(forceRefresh));
}
