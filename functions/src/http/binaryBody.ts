import type { Request } from 'express';

import { HttpError } from './httpError';

export function getBinaryBody(request: Request): Buffer {
  if (!Buffer.isBuffer(request.body) || request.body.length === 0) {
    throw new HttpError(400, 'invalid_request', 'The request body must be the bytes of a file');
  }
  return request.body;
}
