import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { PdfViewProps } from '@/device/PdfView';

export function FakePdfView({ uri }: PdfViewProps): ReactElement {
  return <Text aria-label="PDF view">{uri}</Text>;
}
