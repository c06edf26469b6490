import { getYear } from '@/domain/calendarDate';

import type { ItemCategory } from './categories';
import { type ItemFields, MIN_ITEM_DATE } from './item';

const YEAR_END_FORMS: ItemCategory[] = ['w2', 'form_1099', 'form_1098', 'form_1095'];
const SELECTABLE_PRIOR_YEAR_COUNT = 6;

/** Returns the year of `date`. A year-end form dated January to April reports the previous year. */
export function getDefaultTaxYear({
  date,
  category,
}: Pick<ItemFields, 'date' | 'category'>): number {
  const year = getYear(date);
  const reportsPreviousYear =
    YEAR_END_FORMS.some((form) => form === category) && date <= `${year}-04-30`;
  return reportsPreviousYear ? Math.max(year - 1, getYear(MIN_ITEM_DATE)) : year;
}

/** Returns the recent years, newest first, extended to include `selectedYear`. */
export function listSelectableTaxYears(currentYear: number, selectedYear: number): number[] {
  const lastYear = Math.max(currentYear, selectedYear);
  const firstYear = Math.min(currentYear - SELECTABLE_PRIOR_YEAR_COUNT, selectedYear);
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => lastYear - index);
}
