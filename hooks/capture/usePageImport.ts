import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import {
  hasPdfHeader,
  containsPdf,
  type ItemPages,
  JPEG_MIME_TYPE,
  MAX_PAGE_BYTES,
  MAX_PAGE_COUNT,
  type PageMimeType,
  type PageReference,
  PDF_MIME_TYPE,
} from '@/domain/items/page';
import { useAction } from '@/hooks/useAction';
import { AppError, reportError } from '@/services/appError';

/** Gets the number of pages that still fit, and resolves to image URIs. */
type ImageSource = (remainingCount: number) => Promise<string[]>;

export interface PageImport {
  importImages(getImageUris: ImageSource): Promise<void>;
  importPdf(): Promise<void>;
  isRunning: boolean;
  error: unknown;
}

function assertPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) {
    throw new AppError('too_many_pages', `pageCount (${pageCount}) exceeds ${MAX_PAGE_COUNT}`);
  }
}

/** Stores photos or a PDF as pages in the document directory. */
export function usePageImport(
  itemPages: ItemPages,
  onPageAdded: (page: PageReference, mimeType: PageMimeType) => void,
): PageImport {
  const { documentPicker, gallery, pageEncoder } = useDependencies().device;
  const { pageFiles } = useUserServices();
  const { run, isRunning, error } = useAction((addPages: () => Promise<void>) => addPages());
  const pageCount = itemPages.pages.length;

  async function addImages(getImageUris: ImageSource): Promise<void> {
    assertPageCount(pageCount + 1);
    const remainingCount = MAX_PAGE_COUNT - pageCount;
    const imageUris = await getImageUris(remainingCount);
    // Decoding is full-size, so one image at a time fits in a low-end phone's memory.
    for (const imageUri of imageUris.slice(0, remainingCount)) {
      const bytes = await pageEncoder.encodePage(imageUri).catch(({ message }: Error) => {
        throw new AppError('image_unreadable', `encodePage failed: ${message}`);
      });
      onPageAdded(await pageFiles.createFile(bytes, JPEG_MIME_TYPE), JPEG_MIME_TYPE);
    }
    assertPageCount(pageCount + imageUris.length);
  }

  async function addPdf(): Promise<void> {
    const document = await documentPicker.pickPdf(MAX_PAGE_BYTES);
    if (document.status === 'cancelled') return;
    if (document.status === 'too_large') {
      throw new AppError(
        'imported_pdf_too_large',
        `The file exceeds MAX_PAGE_BYTES (${MAX_PAGE_BYTES})`,
      );
    }
    if (!hasPdfHeader(document.bytes))
      throw new AppError('file_not_pdf', 'The file has no PDF header');
    onPageAdded(await pageFiles.createFile(document.bytes, PDF_MIME_TYPE), PDF_MIME_TYPE);
  }

  const importPendingImages = useEffectEvent(async () => {
    if (containsPdf(itemPages)) return;
    const imageUris = await gallery.takePendingImages();
    if (imageUris.length > 0) await run(() => addImages(async () => imageUris));
  });
  useEffect(() => {
    importPendingImages().catch(reportError);
  }, []);

  return {
    importImages: (getImageUris) => run(() => addImages(getImageUris)),
    importPdf: () => run(addPdf),
    isRunning,
    error,
  };
}
