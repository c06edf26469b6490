import { getDefaultTaxYear, mergeTaxParameters } from '@/domain/estimates/taxYears';
import { BUNDLED_TAX_PARAMETERS, findTaxParameters, getTaxParameters } from '@/domain/tax';

const bundled2026 = getTaxParameters(2026);

test.each([
  ['2027-01-01', 2026],
  ['2027-04-15', 2026],
  ['2027-04-16', 2027],
  ['2027-12-31', 2027],
])('the default tax year on %s is %i', (today, expectedYear) => {
  expect(getDefaultTaxYear(today)).toBe(expectedYear);
});

test('returns the bundled parameters, newest first, when none are served', () => {
  expect(mergeTaxParameters([])).toEqual([...BUNDLED_TAX_PARAMETERS].reverse());
});

test('replaces a bundled year with the served one', () => {
  const served = { ...bundled2026, tipsDeduction: null };

  expect(mergeTaxParameters([served]).filter(({ taxYear }) => taxYear === 2026)).toEqual([served]);
});

test('adds a served year that is not bundled', () => {
  const served = { ...bundled2026, taxYear: 2099 };

  expect(mergeTaxParameters([served])[0]).toEqual(served);
});

test('skips a served year that has an unknown provision', () => {
  const served = { ...bundled2026, taxYear: 2099, renterCredit: { amountCents: 500_00 } };

  expect(findTaxParameters(mergeTaxParameters([served]), 2099)).toBeUndefined();
});

test('keeps the bundled year when the served one lacks a filing status', () => {
  const served = { ...bundled2026, standardDeductionCents: { single: 1 } };

  expect(findTaxParameters(mergeTaxParameters([served]), 2026)).toBe(bundled2026);
});
