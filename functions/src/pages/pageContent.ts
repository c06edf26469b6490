import { imageSize } from 'image-size';

import { type ImageSize, MAX_PAGE_BYTES, MAX_PAGE_SIDE_PX } from '@/domain/items/page';
import { HttpError } from '@/functions/src/http/httpError';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function readJpegSize(bytes: Buffer): ImageSize | null {
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return null;
  try {
    const { width, height } = imageSize(bytes);
    return { width, height };
  } catch {
    return null;
  }
}

/** Checks `bytes` against `mimeType` and the page limits, and returns the image's size. */
export function inspectPageContent(bytes: Buffer, mimeType: string): ImageSize {
  if (bytes.length > MAX_PAGE_BYTES) {
    throw new HttpError(
      413,
      'page_too_large',
      `byteCount (${bytes.length}) exceeds ${MAX_PAGE_BYTES}`,
    );
  }
  const size = mimeType === 'image/jpeg' ? readJpegSize(bytes) : null;
  if (!size) {
    throw new HttpError(
      415,
      'page_type_invalid',
      `The body is not a supported file of type ${mimeType}`,
    );
  }
  if (Math.max(size.width, size.height) > MAX_PAGE_SIDE_PX) {
    throw new HttpError(
      413,
      'page_too_large',
      `size (${size.width}x${size.height}) exceeds ${MAX_PAGE_SIDE_PX} px`,
    );
  }
  return size;
}
