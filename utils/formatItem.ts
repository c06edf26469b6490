import type { TFunction } from 'i18next';

import { getKnownCategory } from '@/domain/items/categories';
import { requiresAcknowledgment } from '@/domain/items/donationRecords';
import { getItemName, type ItemFields } from '@/domain/items/item';

import type { DateFormatter } from './formatDate';
import { formatMoney } from './formatMoney';

/** An item's text, shared by the screens and the exported files. */
export interface ItemFormatter extends Pick<DateFormatter, 'formatDate'> {
  t: TFunction;
  /** Returns the charity or payee, or else the kind. */
  formatTitle(item: ItemFields): string;
  /** Returns the category, or else the kind. */
  formatCategory(item: ItemFields): string;
  formatAmount(item: ItemFields): string | undefined;
  /** Returns undefined for an item that needs no acknowledgment. */
  formatAcknowledgment(item: ItemFields): string | undefined;
  /** Returns the fields that have a value, except the name and the note. */
  listDetails(item: ItemFields): { label: string; value: string }[];
}

export function createItemFormatter(t: TFunction, { formatDate }: DateFormatter): ItemFormatter {
  const formatter: ItemFormatter = {
    t,
    formatDate,
    formatTitle: (item) => getItemName(item) ?? t(`capture.kinds.${item.kind}`),
    formatAmount: ({ amountCents }) =>
      amountCents === null ? undefined : formatMoney(amountCents),

    formatCategory(item) {
      const category = getKnownCategory(item);
      return category ? t(`capture.categories.${category}`) : t(`capture.kinds.${item.kind}`);
    },

    formatAcknowledgment(item) {
      if (!requiresAcknowledgment(item)) return undefined;
      return t(`capture.acknowledgment.${item.hasAcknowledgment ? 'received' : 'missing'}`);
    },

    listDetails(item) {
      const details: [label: string, value: string | null | undefined][] = [
        [t('capture.form.kind'), t(`capture.kinds.${item.kind}`)],
        [t('capture.form.category'), item.category && formatter.formatCategory(item)],
        [t('capture.form.amount'), formatter.formatAmount(item)],
        [t('capture.form.date'), formatDate(item.date)],
        [t('capture.form.taxYear'), String(item.taxYear)],
        [t('capture.fields.acknowledgment'), formatter.formatAcknowledgment(item)],
      ];
      return details.flatMap(([label, value]) => (value ? [{ label, value }] : []));
    },
  };
  return formatter;
}
