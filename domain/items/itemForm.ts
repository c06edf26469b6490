import { type CalendarDate, calendarDateSchema } from '@/domain/calendarDate';
import { parseAmountCents, validateAmountText } from '@/domain/money';
import { type FieldErrors, trimToNull, validateOptionalText } from '@/domain/validation';
import { z } from '@/domain/zod';

import { CATEGORIES_BY_KIND, getDefaultCategory, getKnownCategory } from './categories';
import {
  formatItemAmount,
  getItemName,
  ITEM_KINDS,
  type ItemContent,
  type ItemFields,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from './item';
import { JPEG_MIME_TYPE, pageMimeTypeSchema, pageReferenceSchema, validatePageCount } from './page';
import { getDefaultTaxYear } from './taxYear';

export const itemFormValuesSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  date: calendarDateSchema,
  /** Null while the tax year follows the date and the category. */
  selectedTaxYear: z.nullable(z.int()),
  amount: z.string(),
  payee: z.string(),
  charityName: z.string(),
  category: z.nullable(z.enum(Object.values(CATEGORIES_BY_KIND).flat())),
  note: z.string(),
  hasAcknowledgment: z.boolean(),
  transactionId: z.nullable(z.string()),
  pages: z.array(pageReferenceSchema),
  pageMimeType: pageMimeTypeSchema,
});
export type ItemFormValues = z.infer<typeof itemFormValuesSchema>;

/** The initial values of a new item. The sign of `amountCents` is ignored. */
export type ItemPrefill = Partial<
  Pick<ItemFields, 'kind' | 'payee' | 'date' | 'amountCents' | 'transactionId'>
>;

/** Sets both names, so that `name` survives a change of kind. */
function createNameValues(name?: string | null): Pick<ItemFormValues, 'payee' | 'charityName'> {
  return { payee: name ?? '', charityName: name ?? '' };
}

export function createItemFormValues(
  today: CalendarDate,
  prefill: ItemPrefill = {},
): ItemFormValues {
  const { kind = 'donation', date = today, amountCents = null, transactionId = null } = prefill;
  return {
    kind,
    date,
    selectedTaxYear: null,
    amount: formatItemAmount(amountCents && Math.abs(amountCents)),
    ...createNameValues(prefill.payee),
    category: getDefaultCategory(kind),
    note: '',
    hasAcknowledgment: false,
    transactionId,
    pages: [],
    pageMimeType: JPEG_MIME_TYPE,
  };
}

export function toItemFormValues(item: ItemContent): ItemFormValues {
  return {
    kind: item.kind,
    date: item.date,
    selectedTaxYear: item.taxYear === getDefaultTaxYear(item) ? null : item.taxYear,
    amount: formatItemAmount(item.amountCents),
    ...createNameValues(getItemName(item)),
    category: getKnownCategory(item),
    note: item.note ?? '',
    hasAcknowledgment: item.hasAcknowledgment,
    transactionId: item.transactionId,
    pages: item.pages,
    pageMimeType: item.pageMimeType,
  };
}

function validateDonationAmount(text: string): string | undefined {
  return (
    validateAmountText(text) ?? (parseAmountCents(text) ? undefined : 'donation_amount_required')
  );
}

function validateCharityName(text: string): string | undefined {
  return text.trim() === '' ? 'charity_required' : validateOptionalText(text, MAX_NAME_LENGTH);
}

export function validateItemForm(values: ItemFormValues): FieldErrors<ItemFormValues> {
  const isDonation = values.kind === 'donation';
  return {
    pages: validatePageCount(values.pages.length),
    amount: isDonation ? validateDonationAmount(values.amount) : validateAmountText(values.amount),
    charityName: isDonation ? validateCharityName(values.charityName) : undefined,
    payee: isDonation ? undefined : validateOptionalText(values.payee, MAX_NAME_LENGTH),
    note: validateOptionalText(values.note, MAX_NOTE_LENGTH),
  };
}

/** The result is a valid item only if `values` passed `validateItemForm`. */
export function toItemContent(values: ItemFormValues): ItemContent {
  const isDonation = values.kind === 'donation';
  return {
    kind: values.kind,
    taxYear: values.selectedTaxYear ?? getDefaultTaxYear(values),
    date: values.date,
    amountCents: parseAmountCents(values.amount),
    payee: isDonation ? null : trimToNull(values.payee),
    charityName: isDonation ? trimToNull(values.charityName) : null,
    category: values.category,
    note: trimToNull(values.note),
    hasAcknowledgment: isDonation && values.hasAcknowledgment,
    transactionId: values.transactionId,
    pages: values.pages,
    pageMimeType: values.pageMimeType,
  };
}
