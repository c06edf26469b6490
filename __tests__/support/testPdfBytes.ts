/** Returns `byteCount` bytes that start with a PDF header. They are not a renderable document. */
export function createTestPdfBytes(byteCount = 64) {
  return new Uint8Array(Buffer.from('%PDF-1.7\n'.padEnd(byteCount)));
}
