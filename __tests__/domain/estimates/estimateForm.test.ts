import { toTaxInput } from '@/domain/estimates/estimate';
import { createEmptyEstimateForm, toEstimateInput } from '@/domain/estimates/estimateForm';
import { validateEstimateForm } from '@/domain/estimates/estimateValidation';
import { BUNDLED_TAX_PARAMETERS } from '@/domain/tax';

const buildValues = (overrides) => ({ ...createEmptyEstimateForm(2026), ...overrides });
const validateValues = (overrides) =>
  validateEstimateForm(buildValues(overrides), BUNDLED_TAX_PARAMETERS);
const convertValues = (overrides) => toTaxInput(toEstimateInput(buildValues(overrides)));

test.each([
  {},
  { wages: '10,000,000', dependents: '15' },
  { dependents: ' ２ ' },
  { wages: '100', tips: '60', overtimePay: '40' },
  { dependents: '3', childrenUnder17: '1', olderChildren: '1', otherDependents: '1' },
])('accepts %j', (values) => {
  expect(validateValues(values)).toEqual({});
});

test.each([
  'wages',
  'withheld',
  'otherIncome',
  'itemized',
  'tips',
  'overtimePay',
  'selfEmploymentIncome',
  'socialSecurityBenefits',
  'cashDonations',
])('rejects %s above $10,000,000', (name) => {
  const errors = validateValues({ deductionMethod: 'itemized', [name]: '10,000,000.01' });

  expect(errors).toEqual({ [name]: 'amount_too_large' });
});

test.each(['16', '-1', '1.5', 'two'])('rejects the dependent count %s', (dependents) => {
  expect(validateValues({ dependents })).toEqual({ dependents: 'dependent_count_invalid' });
});

test('rejects an invalid count in a dependent group', () => {
  expect(validateValues({ dependents: '2', olderChildren: 'x' })).toEqual({
    olderChildren: 'dependent_count_invalid',
  });
});

test.each([{ childrenUnder17: '1' }, { olderChildren: '3' }])(
  'rejects the groups %j for two dependents',
  (groups) => {
    expect(validateValues({ dependents: '2', ...groups })).toEqual({
      childrenUnder17: 'dependent_groups_mismatch',
    });
  },
);

test.each(['taxpayerAge', 'spouseAge'])('rejects a birth year as %s', (name) => {
  expect(validateValues({ filingStatus: 'mfj', [name]: '1990' })).toEqual({
    [name]: 'age_invalid',
  });
});

test('rejects tips and overtime whose sum exceeds wages', () => {
  expect(validateValues({ wages: '100', tips: '60', overtimePay: '40.01' })).toEqual({
    tips: 'tips_and_overtime_above_wages',
    overtimePay: 'tips_and_overtime_above_wages',
  });
});

test('does not compare tips with invalid wages', () => {
  expect(validateValues({ wages: '-100', tips: '60' })).toEqual({ wages: 'amount_negative' });
});

test('rejects an unsupported tax year', () => {
  expect(validateValues({ taxYear: 2022 })).toEqual({ taxYear: 'tax_year_unsupported' });
});

test('does not validate hidden fields', () => {
  expect(validateValues({ itemized: 'x', spouseAge: 'x', olderChildren: 'x' })).toEqual({});
});

test('does not convert hidden fields', () => {
  const values = buildValues({
    itemized: '20000',
    spouseAge: '70',
    olderChildren: '1',
    overtimePayType: 'doubleTime',
  });

  expect(toEstimateInput(values)).toEqual(toEstimateInput(buildValues({})));
});

test('counts the remaining dependents as under 17 when that field is blank', () => {
  expect(convertValues({ dependents: '3', otherDependents: '1' }).childrenUnder17Count).toBe(2);
});

test('takes a third of overtime pay as the premium by default', () => {
  expect(convertValues({ overtimePay: '3,000' }).qualifiedOvertimeCents).toBe(1_000_00);
});

test.each([
  ['timeAndAHalf', 333_33],
  ['doubleTime', 250_00],
  ['reportedPremium', 1_000_00],
])('the premium in $1,000 of type %s is %i cents', (overtimePayType, expectedCents) => {
  const input = convertValues({ overtimePay: '1000', overtimePayType });

  expect(input.qualifiedOvertimeCents).toBe(expectedCents);
});
