import type { ErrorRequestHandler } from 'express';
import * as logger from 'firebase-functions/logger';

import type { ErrorResponse } from '@/domain/apiError';

import { HttpError } from './httpError';

function toHttpError(error: Error & { status?: number }): HttpError {
  if (error instanceof HttpError) return error;
  // Express and its body parsers set `status`. Their messages can quote the body.
  if (error.status === 413) {
    return new HttpError(413, 'request_too_large', 'The request body exceeds the size limit');
  }
  if (error.status !== undefined && error.status < 500) {
    return new HttpError(400, 'invalid_request', 'The request is malformed');
  }
  logger.error(error.stack);
  return new HttpError(500, 'internal', 'Internal server error');
}

export const sendErrorResponse: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, code, message, retryAfterSeconds } = toHttpError(error);
  const body: ErrorResponse = { error: { code, message, retryAfterSeconds } };
  response.status(status).json(body);
};
