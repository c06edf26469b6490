import { BUNDLED_TAX_PARAMETERS, getTaxParameters } from '@/domain/tax';
import { taxParametersSchema } from '@/domain/tax/taxParameters';

test.each([2023, 2024, 2025, 2026, 2027])('returns the parameters of %i', (taxYear) => {
  expect(getTaxParameters(taxYear).taxYear).toBe(taxYear);
});

test('throws an error that names an unsupported year and the supported years', () => {
  expect(() => getTaxParameters(2022)).toThrow(
    'taxYear (2022) is unsupported; expected one of 2023, 2024',
  );
});

describe.each(BUNDLED_TAX_PARAMETERS)('tax year $taxYear', (parameters) => {
  test('matches the schema', () => {
    expect(taxParametersSchema.parse(parameters)).toEqual(parameters);
  });

  test.each(Object.entries(parameters.brackets))(
    'has ascending %s brackets',
    (_status, brackets) => {
      const bounds = brackets.map(({ lowerBoundCents }) => lowerBoundCents);

      expect(bounds).toEqual([...bounds].sort((first, second) => first - second));
    },
  );
});
