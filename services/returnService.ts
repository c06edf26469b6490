import type { FileStore } from '@/device/fileStore';
import { hasPdfHeader } from '@/domain/items/page';
import { returnsResponseSchema, type TaxReturn } from '@/domain/returns/taxReturn';

import type { ApiClient } from './apiClient';
import { AppError, reportError } from './appError';
import { getUserPath } from './storage/userPath';

export interface ReturnService {
  /** Returns null if the user is not linked to a customer. */
  fetchReturns(): Promise<TaxReturn[] | null>;
  /** Returns the URI of the local PDF, downloaded if necessary, or null if the return has none. */
  loadPdf(taxReturn: TaxReturn): Promise<string | null>;
}

export function createReturnService(
  apiClient: ApiClient,
  cacheFiles: FileStore,
  userId: string,
): ReturnService {
  const cacheDirectory = getUserPath(userId, 'returns');

  async function downloadPdf(pdfUrl: string): Promise<Uint8Array> {
    const bytes = await apiClient.requestBytes({ path: pdfUrl });
    if (!hasPdfHeader(bytes)) {
      throw new AppError('invalid_response', `The body of pdfUrl (${pdfUrl}) has no PDF header`);
    }
    return bytes;
  }

  return {
    async fetchReturns() {
      const { returns } = await apiClient.requestJson({ path: '/returns' }, returnsResponseSchema);
      // A revoked link also ends the access to the PDFs that were downloaded under it.
      if (returns === null) await cacheFiles.deleteDirectory(cacheDirectory).catch(reportError);
      return returns;
    },

    async loadPdf({ id, taxYear, pdfUrl, pdfSha256 }) {
      if (pdfUrl === null) return null;
      const versionsDirectory = `${cacheDirectory}/${id}`;
      const path = `${versionsDirectory}/${pdfSha256}/tax-return-${taxYear}.pdf`;
      if (await cacheFiles.hasFile(path)) return cacheFiles.getUri(path);

      const bytes = await downloadPdf(pdfUrl);
      await cacheFiles.deleteDirectory(versionsDirectory);
      await cacheFiles.writeBytes(path, bytes).catch((error: Error) => {
        throw new AppError('device_storage_failed', error.message);
      });
      return cacheFiles.getUri(path);
    },
  };
}
