import type { Firestore } from 'firebase-admin/firestore';

import { hasPdfHeader } from '@/domain/items/page';
import type { ReturnDetails } from '@/domain/returns/taxReturn';
import { getCustomer } from '@/functions/src/customers/customers';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { createNotFoundError, HttpError } from '@/functions/src/http/httpError';
import { computeSha256 } from '@/functions/src/storage/hash';
import { updateDocument } from '@/functions/src/storage/updateDocument';

import {
  getPdfBlobId,
  getReturnRecord,
  getReturnRecords,
  type ReturnKey,
  type ReturnRecord,
} from './returnRecords';

export const MAX_RETURN_PDF_BYTES = 10_000_000;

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

function assertValidPdf(bytes: Buffer): void {
  if (bytes.length > MAX_RETURN_PDF_BYTES) {
    throw new HttpError(
      413,
      'request_too_large',
      `byteCount (${bytes.length}) exceeds ${MAX_RETURN_PDF_BYTES}`,
    );
  }
  if (!hasPdfHeader(bytes)) {
    throw new HttpError(415, 'invalid_request', 'The request body has no PDF header');
  }
}

export async function storeReturnPdf(
  { firestore, blobStore }: ServerDependencies,
  key: ReturnKey,
  bytes: Buffer,
): Promise<void> {
  assertValidPdf(bytes);
  const previousSha256 = (await getReturnRecord(firestore, key)).pdfSha256;
  const pdfSha256 = computeSha256(bytes);
  // The blob precedes the record, so an interrupted upload leaves the previous PDF readable.
  await blobStore.put(getPdfBlobId(key, pdfSha256), bytes);
  const reference = getReturnRecords(firestore, key.customerId).doc(key.returnId);
  await updateDocument<ReturnRecord>(reference, (record) => {
    if (!record) throw createNotFoundError('returnId', key.returnId);
    return { ...record, pdfSha256 };
  });
  if (previousSha256 && previousSha256 !== pdfSha256) {
    await blobStore.delete(getPdfBlobId(key, previousSha256));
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
