import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { ReturnDetails } from '@/domain/returns/taxReturn';
import { createNotFoundError } from '@/functions/src/http/httpError';

/** A `returnId` is unique only within its customer. */
export interface ReturnKey {
  customerId: string;
  returnId: string;
}

export interface ReturnRecord extends ReturnDetails {
  id: string;
  pdfSha256: string | null;
}

export function getReturnRecords(
  firestore: Firestore,
  customerId: string,
): CollectionReference<ReturnRecord> {
  return firestore.collection(
    `customers/${customerId}/returns`,
  ) as CollectionReference<ReturnRecord>;
}

export async function getReturnRecord(
  firestore: Firestore,
  { customerId, returnId }: ReturnKey,
): Promise<ReturnRecord> {
  const record = (await getReturnRecords(firestore, customerId).doc(returnId).get()).data();
  if (!record) throw createNotFoundError('returnId', returnId);
  return record;
}

/** An id holds no period, so two returns never share a blob. */
export function getPdfBlobId({ customerId, returnId }: ReturnKey, pdfSha256: string): string {
  return `return.${customerId}.${returnId}.${pdfSha256}`;
}
