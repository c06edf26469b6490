import type { TaxParameters } from './taxParameters';
import { TAX_PARAMETERS_2023 } from './years/2023';
import { TAX_PARAMETERS_2024 } from './years/2024';
import { TAX_PARAMETERS_2025 } from './years/2025';
import { TAX_PARAMETERS_2026 } from './years/2026';
import { TAX_PARAMETERS_2027 } from './years/2027';

/** In ascending order of tax year. */
export const BUNDLED_TAX_PARAMETERS: readonly TaxParameters[] = [
  TAX_PARAMETERS_2023,
  TAX_PARAMETERS_2024,
  TAX_PARAMETERS_2025,
  TAX_PARAMETERS_2026,
  TAX_PARAMETERS_2027,
];

export function findTaxParameters(
  parameterSets: readonly TaxParameters[],
  taxYear: number,
): TaxParameters | undefined {
  return parameterSets.find((parameters) => parameters.taxYear === taxYear);
}

export function describeUnsupportedTaxYear(taxYear: number): string {
  const supportedYears = BUNDLED_TAX_PARAMETERS.map((parameters) => parameters.taxYear);
  return `taxYear (${taxYear}) is unsupported; expected one of ${supportedYears.join(', ')}`;
}

/** Returns the bundled parameters. Throws a `RangeError` for an unsupported `taxYear`. */
export function getTaxParameters(taxYear: number): TaxParameters {
  const parameters = findTaxParameters(BUNDLED_TAX_PARAMETERS, taxYear);
  if (!parameters) throw new RangeError(describeUnsupportedTaxYear(taxYear));
  return parameters;
}
