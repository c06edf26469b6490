import express, { type Request, type RequestHandler } from 'express';

import { HttpError } from './httpError';

export const MAX_JSON_BODY_BYTES = 100_000;
export const MAX_FILE_BODY_BYTES = 10_000_000;

function assertBodySize(bytes: Buffer, maxByteCount: number): void {
  if (bytes.length > maxByteCount) {
    const message = `The body's byteCount (${bytes.length}) exceeds ${maxByteCount}`;
    throw new HttpError(413, 'request_too_large', message);
  }
}

/** Firestore stores only valid UTF-8, which cannot encode half of a surrogate pair. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.toWellFormed() : value;
}

function parseJson(bytes: Buffer): unknown {
  try {
    // TextDecoder drops a byte order mark.
    return JSON.parse(new TextDecoder().decode(bytes), replaceLoneSurrogates);
  } catch {
    // The message of a SyntaxError quotes the body.
    throw new HttpError(400, 'invalid_request', 'The body is not valid JSON');
  }
}

const decodeBody: RequestHandler = (request: Request & { rawBody?: Buffer }, _response, next) => {
  const isJson = request.is('application/json');
  const bytes = request.rawBody ?? Buffer.alloc(0);
  assertBodySize(bytes, isJson ? MAX_JSON_BODY_BYTES : MAX_FILE_BODY_BYTES);
  if (bytes.length === 0) request.body = undefined;
  else request.body = isJson ? parseJson(bytes) : bytes;
  next();
};

/**
 * Sets `request.body` to a JSON value, a Buffer for any other Content-Type, or undefined.
 * Cloud Functions reads the stream into `rawBody` first, which disables Express's parsers and their
 * limits. Its own `body` has no size limit and can come from a form, so it is replaced.
 */
export const parseBody: RequestHandler[] = [
  express.raw({
    type: '*/*',
    limit: MAX_FILE_BODY_BYTES,
    verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
  }),
  decodeBody,
];

export function getBinaryBody(request: Request): Buffer {
  if (!Buffer.isBuffer(request.body)) {
    throw new HttpError(400, 'invalid_request', 'The body must be a file, with its Content-Type');
  }
  return request.body;
}
