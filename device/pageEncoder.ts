import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { getResizeConstraint, MAX_PAGE_BYTES } from '@/domain/items/page';

import { deleteTemporaryFile } from './fileStore';

const JPEG_QUALITIES = [0.7, 0.5, 0.3];

export interface PageEncoder {
  /** Returns an upright JPEG within the page limits, without EXIF data. Deletes the source file. */
  encodePage(imageUri: string): Promise<Uint8Array>;
}

async function renderResizedImage(imageUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(imageUri);
  try {
    // Only a rendered image has upright dimensions.
    const uprightImage = await context.renderAsync();
    const constraint = getResizeConstraint(uprightImage);
    if (!constraint) return uprightImage;
    const resizedImage = await context.resize(constraint).renderAsync();
    uprightImage.release();
    return resizedImage;
  } finally {
    context.release();
  }
}

export function createPageEncoder(consumeFile: (uri: string) => Promise<Uint8Array>): PageEncoder {
  return {
    async encodePage(imageUri) {
      const image = await renderResizedImage(imageUri);
      try {
        for (const compress of JPEG_QUALITIES) {
          const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
          const bytes = await consumeFile(uri);
          if (bytes.length <= MAX_PAGE_BYTES) return bytes;
        }
        throw new Error(`The JPEG exceeds MAX_PAGE_BYTES (${MAX_PAGE_BYTES}) at every quality`);
      } finally {
        image.release();
        deleteTemporaryFile(imageUri);
      }
    },
  };
}
