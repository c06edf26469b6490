import type { Auth } from 'firebase/auth';

import { hasErrorCode } from './appError';
import { getIdToken, rethrowAsPasswordError } from './session/authService';
import type { UserServices } from './userServices';

function isRefreshTokenRejected(auth: Auth, userId: string): Promise<boolean> {
  return getIdToken(auth, userId, true).then(
    () => false,
    (error: unknown) => hasErrorCode(error, 'unauthenticated'),
  );
}

/** Deletes nothing if `password` is wrong or a payment is pending. Safe to repeat after a failure. */
export async function deleteAccount(
  auth: Auth,
  { user, apiClient, deleteCapturedData }: UserServices,
  password: string,
): Promise<void> {
  const json = { password };
  await apiClient
    .sendRequest({ method: 'POST', path: '/account/deletion-check', json })
    .catch(rethrowAsPasswordError);
  // This cancels the uploads, and its batches keep the final request within the timeout.
  await deleteCapturedData();
  try {
    await apiClient.sendRequest({ method: 'POST', path: '/account/deletion', json });
  } catch (error) {
    // After a lost response, a rejected refresh token shows that the account was deleted.
    const isResponseLost = hasErrorCode(error, 'network', 'timeout', 'invalid_response');
    if (!isResponseLost || !(await isRefreshTokenRejected(auth, user.id))) throw error;
  }
}
