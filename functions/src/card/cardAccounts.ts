import type { Firestore } from 'firebase-admin/firestore';

import { findCardholderCustomer } from '@/functions/src/customers/customers';
import { HttpError } from '@/functions/src/http/httpError';

export async function findCardAccountId(
  firestore: Firestore,
  userId: string,
): Promise<string | null> {
  return (await findCardholderCustomer(firestore, userId))?.cardAccountId ?? null;
}

export async function getCardAccountId(firestore: Firestore, userId: string): Promise<string> {
  const accountId = await findCardAccountId(firestore, userId);
  if (!accountId)
    throw new HttpError(404, 'card_not_linked', `userId (${userId}) has no linked card`);
  return accountId;
}
