import { type CalendarDate, getYear } from '@/domain/calendarDate';
import { BUNDLED_TAX_PARAMETERS, findTaxParameters } from '@/domain/tax';
import { type TaxParameters, taxParametersSchema } from '@/domain/tax/taxParameters';

/** Returns the previous year through April 15, then the current year. */
export function getDefaultTaxYear(today: CalendarDate): number {
  const year = getYear(today);
  return today <= `${year}-04-15` ? year - 1 : year;
}

/**
 * Returns one parameter set per tax year, newest first. A served set replaces the bundled one. A
 * served set that fails the schema needs a newer calculation, so it is skipped.
 */
export function mergeTaxParameters(servedValues: readonly unknown[]): TaxParameters[] {
  const servedSets = servedValues.flatMap(
    (value) => taxParametersSchema.safeParse(value).data ?? [],
  );
  const remainingBundledSets = BUNDLED_TAX_PARAMETERS.filter(
    ({ taxYear }) => !findTaxParameters(servedSets, taxYear),
  );
  return [...servedSets, ...remainingBundledSets].sort(
    (first, second) => second.taxYear - first.taxYear,
  );
}
