import { type CalendarDate, getYear } from '@/domain/calendarDate';
import { parseAmountCents, validateAmountText } from '@/domain/money';
import { type FieldErrors, trimToNull, validateOptionalText } from '@/domain/validation';

import { getDefaultCategory, type ItemCategory } from './categories';
import { type ItemFields, type ItemKind, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './item';
import { validatePageCount } from './page';

export interface ItemFormValues {
  kind: ItemKind;
  date: CalendarDate;
  amount: string;
  payee: string;
  charityName: string;
  category: ItemCategory | null;
  note: string;
  pageFileNames: string[];
}

export function createEmptyItemForm(today: CalendarDate): ItemFormValues {
  return {
    kind: 'donation',
    date: today,
    amount: '',
    payee: '',
    charityName: '',
    category: getDefaultCategory('donation'),
    note: '',
    pageFileNames: [],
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
    pageFileNames: validatePageCount(values.pageFileNames.length),
    amount: isDonation ? validateDonationAmount(values.amount) : validateAmountText(values.amount),
    charityName: isDonation ? validateCharityName(values.charityName) : undefined,
    payee: isDonation ? undefined : validateOptionalText(values.payee, MAX_NAME_LENGTH),
    note: validateOptionalText(values.note, MAX_NOTE_LENGTH),
  };
}

/** Converts `values` that passed `validateItemForm`. */
export function toItemFields(values: ItemFormValues): ItemFields {
  const isDonation = values.kind === 'donation';
  return {
    kind: values.kind,
    taxYear: getYear(values.date),
    date: values.date,
    amountCents: parseAmountCents(values.amount),
    payee: isDonation ? null : trimToNull(values.payee),
    charityName: isDonation ? trimToNull(values.charityName) : null,
    category: values.category,
    note: trimToNull(values.note),
  };
}
