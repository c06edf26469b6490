import { PDF_MIME_TYPE } from '@/domain/items/page';
import type { ReturnDetails } from '@/domain/returns/taxReturn';

import { backOfficeClient } from './seedClients';

export type SeedReturn = Partial<ReturnDetails> &
  Pick<ReturnDetails, 'taxYear' | 'statusHistory' | 'refundCents' | 'owedCents'>;

export function getOfficeReturnPath(customerId: string, taxYear: number): string {
  return `/customers/${customerId}/returns/federal-${taxYear}`;
}

/** Stores a return with the id `federal-<taxYear>` through the back-office routes. */
export async function storeTestReturn(
  customerId: string,
  details: SeedReturn,
  pdfBytes?: Uint8Array,
): Promise<void> {
  const path = getOfficeReturnPath(customerId, details.taxYear);
  await backOfficeClient.sendRequest({ method: 'PUT', path, json: details });
  if (!pdfBytes) return;
  await backOfficeClient.sendRequest({
    method: 'PUT',
    path: `${path}/pdf`,
    file: { bytes: pdfBytes, mimeType: PDF_MIME_TYPE },
  });
}
