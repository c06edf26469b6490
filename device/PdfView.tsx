import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export interface PdfViewProps {
  /** The URI of a local file, from a `FileStore` or the `MediaStore`. */
  uri: string;
  onError(errorCode: 'pdf_damaged' | 'pdf_password_protected' | 'pdf_viewer_failed'): void;
}

/** Fills its parent with the zoomable pages of a PDF. */
export function PdfView({ uri, onError }: PdfViewProps): ReactElement {
  return (
    <WebView
      source={{ uri }}
      originWhitelist={['*']}
      onError={() => onError('pdf_viewer_failed')}
    />
  );
}
