import type { Auth } from 'firebase-admin/auth';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { MINUTE_MS } from '@/domain/clock';
import { type Credentials, normalizeEmail, SIGN_IN_LOCKED_CODE } from '@/domain/credentials';
import {
  type AttemptLimit,
  isLocked,
  runLimitedAttempt,
} from '@/functions/src/attempts/attemptLimiter';
import type { FirebaseDependencies, ServerDependencies } from '@/functions/src/dependencies';
import { HttpError } from '@/functions/src/http/httpError';
import { computeSha256 } from '@/functions/src/storage/hash';

const SIGN_IN_LOCK_DURATION_MS = 15 * MINUTE_MS;

/** A password reset advances `tokensValidAfterTime`. Returns 0 for an unknown `email`. */
async function getPasswordResetTimeMs(auth: Auth, email: string): Promise<number> {
  const user = await auth.getUserByEmail(email).catch((error: { code: string }) => {
    if (error.code === 'auth/user-not-found' || error.code === 'auth/invalid-email') return null;
    throw error;
  });
  return user?.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) : 0;
}

export function getSignInAttempts(firestore: Firestore, email: string): DocumentReference {
  return firestore.collection('signInAttempts').doc(computeSha256(normalizeEmail(email)));
}

async function getSignInLimit(
  { auth, firestore, clock }: FirebaseDependencies,
  email: string,
): Promise<AttemptLimit> {
  return {
    reference: getSignInAttempts(firestore, email),
    clock,
    lockDurationMs: SIGN_IN_LOCK_DURATION_MS,
    lockedErrorCode: SIGN_IN_LOCKED_CODE,
    resetAtMs: await getPasswordResetTimeMs(auth, email),
  };
}

export async function isSignInLocked(
  dependencies: FirebaseDependencies,
  email: string,
): Promise<boolean> {
  return isLocked(await getSignInLimit(dependencies, email));
}

/** Throws unless `credentials` are correct and unlocked. An unknown e-mail is a wrong password. */
export async function verifyCredentials(
  dependencies: ServerDependencies,
  credentials: Credentials,
): Promise<void> {
  const limit = await getSignInLimit(dependencies, credentials.email);
  if (!(await runLimitedAttempt(limit, () => dependencies.verifyPassword(credentials)))) {
    throw new HttpError(403, 'invalid_credentials', 'email and password match no user');
  }
}
