import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { PDF_MIME_TYPE } from '@/domain/items/page';

import { deleteTemporaryFile } from './fileStore';

export type PickedDocument =
  { status: 'picked'; bytes: Uint8Array } | { status: 'too_large' } | { status: 'cancelled' };

export interface DocumentPicker {
  /** A file above `maxByteCount` is not read. */
  pickPdf(maxByteCount: number): Promise<PickedDocument>;
}

export function createDocumentPicker(
  consumeFile: (uri: string) => Promise<Uint8Array>,
): DocumentPicker {
  return {
    async pickPdf(maxByteCount) {
      const { assets } = await getDocumentAsync({
        type: PDF_MIME_TYPE,
        copyToCacheDirectory: true,
      });
      const asset = assets?.[0];
      if (!asset) return { status: 'cancelled' };
      // Some Android document providers report no size.
      if ((asset.size || new File(asset.uri).size) > maxByteCount) {
        deleteTemporaryFile(asset.uri);
        return { status: 'too_large' };
      }
      return { status: 'picked', bytes: await consumeFile(asset.uri) };
    },
  };
}
