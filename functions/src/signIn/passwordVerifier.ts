import { SECOND_MS } from '@/domain/clock';
import { type Credentials, SIGN_IN_LOCKED_CODE } from '@/domain/credentials';
import { z } from '@/domain/zod';
import { HttpError } from '@/functions/src/http/httpError';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const REJECTED_CREDENTIALS_PATTERN =
  /INVALID_LOGIN_CREDENTIALS|INVALID_PASSWORD|INVALID_EMAIL|EMAIL_NOT_FOUND|USER_DISABLED/;
const THROTTLED_PATTERN = new RegExp(`TOO_MANY_ATTEMPTS_TRY_LATER|${SIGN_IN_LOCKED_CODE}`);

const signInResponseSchema = z.union([
  z.object({ error: z.object({ code: z.int(), message: z.string() }) }),
  z.object({ localId: z.string() }),
]);

/** Resolves to whether the password is correct. Rejects if it could not be checked. */
export type PasswordVerifier = (credentials: Credentials) => Promise<boolean>;

function createUnavailableError(cause: string): HttpError {
  return new HttpError(503, 'auth_unavailable', `The Identity Toolkit request failed: ${cause}`);
}

export function createPasswordVerifier(
  identityToolkitUrl: string,
  apiKey: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): PasswordVerifier {
  return async (credentials) => {
    const body = await fetch(`${identityToolkitUrl}/v1/accounts:signInWithPassword?key=${apiKey}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(credentials),
      signal: AbortSignal.timeout(timeoutMs),
    })
      .then(async (response) => signInResponseSchema.parse(await response.json()))
      .catch((error: Error) => {
        throw createUnavailableError(error.name);
      });

    if ('localId' in body) return true;
    if (REJECTED_CREDENTIALS_PATTERN.test(body.error.message)) return false;
    if (THROTTLED_PATTERN.test(body.error.message)) {
      throw new HttpError(429, 'too_many_requests', 'Identity Toolkit throttled the attempt');
    }
    throw createUnavailableError(`status ${body.error.code}`);
  };
}
