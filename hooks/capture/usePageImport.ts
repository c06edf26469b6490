import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { MAX_PAGE_COUNT } from '@/domain/items/page';
import { type Action, useAction } from '@/hooks/useAction';
import { AppError } from '@/services/appError';

/** The action's argument gets the number of pages that still fit, and resolves to image URIs. */
export type PageImport = Action<[getImageUris: (remainingCount: number) => Promise<string[]>]>;

/** Encodes images as pages in the document directory. */
export function usePageImport(
  pageCount: number,
  onPageAdded: (fileName: string) => void,
): PageImport {
  const { pageEncoder } = useDependencies().device;
  const { pageFiles } = useUserServices();

  async function importImage(imageUri: string): Promise<void> {
    const bytes = await pageEncoder.encodePage(imageUri).catch((error: Error) => {
      throw new AppError('image_unreadable', `encodePage failed: ${error.message}`);
    });
    const fileName = await pageFiles.createFile(bytes).catch((error: Error) => {
      throw new AppError('device_storage_failed', `createFile failed: ${error.message}`);
    });
    onPageAdded(fileName);
  }

  return useAction(async (getImageUris) => {
    const remainingCount = MAX_PAGE_COUNT - pageCount;
    const imageUris = await getImageUris(remainingCount);
    // Decoding is full-size, so one image at a time fits in a low-end phone's memory.
    for (const imageUri of imageUris.slice(0, remainingCount)) await importImage(imageUri);
    if (imageUris.length > remainingCount) {
      throw new AppError(
        'too_many_pages',
        `imageCount (${imageUris.length}) exceeds remainingCount (${remainingCount})`,
      );
    }
  });
}
