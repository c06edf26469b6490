import type { Firestore } from 'firebase-admin/firestore';

import { hasPdfHeader } from '@/domain/items/page';
import type { ReturnDetails } from '@/domain/returns/taxReturn';
import { getCustomer } from '@/functions/src/customers/customers';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { createNotFoundError, HttpError } from '@/functions/src/http/httpError';
import { computeSha256 } from '@/functions/src/storage/hash';
import { updateDocument } from '@/functions/src/storage/updateDocument';

import { getPdfBlobId, getReturnRecords, type ReturnKey, type ReturnRecord } from './returnRecords';

/** Creates the return or replaces its details. Its PDF stays. */
export async function storeReturn(
  firestore: Firestore,
  { customerId, returnId }: ReturnKey,
  details: ReturnDetails,
): Promise<void> {
  const customer = await getCustomer(firestore, customerId);
  const reference = getReturnRecords(firestore, customer.id).doc(returnId);
  await updateDocument<ReturnRecord>(reference, (record) => ({
    ...details,
    id: returnId,
    pdfSha256: record?.pdfSha256 ?? null,
  }));
}

/** Returns the record as it was before the update, or undefined if the return does not exist. */
function replacePdfSha256(
  firestore: Firestore,
  { customerId, returnId }: ReturnKey,
  pdfSha256: string,
): Promise<ReturnRecord | undefined> {
  const reference = getReturnRecords(firestore, customerId).doc(returnId);
  return firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    if (record) transaction.update(reference, { pdfSha256 });
    return record;
  });
}

export async function storeReturnPdf(
  { firestore, blobStore }: ServerDependencies,
  key: ReturnKey,
  bytes: Buffer,
): Promise<void> {
  if (!hasPdfHeader(bytes))
    throw new HttpError(415, 'invalid_request', 'The body has no PDF header');
  const pdfSha256 = computeSha256(bytes);
  // The blob precedes the record, so an interrupted upload leaves the previous PDF readable.
  await blobStore.put(getPdfBlobId(key, pdfSha256), bytes);
  const previousRecord = await replacePdfSha256(firestore, key, pdfSha256);
  if (!previousRecord) {
    await blobStore.delete(getPdfBlobId(key, pdfSha256));
    throw createNotFoundError('returnId', key.returnId);
  }
  if (previousRecord.pdfSha256 && previousRecord.pdfSha256 !== pdfSha256) {
    await blobStore.delete(getPdfBlobId(key, previousRecord.pdfSha256));
  }
}

/** Does nothing if the return does not exist. */
export async function deleteReturn(
  { firestore, blobStore }: ServerDependencies,
  key: ReturnKey,
): Promise<void> {
  const reference = getReturnRecords(firestore, key.customerId).doc(key.returnId);
  const pdfSha256 = (await reference.get()).data()?.pdfSha256;
  if (pdfSha256) await blobStore.delete(getPdfBlobId(key, pdfSha256));
  await reference.delete();
}
