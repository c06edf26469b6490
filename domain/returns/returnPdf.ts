export const PDF_MIME_TYPE = 'application/pdf';
export const MAX_RETURN_PDF_BYTES = 10_000_000;

/** PDF readers accept a header anywhere in the first 1,024 bytes. */
const HEADER_SEARCH_BYTES = 1024;

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, HEADER_SEARCH_BYTES)).includes('%PDF-');
}
