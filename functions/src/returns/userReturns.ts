import type { Firestore } from 'firebase-admin/firestore';

import type { TaxReturn } from '@/domain/returns/taxReturn';
import { findLinkedCustomer } from '@/functions/src/customers/customers';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { createNotFoundError } from '@/functions/src/http/httpError';

import {
  getPdfBlobId,
  getReturnRecord,
  getReturnRecords,
  type ReturnKey,
  type ReturnRecord,
} from './returnRecords';

function toTaxReturn(record: ReturnRecord): TaxReturn {
  const latestEvent = record.statusHistory.at(-1);
  if (!latestEvent) throw new Error(`statusHistory of returnId (${record.id}) is empty`);
  return {
    ...record,
    status: latestEvent.status,
    statusChangedAt: latestEvent.at,
    pdfUrl: record.pdfSha256 ? `/returns/${record.id}/pdf` : null,
  };
}

function compareNewestFirst(first: TaxReturn, second: TaxReturn): number {
  return (
    second.taxYear - first.taxYear ||
    Date.parse(second.statusChangedAt) - Date.parse(first.statusChangedAt)
  );
}

async function resolveReturnKey(
  firestore: Firestore,
  userId: string,
  returnId: string,
): Promise<ReturnKey> {
  const customer = await findLinkedCustomer(firestore, userId);
  if (!customer) throw createNotFoundError('returnId', returnId);
  return { customerId: customer.id, returnId };
}

/** Returns null if the user is not linked to a customer. */
export async function listReturns(
  firestore: Firestore,
  userId: string,
): Promise<TaxReturn[] | null> {
  const customer = await findLinkedCustomer(firestore, userId);
  if (!customer) return null;
  const { docs } = await getReturnRecords(firestore, customer.id).get();
  return docs.map((snapshot) => toTaxReturn(snapshot.data())).sort(compareNewestFirst);
}

export async function readReturn(
  firestore: Firestore,
  userId: string,
  returnId: string,
): Promise<TaxReturn> {
  const key = await resolveReturnKey(firestore, userId, returnId);
  return toTaxReturn(await getReturnRecord(firestore, key));
}

export async function readReturnPdf(
  { firestore, blobStore }: ServerDependencies,
  userId: string,
  returnId: string,
): Promise<Buffer> {
  const key = await resolveReturnKey(firestore, userId, returnId);
  const { pdfSha256 } = await getReturnRecord(firestore, key);
  const bytes = pdfSha256 ? await blobStore.get(getPdfBlobId(key, pdfSha256)) : null;
  if (!bytes) throw createNotFoundError('The PDF of returnId', returnId);
  return bytes;
}
