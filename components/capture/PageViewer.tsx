import type { ReactElement } from 'react';

import { PdfViewer } from '@/components/ui/PdfViewer';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { type PageMimeType, type PageReference, PDF_MIME_TYPE } from '@/domain/items/page';
import { usePageUri } from '@/hooks/capture/usePageUri';

import { ZoomableImage } from './ZoomableImage';

interface PageViewerProps {
  page: PageReference;
  mimeType: PageMimeType;
  label: string;
}

export function PageViewer({ page, mimeType, label }: PageViewerProps): ReactElement {
  const { uri, query } = usePageUri(page);
  if (!uri) return <QueryFallback query={query} />;
  return mimeType === PDF_MIME_TYPE ? (
    <PdfViewer uri={uri} />
  ) : (
    <ZoomableImage uri={uri} label={label} />
  );
}
