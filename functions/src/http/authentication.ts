import { timingSafeEqual } from 'node:crypto';

import type { Request, RequestHandler, Response } from 'express';
import type { Auth } from 'firebase-admin/auth';

import { computeSha256 } from '@/functions/src/storage/hash';

import { HttpError } from './httpError';

/** The POST routes that only read. */
const READ_ONLY_POST_PATHS = ['/locations/search'];

function getBearerToken(request: Request): string {
  const token = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw new HttpError(401, 'unauthenticated', 'Authorization has no bearer token');
  return token;
}

function isReadOnly({ method, path }: Request): boolean {
  return method === 'GET' || READ_ONLY_POST_PATHS.includes(path);
}

/**
 * Verifies the ID token's signature. Before a write it also asks Firebase Auth whether the token was
 * revoked, so the unexpired token of a deleted account or a stolen phone changes nothing.
 */
export function requireUser(auth: Auth): RequestHandler {
  return async (request, response, next) => {
    const checkRevoked = !isReadOnly(request);
    response.locals.userId = (await auth.verifyIdToken(getBearerToken(request), checkRevoked)).uid;
    next();
  };
}

/** Adds the revocation check to a read. */
export function requireUnrevokedToken(auth: Auth): RequestHandler {
  return async (request, _response, next) => {
    await auth.verifyIdToken(getBearerToken(request), true);
    next();
  };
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
