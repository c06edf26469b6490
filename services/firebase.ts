import { type FirebaseApp, FirebaseError } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore/lite';

import { SIGN_IN_LOCKED_CODE } from '@/domain/credentials';

import { AppError } from './appError';
import { REQUEST_TIMEOUT_MS, runWithTimeout } from './timeout';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
}

const APP_CODES_BY_FIREBASE_CODE: Record<string, string> = {
  'auth/invalid-credential': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/invalid-email': 'email_invalid',
  'auth/email-already-in-use': 'email_in_use',
  'auth/weak-password': 'password_weak',
  'auth/password-does-not-meet-requirements': 'password_weak',
  'auth/too-many-requests': 'too_many_requests',
  'auth/network-request-failed': 'network',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  // Firestore Lite reports a failed fetch as `unknown`.
  unknown: 'network',
  unavailable: 'network',
};

export function createFirebaseServices(
  app: FirebaseApp,
  persistence: Persistence,
): FirebaseServices {
  // At its default level, Firestore logs the whole body of a failed write.
  setLogLevel('silent');
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app) };
}

function toAppError({ code, message }: FirebaseError): AppError {
  const appCode = message.includes(SIGN_IN_LOCKED_CODE)
    ? SIGN_IN_LOCKED_CODE
    : APP_CODES_BY_FIREBASE_CODE[code];
  return new AppError(appCode ?? code, `The Firebase request failed (${code})`);
}

/** Runs a Firebase SDK call under the request timeout, and converts its error to an `AppError`. */
export function callFirebase<Result>(request: () => Promise<Result>): Promise<Result> {
  return runWithTimeout(REQUEST_TIMEOUT_MS, request).catch((error: unknown) => {
    throw error instanceof FirebaseError ? toAppError(error) : error;
  });
}
