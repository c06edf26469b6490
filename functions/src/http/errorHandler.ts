import type { ErrorRequestHandler } from 'express';
import { GrpcStatus } from 'firebase-admin/firestore';

import type { ErrorResponse } from '@/domain/apiError';
import type { Logger } from '@/functions/src/dependencies';

import { HttpError } from './httpError';

/** Express sets `status`. Firestore sets a numeric `code`, and Firebase Auth a string. */
type LibraryError = Error & { status?: number; code?: unknown };

const TRANSIENT_FIRESTORE_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

const AUTH_CODE_PATTERN = /^(app|auth)\//;
const REJECTED_TOKEN_CODES: unknown[] = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];
/** firebase-admin reports a failed download of Google's public keys as auth/argument-error. */
const KEY_DOWNLOAD_ERROR_PATTERN = /^Error (fetching public keys|while making request)/;

/** A 401 signs the user out of the app, so an outage must not produce one. */
function convertAuthError({ code, message }: LibraryError): HttpError {
  return REJECTED_TOKEN_CODES.includes(code) && !KEY_DOWNLOAD_ERROR_PATTERN.test(message)
    ? new HttpError(401, 'unauthenticated', `The ID token was rejected (${code})`)
    : new HttpError(503, 'auth_unavailable', `The Firebase Auth request failed (${code})`);
}

/** Drops a library's message, which can quote the request. */
function toHttpError(error: LibraryError): HttpError {
  if (error instanceof HttpError) return error;
  if (AUTH_CODE_PATTERN.test(String(error.code))) return convertAuthError(error);
  if (TRANSIENT_FIRESTORE_CODES.includes(error.code)) {
    return new HttpError(503, 'server_busy', `Firestore returned gRPC status (${error.code})`);
  }
  if (error.status === 413) {
    return new HttpError(413, 'request_too_large', 'The body exceeds the size limit');
  }
  if (error.status !== undefined && error.status < 500) {
    return new HttpError(400, 'invalid_request', 'The request is malformed');
  }
  return new HttpError(500, 'internal', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: LibraryError, _request, response, _next) => {
    const { status, code, message, retryAfterSeconds } = toHttpError(error);
    if (status === 500) logger.error(error.stack);
    else if (status > 500) logger.warn(`${code}: ${message}`);
    const body: ErrorResponse = { error: { code, message, retryAfterSeconds } };
    response.status(status).json(body);
  };
}
