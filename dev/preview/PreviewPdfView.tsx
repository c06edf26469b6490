import type { ReactElement } from 'react';

import type { PdfViewProps } from '@/device/PdfView';

export function PreviewPdfView({ uri }: PdfViewProps): ReactElement {
  return <iframe title="PDF view" src={uri} style={{ flex: 1, border: 0 }} />;
}
