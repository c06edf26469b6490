import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { ServerDependencies } from '@/functions/src/dependencies';

/** One empty document per deleted item. The rules and `storePage` refuse these ids. */
export function getTombstones(firestore: Firestore, userId: string): CollectionReference {
  return firestore.collection(`users/${userId}/itemTombstones`);
}

export async function isItemDeleted(
  { firestore }: ServerDependencies,
  userId: string,
  itemId: string,
): Promise<boolean> {
  return (await getTombstones(firestore, userId).doc(itemId).get()).exists;
}
