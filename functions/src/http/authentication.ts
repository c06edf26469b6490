import { timingSafeEqual } from 'node:crypto';

import type { Request, RequestHandler, Response } from 'express';
import type { Auth } from 'firebase-admin/auth';

import { computeSha256 } from '@/functions/src/storage/hash';

import { HttpError } from './httpError';

const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

function getBearerToken(request: Request): string {
  const token = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw new HttpError(401, 'unauthenticated', 'Authorization has no bearer token');
  return token;
}

function createTokenVerifier(auth: Auth, checkRevoked: boolean): RequestHandler {
  return async (request, response, next) => {
    const { uid } = await auth
      .verifyIdToken(getBearerToken(request), checkRevoked)
      .catch(({ code }: { code: string }) => {
        throw REJECTED_TOKEN_CODES.includes(code)
          ? new HttpError(401, 'unauthenticated', `The ID token was rejected (${code})`)
          : new HttpError(503, 'auth_unavailable', `ID token verification failed (${code})`);
      });
    response.locals.userId = uid;
    next();
  };
}

/** Verifies the ID token's signature, which needs no request to Firebase Auth. */
export function requireUser(auth: Auth): RequestHandler {
  return createTokenVerifier(auth, false);
}

/**
 * Also asks Firebase Auth whether the token was revoked. For routes that move money or records, and
 * for routes that create documents, which the unexpired token of a deleted account must not do.
 */
export function requireUnrevokedToken(auth: Auth): RequestHandler {
  return createTokenVerifier(auth, true);
}

/** Returns the user id that `requireUser` read from the ID token. */
export function getUserId(response: Response): string {
  return response.locals.userId as string;
}

export function requireBackOfficeKey(backOfficeKey: string): RequestHandler {
  const expectedHash = Buffer.from(computeSha256(backOfficeKey));
  return (request, _response, next) => {
    const actualHash = Buffer.from(computeSha256(getBearerToken(request)));
    if (!timingSafeEqual(actualHash, expectedHash)) {
      throw new HttpError(401, 'unauthenticated', 'The bearer token is not the back-office key');
    }
    next();
  };
}
