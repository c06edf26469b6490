import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { summarizeYear } from '@/domain/items/yearSummary';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useExportContext } from '@/hooks/capture/useExportContext';
import type { FileExport } from '@/hooks/capture/useFileExport';
import { hasErrorCode } from '@/services/appError';
import { exportYearArchive } from '@/services/items/export/yearArchive';

interface YearExportProps extends Pick<ButtonProps, 'variant'> {
  taxYears: number[];
  fileExport: FileExport;
}

/** One export button per year, or the progress of the running export. */
export function YearExport({ taxYears, fileExport, variant }: YearExportProps): ReactElement {
  const { t } = useTranslation();
  const exportContext = useExportContext();
  const { items = [], query } = useCapturedItems();
  const [progress, setProgress] = useState({ exportedPageCount: 0, pageCount: 1 });

  async function createArchive(taxYear: number, signal: AbortSignal): Promise<string> {
    try {
      return await exportYearArchive(exportContext, summarizeYear(items, taxYear), {
        signal,
        onProgress: setProgress,
      });
    } catch (error) {
      // Another phone has deleted a page, so the next attempt needs the current list.
      if (hasErrorCode(error, 'not_found')) void query.refetch();
      throw error;
    }
  }

  if (fileExport.isRunning) {
    return (
      <>
        <ProgressBar
          label={t('summary.export.progress', progress)}
          fraction={progress.exportedPageCount / progress.pageCount}
        />
        <Button variant="text" label={t('common.cancel')} onPress={fileExport.cancelExport} />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={fileExport.error} />
      {taxYears.map((taxYear) => (
        <Button
          key={taxYear}
          variant={variant}
          icon="folder-zip"
          label={t('summary.export.action', { taxYear })}
          onPress={() =>
            fileExport.shareFile('application/zip', (signal) => createArchive(taxYear, signal))
          }
        />
      ))}
    </>
  );
}
