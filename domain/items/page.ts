import { z } from '@/domain/zod';

export const MAX_PAGE_COUNT = 5;
export const MAX_PAGE_SIDE_PX = 2000;
export const MAX_PAGE_BYTES = 3 * 1024 * 1024;

export const pageIdSchema = z.string().check(z.regex(/^[0-9a-f]{32}$/));
export const putPageResponseSchema = z.object({ pageId: pageIdSchema });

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
