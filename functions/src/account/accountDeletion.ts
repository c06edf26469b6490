import { deleteUserAppointments } from '@/functions/src/appointments/userAppointments';
import { hasPendingPayment } from '@/functions/src/credit/paymentResolution';
import { findLinkedCustomer, unlinkUser } from '@/functions/src/customers/customers';
import { getLinkAttempts } from '@/functions/src/customers/linkCodes';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { HttpError } from '@/functions/src/http/httpError';
import { purgeUserItems } from '@/functions/src/items/itemDeletion';
import { getSignInAttempts, verifyCredentials } from '@/functions/src/signIn/signInLockout';

async function getEmail({ auth }: ServerDependencies, userId: string): Promise<string> {
  return (await auth.getUser(userId)).email ?? '';
}

/** Throws unless `password` is correct and the linked customer has no pending payment. */
export async function assertAccountDeletable(
  dependencies: ServerDependencies,
  userId: string,
  password: string,
): Promise<void> {
  await verifyCredentials(dependencies, { email: await getEmail(dependencies, userId), password });
  const customer = await findLinkedCustomer(dependencies.firestore, userId);
  if (customer && (await hasPendingPayment(dependencies, customer.id))) {
    throw new HttpError(
      409,
      'deletion_payment_pending',
      `userId (${userId}) has a pending payment`,
    );
  }
}

/**
 * Removes the user's data and account. The customer's returns, credit line and payments stay.
 * The account is deleted last, so the user can repeat an interrupted deletion.
 */
export async function deleteAccount(
  dependencies: ServerDependencies,
  userId: string,
  password: string,
): Promise<void> {
  const { auth, firestore } = dependencies;
  await assertAccountDeletable(dependencies, userId, password);

  await unlinkUser(firestore, userId);
  // Slot reservations and page chunks are outside users/{userId}, and are found through it.
  await deleteUserAppointments(firestore, userId);
  await purgeUserItems(dependencies, userId);
  await Promise.all([
    firestore.recursiveDelete(firestore.collection('users').doc(userId)),
    getLinkAttempts(firestore, userId).delete(),
    getSignInAttempts(firestore, await getEmail(dependencies, userId)).delete(),
  ]);
  await auth.deleteUser(userId);
}
