import { type ReactElement, useEffect } from 'react';
import { Text } from 'react-native';

import type { PdfViewProps } from '@/device/PdfView';

const SINGLE_PAGE_POSITION = { pageNumber: 1, pageCount: 1 };

/** Shows `uri` as the text of a one-page document, and `zoom` as its accessibility value. */
export function FakePdfView({ uri, zoom, onLoad, onPositionChange }: PdfViewProps): ReactElement {
  useEffect(() => {
    onPositionChange(SINGLE_PAGE_POSITION);
    onLoad();
  }, [onLoad, onPositionChange]);
  return (
    <Text aria-label="PDF view" aria-valuenow={zoom}>
      {uri}
    </Text>
  );
}
