import { SECOND_MS } from '@/domain/clock';
import { type Credentials, SIGN_IN_LOCKED_CODE } from '@/domain/credentials';
import { HttpError } from '@/functions/src/http/httpError';

const VERIFICATION_TIMEOUT_MS = 10 * SECOND_MS;
const REJECTED_CREDENTIALS_PATTERN =
  /INVALID_LOGIN_CREDENTIALS|INVALID_PASSWORD|INVALID_EMAIL|EMAIL_NOT_FOUND|USER_DISABLED/;

/** Resolves to whether the password is correct. Rejects if it could not be checked. */
export type PasswordVerifier = (credentials: Credentials) => Promise<boolean>;

export function createPasswordVerifier(
  identityToolkitUrl: string,
  apiKey: string,
): PasswordVerifier {
  return async (credentials) => {
    const { isOk, status, body } = await fetch(
      `${identityToolkitUrl}/v1/accounts:signInWithPassword?key=${apiKey}`,
      {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(credentials),
        signal: AbortSignal.timeout(VERIFICATION_TIMEOUT_MS),
      },
    )
      .then(async (response) => ({
        isOk: response.ok,
        status: response.status,
        body: await response.text(),
      }))
      .catch((error: Error) => {
        throw new HttpError(
          503,
          'auth_unavailable',
          `Identity Toolkit is unreachable (${error.name})`,
        );
      });

    if (isOk) return true;
    if (REJECTED_CREDENTIALS_PATTERN.test(body)) return false;
    if (body.includes('TOO_MANY_ATTEMPTS_TRY_LATER') || body.includes(SIGN_IN_LOCKED_CODE)) {
      throw new HttpError(429, 'too_many_requests', 'Identity Toolkit throttled the attempt');
    }
    throw new HttpError(503, 'auth_unavailable', `Identity Toolkit returned status ${status}`);
  };
}
