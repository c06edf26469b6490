import { strFromU8 } from 'fflate';

import type { CapturedItem } from '@/domain/items/item';
import { JPEG_MIME_TYPE, PDF_MIME_TYPE } from '@/domain/items/page';
import type { ItemFormatter } from '@/utils/formatItem';

import type { ExportContext } from './exportContext';
import { getItemBaseName } from './fileNames';
import { renderDocument, renderTable, renderText } from './html';

function encodeBase64(bytes: Uint8Array): string {
  const isLatin1 = true;
  return btoa(strFromU8(bytes, isLatin1));
}

export function renderItemHtml(
  item: CapturedItem,
  pageImages: Uint8Array[],
  formatter: ItemFormatter,
): string {
  const rows = formatter.listDetails(item).map(({ label, value }) => [label, value]);
  if (item.note) rows.push([formatter.t('capture.fields.note'), item.note]);
  const figures = pageImages.map((bytes, pageIndex) => {
    const caption = formatter.t('capture.pages.position', {
      pageNumber: pageIndex + 1,
      pageCount: pageImages.length,
    });
    const image = `<img src="data:${JPEG_MIME_TYPE};base64,${encodeBase64(bytes)}">`;
    return `<figure>${image}${renderText('figcaption', caption)}</figure>`;
  });
  const table = renderTable([{ widthPercent: 30 }, { widthPercent: 70 }], rows);
  return renderDocument(formatter.formatTitle(item), [table, ...figures]);
}

/** Writes the item as a PDF and returns its URI. An imported PDF is exported unchanged. */
export async function exportItemPdf(context: ExportContext, item: CapturedItem): Promise<string> {
  const { exportFiles, formatter, printer } = context;
  const releasePages = context.retainPages(item.pages);
  const pageContents = await Promise.all(item.pages.map(context.readPageBytes)).finally(
    releasePages,
  );
  const importedPdf = item.pageMimeType === PDF_MIME_TYPE ? pageContents[0] : undefined;
  const pdf =
    importedPdf ?? (await printer.renderPdf(renderItemHtml(item, pageContents, formatter)));
  return (await exportFiles.createFile(`${getItemBaseName(item, formatter)}.pdf`, pdf)).uri;
}
