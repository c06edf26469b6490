import { type ReactElement, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useErrorTranslation } from '@/hooks/useErrorTranslation';

import { Banner } from './Banner';

/** Fills its parent with the local PDF at `uri`, or explains why it cannot be shown. */
export function PdfViewer({ uri }: { uri: string }): ReactElement {
  const { PdfView } = useDependencies().device;
  const { translateErrorCode } = useErrorTranslation();
  const [errorCode, setErrorCode] = useState<string | null>(null);
  return errorCode ? (
    <Banner tone="error" message={translateErrorCode(errorCode)} />
  ) : (
    <PdfView uri={uri} onError={setErrorCode} />
  );
}
