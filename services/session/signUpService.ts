import { createUserWithEmailAndPassword } from 'firebase/auth';

import { getIsoDateTime } from '@/domain/clock';
import { type Credentials, normalizeEmail, type SignUpValues } from '@/domain/credentials';
import { createProfile } from '@/domain/profile';
import { hasErrorCode } from '@/services/appError';
import type { AppDependencies } from '@/services/dependencies';
import { callFirebase } from '@/services/firebase';
import { fetchProfile, storeProfile } from '@/services/profileService';
import type { SessionUser } from '@/services/userServices';

import { sendVerificationEmail, signInWithPassword } from './authService';

export interface SignUpRequest extends SignUpValues {
  /** The language of the verification e-mail. */
  language: string;
}

/** Signs in if the account exists with this password, as it does after a lost response. */
async function createAccount(
  dependencies: AppDependencies,
  { email, password }: Credentials,
): Promise<SessionUser> {
  try {
    const { user } = await callFirebase(() =>
      createUserWithEmailAndPassword(dependencies.auth, email, password),
    );
    return { id: user.uid, email };
  } catch (creationError) {
    if (!hasErrorCode(creationError, 'email_in_use')) throw creationError;
    return signInWithPassword(dependencies, { email, password }).catch((signInError: unknown) => {
      throw hasErrorCode(signInError, 'invalid_credentials') ? creationError : signInError;
    });
  }
}

/** Creates the account and its profile. It is safe to repeat after a failure at any step. */
export async function registerUser(
  dependencies: AppDependencies,
  { displayName, email, password, language }: SignUpRequest,
): Promise<SessionUser> {
  const { auth, firestore, clock } = dependencies;
  const user = await createAccount(dependencies, { email: normalizeEmail(email), password });
  if (await fetchProfile(firestore, user.id)) return user;

  const details = { displayName: displayName.trim(), homeZip: null };
  await storeProfile(firestore, user.id, createProfile(user.email, details, getIsoDateTime(clock)));
  // Only linking needs the e-mail, and the link screen can send it again.
  await sendVerificationEmail(auth, user.id, language).catch(() => undefined);
  return user;
}
