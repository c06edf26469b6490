import { createPdfBytes } from '@/__tests__/support/testReturns';
import { createFakeFileStore } from '@/dev/fakes/fakeFileStore';
import { createReturnService } from '@/services/returnService';

const taxReturn = { id: 'r1', taxYear: 2026, pdfUrl: '/returns/r1/pdf', pdfSha256: 'hash-1' };

function setUpService() {
  const apiClient = { requestBytes: jest.fn(async () => createPdfBytes()), requestJson: jest.fn() };
  const cacheFiles = createFakeFileStore('cache');
  return { apiClient, cacheFiles, service: createReturnService(apiClient, cacheFiles, 'user-1') };
}

test('downloads a PDF once', async () => {
  const { apiClient, service } = setUpService();

  await service.loadPdf(taxReturn);
  await service.loadPdf(taxReturn);

  expect(apiClient.requestBytes).toHaveBeenCalledTimes(1);
});

test('keeps only the current version of a replaced PDF', async () => {
  const { cacheFiles, service } = setUpService();
  await service.loadPdf(taxReturn);

  await service.loadPdf({ ...taxReturn, pdfSha256: 'hash-2' });

  expect([...cacheFiles.bytesByPath.keys()]).toEqual([
    'users/user-1/returns/r1/hash-2/tax-return-2026.pdf',
  ]);
});

test('does not cache a response that is not a PDF', async () => {
  const { apiClient, cacheFiles, service } = setUpService();
  apiClient.requestBytes.mockResolvedValue(Buffer.from('<html>Wi-Fi sign-in'));

  await expect(service.loadPdf(taxReturn)).rejects.toMatchObject({
    code: 'invalid_response',
  });
  expect(cacheFiles.bytesByPath.size).toBe(0);
});

test('reports a full disk as device_storage_failed', async () => {
  const { cacheFiles, service } = setUpService();
  jest.spyOn(cacheFiles, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

  await expect(service.loadPdf(taxReturn)).rejects.toMatchObject({
    code: 'device_storage_failed',
  });
});

test('deletes the cached PDFs when the link is revoked', async () => {
  const { apiClient, cacheFiles, service } = setUpService();
  await service.loadPdf(taxReturn);
  apiClient.requestJson.mockResolvedValue({ returns: null });

  await service.fetchReturns();

  expect(cacheFiles.bytesByPath.size).toBe(0);
});
