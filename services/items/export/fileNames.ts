import type { CapturedItem } from '@/domain/items/item';
import { removeAccents } from '@/domain/items/itemSearch';
import { getFileExtension } from '@/domain/items/page';
import type { ItemFormatter } from '@/utils/formatItem';

const MAX_SEGMENT_LENGTH = 40;

/** Keeps only ASCII letters and digits, which every file system and ZIP reader accepts. */
export function toFileNameSegment(text: string): string {
  return removeAccents(text)
    .replace(/['’]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_SEGMENT_LENGTH)
    .replace(/^-|-$/g, '');
}

/** Returns "2026-12-14_Caritas-del-Valle_Money". */
export function getItemBaseName(item: CapturedItem, formatter: ItemFormatter): string {
  const segments = [item.date, formatter.formatTitle(item), formatter.formatCategory(item)];
  return [...new Set(segments)].map(toFileNameSegment).filter(Boolean).join('_');
}

/** Returns a page's path in the ZIP. `itemIndex` numbers the item as the CSV and summary do. */
export function getPagePath(
  item: CapturedItem,
  itemIndex: number,
  pageIndex: number,
  formatter: ItemFormatter,
): string {
  const directoryName = toFileNameSegment(formatter.t(`capture.kindPlurals.${item.kind}`));
  const itemNumber = String(itemIndex + 1).padStart(3, '0');
  const pageSuffix = item.pages.length > 1 ? `_p${pageIndex + 1}` : '';
  const baseName = `${itemNumber}_${getItemBaseName(item, formatter)}${pageSuffix}`;
  return `${directoryName}/${baseName}.${getFileExtension(item.pageMimeType)}`;
}
