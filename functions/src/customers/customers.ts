import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';

import type { Role } from '@/domain/accountLink';
import { createTextSchema, idSchema } from '@/domain/validation';
import { z } from '@/domain/zod';
import { createNotFoundError } from '@/functions/src/http/httpError';
import { updateDocument } from '@/functions/src/storage/updateDocument';

export const customerDetailsSchema = z.object({
  name: createTextSchema(120),
  cardAccountId: z._default(z.nullable(idSchema), null),
});
type CustomerDetails = z.infer<typeof customerDetailsSchema>;

/** The tax office's record of a person. It holds the account link and outlives an app account. */
export interface Customer extends CustomerDetails {
  id: string;
  link: { userId: string; role: Role } | null;
}

export function getCustomers(firestore: Firestore): CollectionReference<Customer> {
  return firestore.collection('customers') as CollectionReference<Customer>;
}

export function createLinkedCustomerQuery(firestore: Firestore, userId: string): Query<Customer> {
  return getCustomers(firestore).where('link.userId', '==', userId).limit(1);
}

export async function getCustomer(firestore: Firestore, customerId: string): Promise<Customer> {
  const customer = (await getCustomers(firestore).doc(customerId).get()).data();
  if (!customer) throw createNotFoundError('customerId', customerId);
  return customer;
}

export async function findLinkedCustomer(
  firestore: Firestore,
  userId: string,
): Promise<Customer | null> {
  const { docs } = await createLinkedCustomerQuery(firestore, userId).get();
  return docs[0]?.data() ?? null;
}

/** Returns the linked customer if the user's role grants the card and the credit line. */
export async function findCardholderCustomer(
  firestore: Firestore,
  userId: string,
): Promise<Customer | null> {
  const customer = await findLinkedCustomer(firestore, userId);
  return customer?.link?.role === 'cardholder' ? customer : null;
}

export async function storeCustomer(
  firestore: Firestore,
  customerId: string,
  details: CustomerDetails,
): Promise<void> {
  await updateDocument<Customer>(getCustomers(firestore).doc(customerId), (customer) => ({
    ...details,
    id: customerId,
    link: customer?.link ?? null,
  }));
}

/** Removes the card and the credit line from the user's role. Returns the remaining role. */
export function unlinkCard(firestore: Firestore, userId: string): Promise<Role | null> {
  return firestore.runTransaction(async (transaction) => {
    const [customer] = (await transaction.get(createLinkedCustomerQuery(firestore, userId))).docs;
    if (!customer) return null;
    transaction.update(customer.ref, { link: { userId, role: 'taxpayer' } });
    return 'taxpayer';
  });
}
