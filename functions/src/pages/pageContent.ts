import { imageSize } from 'image-size';

import {
  hasPdfHeader,
  type ImageSize,
  JPEG_MIME_TYPE,
  MAX_PAGE_BYTES,
  MAX_PAGE_SIDE_PX,
  PDF_MIME_TYPE,
} from '@/domain/items/page';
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

/** Checks `bytes` against `mimeType` and the page limits. Returns the size, or null for a PDF. */
export function inspectPageContent(bytes: Buffer, mimeType: string): ImageSize | null {
  if (bytes.length > MAX_PAGE_BYTES) {
    throw new HttpError(
      413,
      'page_too_large',
      `byteCount (${bytes.length}) exceeds ${MAX_PAGE_BYTES}`,
    );
  }
  if (mimeType === PDF_MIME_TYPE && hasPdfHeader(bytes)) return null;
  const size = mimeType === JPEG_MIME_TYPE ? readJpegSize(bytes) : null;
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
