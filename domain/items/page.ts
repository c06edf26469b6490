import { z } from '@/domain/zod';

export const MAX_PAGE_COUNT = 5;
export const MAX_PAGE_SIDE_PX = 2000;
export const MAX_PAGE_BYTES = 3 * 1024 * 1024;
export const STORAGE_QUOTA_BYTES = 1024 * 1024 * 1024;

/** PDF readers accept a header anywhere in this many leading bytes. */
const PDF_HEADER_RANGE_BYTES = 1024;

export const JPEG_MIME_TYPE = 'image/jpeg';
export const PDF_MIME_TYPE = 'application/pdf';

/** An item holds one to five JPEG pages, or one PDF. */
export const pageMimeTypeSchema = z.enum([JPEG_MIME_TYPE, PDF_MIME_TYPE]);
export type PageMimeType = z.infer<typeof pageMimeTypeSchema>;

/** `id` is a file name on the device, or a page id on the server. */
export const pageReferenceSchema = z.object({
  location: z.enum(['device', 'server']),
  id: z.string(),
});
export type PageReference = z.infer<typeof pageReferenceSchema>;

export interface ItemPages {
  pages: PageReference[];
  pageMimeType: PageMimeType;
}

export const pageIdSchema = z.string().check(z.regex(/^[0-9a-f]{32}$/));
export const putPageResponseSchema = z.object({ pageId: pageIdSchema });
export const listPagesResponseSchema = z.object({ pageIds: z.array(pageIdSchema) });

export interface ImageSize {
  width: number;
  height: number;
}

/** Returns the one side to constrain when resizing an upright image, or null if it already fits. */
export function getResizeConstraint({ width, height }: ImageSize): Partial<ImageSize> | null {
  if (Math.max(width, height) <= MAX_PAGE_SIDE_PX) return null;
  return width >= height ? { width: MAX_PAGE_SIDE_PX } : { height: MAX_PAGE_SIDE_PX };
}

export function validatePageCount(pageCount: number): string | undefined {
  if (pageCount === 0) return 'pages_required';
  return pageCount > MAX_PAGE_COUNT ? 'too_many_pages' : undefined;
}

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return /%PDF-\d\.\d/.test(String.fromCharCode(...bytes.subarray(0, PDF_HEADER_RANGE_BYTES)));
}

export function getFileExtension(mimeType: PageMimeType): string {
  return mimeType === PDF_MIME_TYPE ? 'pdf' : 'jpg';
}

export function movePage(
  pages: readonly PageReference[],
  fromIndex: number,
  toIndex: number,
): PageReference[] {
  const reorderedPages = [...pages];
  const movedPages = reorderedPages.splice(fromIndex, 1);
  reorderedPages.splice(toIndex, 0, ...movedPages);
  return reorderedPages;
}

export function containsPdf({ pages, pageMimeType }: ItemPages): boolean {
  return pages.length > 0 && pageMimeType === PDF_MIME_TYPE;
}
