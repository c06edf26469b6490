import { strToU8 } from 'fflate';

import type { YearSummary } from '@/domain/items/yearSummary';

import type { ExportContext } from './exportContext';
import type { ExportFile } from './exportFiles';
import { getPagePath } from './fileNames';
import { type ExportedItem, renderItemsCsv } from './itemsCsv';
import { renderSummaryHtml } from './summaryHtml';
import { createZipWriter, type ZipWriter } from './zipWriter';

export interface ExportProgress {
  exportedPageCount: number;
  pageCount: number;
}

interface ArchiveOptions {
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

async function addPages(
  zip: ZipWriter,
  { formatter, readPageBytes }: ExportContext,
  { items }: YearSummary,
  { signal, onProgress }: ArchiveOptions,
): Promise<ExportedItem[]> {
  const pageCount = items.flatMap(({ pages }) => pages).length;
  const exportedItems: ExportedItem[] = [];
  let exportedPageCount = 0;
  onProgress({ exportedPageCount, pageCount });
  for (const [itemIndex, item] of items.entries()) {
    const pagePaths: string[] = [];
    for (const [pageIndex, page] of item.pages.entries()) {
      const bytes = await readPageBytes(page);
      if (signal.aborted) throw new Error('The export was aborted');
      const pagePath = getPagePath(item, itemIndex, pageIndex, formatter);
      await zip.addFile(pagePath, bytes);
      pagePaths.push(pagePath);
      exportedPageCount += 1;
      onProgress({ exportedPageCount, pageCount });
    }
    exportedItems.push({ item, pagePaths });
  }
  return exportedItems;
}

/** Writes a ZIP of every page, a CSV and a summary PDF, and returns its URI. It is never partial. */
export async function exportYearArchive(
  context: ExportContext,
  summary: YearSummary,
  options: ArchiveOptions,
): Promise<string> {
  const { exportFiles, formatter, printer } = context;
  const { taxYear } = summary;
  const releasePages = context.retainPages(summary.items.flatMap(({ pages }) => pages));
  let file: ExportFile | undefined;
  try {
    file = await exportFiles.createFile(`Taxwren-${taxYear}.zip`, new Uint8Array());
    const zip = createZipWriter(file.appendBytes);
    const csv = renderItemsCsv(await addPages(zip, context, summary, options), formatter);
    await zip.addFile(formatter.t('summary.export.csvFileName', { taxYear }), strToU8(csv));
    const pdf = await printer.renderPdf(renderSummaryHtml(summary, formatter));
    await zip.addFile(formatter.t('summary.export.pdfFileName', { taxYear }), pdf);
    await zip.close();
    return file.uri;
  } catch (error) {
    await file?.delete();
    throw error;
  } finally {
    releasePages();
  }
}
