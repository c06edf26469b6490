import { unparse } from 'papaparse';

import { type CapturedItem, formatItemAmount, getItemName } from '@/domain/items/item';
import type { ItemFormatter } from '@/utils/formatItem';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;

export interface ExportedItem {
  item: CapturedItem;
  pagePaths: string[];
}

export function renderItemsCsv(exportedItems: ExportedItem[], formatter: ItemFormatter): string {
  const { t } = formatter;
  const fields = [
    t('capture.fields.number'),
    t('capture.form.date'),
    t('capture.form.taxYear'),
    t('capture.form.kind'),
    t('capture.form.category'),
    t('capture.fields.name'),
    t('capture.form.amount'),
    t('capture.fields.acknowledgment'),
    t('capture.fields.note'),
    t('capture.fields.files'),
  ];
  const data = exportedItems.map(({ item, pagePaths }, itemIndex) => [
    itemIndex + 1,
    item.date,
    item.taxYear,
    t(`capture.kinds.${item.kind}`),
    item.category && formatter.formatCategory(item),
    getItemName(item),
    formatItemAmount(item.amountCents),
    formatter.formatAcknowledgment(item),
    item.note,
    pagePaths.join(' '),
  ]);
  return (
    BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN, quotes: true })
  );
}
