import type { ItemCategory } from '@/domain/items/categories';
import { type CapturedItem, ITEM_KINDS } from '@/domain/items/item';
import type { Subtotal, YearSummary } from '@/domain/items/yearSummary';
import type { ItemFormatter } from '@/utils/formatItem';
import { formatMoney } from '@/utils/formatMoney';

import { renderDocument, renderTable, renderText } from './html';

export function renderSummaryHtml(summary: YearSummary, formatter: ItemFormatter): string {
  const { t } = formatter;
  const itemNumbers = new Map(summary.items.map((item, itemIndex) => [item, itemIndex + 1]));

  function renderSubtotals(title: string, subtotals: Subtotal[]): string {
    if (subtotals.length === 0) return '';
    const table = renderTable(
      [
        { widthPercent: 60 },
        { widthPercent: 20, align: 'right' },
        { widthPercent: 20, align: 'right' },
      ],
      subtotals.map(({ key, itemCount, amountCents }) => [
        key,
        t('summary.itemCount', { count: itemCount }),
        // A form captured without an amount must not read as $0.00 of income.
        amountCents > 0 ? formatMoney(amountCents) : '',
      ]),
    );
    return renderText('h2', title) + table;
  }

  function translateCategory(subtotal: Subtotal<ItemCategory>): Subtotal {
    return { ...subtotal, key: t(`capture.categories.${subtotal.key}`) };
  }

  function renderItems(items: CapturedItem[]): string {
    return renderTable(
      [
        { title: t('capture.fields.number'), widthPercent: 7 },
        { title: t('capture.form.date'), widthPercent: 17 },
        { title: t('capture.fields.name'), widthPercent: 39 },
        { title: t('capture.form.category'), widthPercent: 20 },
        { title: t('capture.form.amount'), widthPercent: 17, align: 'right' },
      ],
      items.map((item) => [
        String(itemNumbers.get(item)),
        formatter.formatDate(item.date),
        [formatter.formatTitle(item), item.note].filter(Boolean).join('\n'),
        formatter.formatCategory(item),
        formatter.formatAmount(item) ?? '',
      ]),
    );
  }

  const kindSubtotals = ITEM_KINDS.map((kind) => ({
    key: t(`capture.kindPlurals.${kind}`),
    itemCount: summary.items.filter((item) => item.kind === kind).length,
    amountCents: summary.totalsByKind[kind],
  }));
  const sections = [
    renderText('p', t('summary.export.introduction')),
    renderSubtotals(t('summary.byKind'), kindSubtotals),
    renderSubtotals(t('summary.byCategory'), summary.expenseCategories.map(translateCategory)),
    renderSubtotals(t('summary.byCharity'), summary.charities),
    renderSubtotals(
      t('capture.kindPlurals.document'),
      summary.documentCategories.map(translateCategory),
    ),
  ];
  if (summary.unacknowledgedGifts.length > 0) {
    sections.push(
      renderText('h2', t('summary.unacknowledged', { count: summary.unacknowledgedGifts.length })),
      renderText('p', t('capture.acknowledgment.rule')),
      renderItems(summary.unacknowledgedGifts),
    );
  }
  if (summary.isForm8283Required) {
    sections.push(
      renderText('h2', t('summary.form8283.title')),
      renderText('p', t('summary.form8283.message')),
    );
  }
  sections.push(renderText('h2', t('summary.export.allItems')), renderItems(summary.items));
  return renderDocument(t('summary.export.title', { taxYear: summary.taxYear }), sections);
}
