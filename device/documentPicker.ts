import { getDocumentAsync } from 'expo-document-picker';

export interface DocumentPicker {
  /** Returns the chosen file's bytes, or null if the user cancels. */
  pickPdf(): Promise<Uint8Array | null>;
}

export function createDocumentPicker(
  consumeFile: (uri: string) => Promise<Uint8Array>,
): DocumentPicker {
  return {
    async pickPdf() {
      const asset = (await getDocumentAsync({ type: 'application/pdf' })).assets?.[0];
      return asset ? consumeFile(asset.uri) : null;
    },
  };
}
