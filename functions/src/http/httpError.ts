/** An error that the API sends to its caller. The app translates `code`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** Also the response for another user's resource, so that ids cannot be enumerated. */
export function createNotFoundError(parameterName: string, value: string): HttpError {
  return new HttpError(404, 'not_found', `${parameterName} (${value}) was not found`);
}
