import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { CapturedItem } from '@/domain/items/item';
import { PDF_MIME_TYPE } from '@/domain/items/page';
import { useExportContext } from '@/hooks/capture/useExportContext';
import { useFileExport } from '@/hooks/capture/useFileExport';
import { exportItemPdf } from '@/services/items/export/itemPdf';

export function ShareItemFooter({ item }: { item: CapturedItem }): ReactElement {
  const { t } = useTranslation();
  const exportContext = useExportContext();
  const { shareFile, isRunning, error } = useFileExport();
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        icon="share"
        label={t('capture.detail.share')}
        isLoading={isRunning}
        onPress={() => shareFile(PDF_MIME_TYPE, () => exportItemPdf(exportContext, item))}
      />
    </>
  );
}
