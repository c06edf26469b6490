import { RETURN_PATH, RETURN_PDF_PATH, setUpReturnsApi } from '@/__tests__/support/returnsApi';
import { expectApiError } from '@/__tests__/support/testApi';
import { createPdfBytes, REJECTION_DETAILS } from '@/__tests__/support/testReturns';
import { HttpError } from '@/functions/src/http/httpError';
import { MAX_FILE_BODY_BYTES } from '@/functions/src/http/requestBody';
import { getPdfBlobId } from '@/functions/src/returns/returnRecords';
import { computeSha256 } from '@/functions/src/storage/hash';

const ORIGINAL_PDF = createPdfBytes('original');

async function setUpStoredPdf() {
  const context = await setUpReturnsApi();
  await context.putReturn();
  await context.putPdf(ORIGINAL_PDF);
  const key = { customerId: context.user.customerId, returnId: 'federal-2026' };
  return { ...context, originalBlobId: getPdfBlobId(key, computeSha256(ORIGINAL_PDF)) };
}

test('serves the same bytes at pdfUrl for a PDF of the maximum size', async () => {
  const { client, putPdf } = await setUpStoredPdf();
  const bytes = Buffer.alloc(MAX_FILE_BODY_BYTES, ORIGINAL_PDF);
  await putPdf(bytes);

  const response = await client.get((await client.get(RETURN_PATH)).body.pdfUrl);

  expect(response.headers.get('Content-Type')).toBe('application/pdf');
  expect(response.body.equals(bytes)).toBe(true);
});

test('has no pdfUrl and returns 404 before the PDF is stored', async () => {
  const { client, putReturn } = await setUpReturnsApi();

  await putReturn();

  expect((await client.get(RETURN_PATH)).body.pdfUrl).toBeNull();
  expectApiError(await client.get(RETURN_PDF_PATH), 404, 'not_found');
});

test('keeps the PDF after a repeated upload', async () => {
  const { client, putPdf } = await setUpStoredPdf();

  await putPdf(ORIGINAL_PDF);

  expect((await client.get(RETURN_PDF_PATH)).body).toEqual(ORIGINAL_PDF);
});

test('keeps the PDF after a status update', async () => {
  const { client, putReturn } = await setUpStoredPdf();

  await putReturn(REJECTION_DETAILS);

  expect((await client.get(RETURN_PDF_PATH)).body).toEqual(ORIGINAL_PDF);
});

test('keeps the PDF after a failed replacement', async () => {
  const { api, client, putPdf } = await setUpStoredPdf();
  const error = new HttpError(503, 'server_busy', 'The write failed');
  jest.spyOn(api.dependencies.blobStore, 'put').mockRejectedValue(error);

  await putPdf(createPdfBytes('corrected'));

  expect((await client.get(RETURN_PDF_PATH)).body).toEqual(ORIGINAL_PDF);
});

test('deletes the blob of a replaced PDF', async () => {
  const { api, putPdf, originalBlobId } = await setUpStoredPdf();

  await putPdf(createPdfBytes('corrected'));

  expect(await api.dependencies.blobStore.get(originalBlobId)).toBeNull();
});

test('deletes the blob of a deleted return', async () => {
  const { api, officePath, originalBlobId } = await setUpStoredPdf();

  await api.backOffice.delete(officePath);

  expect(await api.dependencies.blobStore.get(originalBlobId)).toBeNull();
});

test('leaves no blob when the return is deleted during the upload', async () => {
  const { api, officePath, putPdf } = await setUpStoredPdf();
  const { blobStore } = api.dependencies;
  const putBlob = jest.spyOn(blobStore, 'put').mockImplementationOnce(async (blobId, bytes) => {
    await api.backOffice.delete(officePath);
    await blobStore.put(blobId, bytes);
  });

  expectApiError(await putPdf(createPdfBytes('corrected')), 404, 'not_found');

  expect(await blobStore.get(putBlob.mock.calls[0][0])).toBeNull();
});

test('returns 404 for a PDF sent before its return', async () => {
  const { putPdf } = await setUpReturnsApi();

  expectApiError(await putPdf(), 404, 'not_found');
});

test('returns 415 for a body without a PDF header', async () => {
  const { putPdf } = await setUpStoredPdf();

  expectApiError(await putPdf(Buffer.from('<html>')), 415, 'invalid_request');
});

test('accepts a PDF whose header follows a byte order mark', async () => {
  const { putPdf } = await setUpStoredPdf();

  expect((await putPdf(Buffer.from('\uFEFF%PDF-1.4'))).status).toBe(204);
});
