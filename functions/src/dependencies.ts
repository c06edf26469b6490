import { getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { type Clock, systemClock } from '@/domain/clock';

import type { CardProcessor } from './card/cardProcessor';
import type { PaymentProcessor } from './credit/paymentProcessor';
import type { PasswordVerifier } from './signIn/passwordVerifier';
import { type BlobStore, createFirestoreBlobStore } from './storage/blobStore';

const ADMIN_APP_NAME = 'taxwren';

export type Logger = Pick<typeof logger, 'warn' | 'error'>;

/** What every environment builds in the same way. */
export interface FirebaseDependencies {
  auth: Auth;
  firestore: Firestore;
  blobStore: BlobStore;
  clock: Clock;
  logger: Logger;
}

/** What an entry point supplies. */
export interface ExternalDependencies {
  backOfficeKey: string;
  /** The absolute path of functions/data. */
  dataDirectory: string;
  verifyPassword: PasswordVerifier;
  cardProcessor: CardProcessor;
  paymentProcessor: PaymentProcessor;
}

export type ServerDependencies = FirebaseDependencies & ExternalDependencies;

export function createFirebaseDependencies(): FirebaseDependencies {
  const app =
    getApps().find(({ name }) => name === ADMIN_APP_NAME) ??
    initializeApp(undefined, ADMIN_APP_NAME);
  const firestore = getFirestore(app);
  return {
    auth: getAuth(app),
    firestore,
    blobStore: createFirestoreBlobStore(firestore),
    clock: systemClock,
    logger,
  };
}
