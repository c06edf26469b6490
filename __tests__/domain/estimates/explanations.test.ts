import { buildEstimateInput } from '@/dev/seed/estimates';
import { calculateEstimate } from '@/domain/estimates/estimateResult';
import {
  isAgeAssumed,
  listDifferenceReasons,
  listLimitations,
} from '@/domain/estimates/explanations';
import { getTaxParameters } from '@/domain/tax';

const calculateResult = (overrides) =>
  calculateEstimate(buildEstimateInput(overrides), getTaxParameters(2026));

test.each([
  [{}, []],
  [{ wagesCents: 10_000_00 }, ['earnedIncomeCredit']],
  [
    { wagesCents: 10_000_00, childrenUnder17Count: 1 },
    ['earnedIncomeCredit', 'additionalChildTaxCredit'],
  ],
  [{ otherDependentCount: 1 }, ['dependentCredit']],
  [{ selfEmploymentIncomeCents: 12_000_00 }, ['selfEmploymentTax', 'deductions']],
  [{ wagesCents: 250_000_00 }, ['additionalMedicareTax']],
  [{ socialSecurityBenefitsCents: 10_000_00 }, ['socialSecurity']],
  [{ qualifiedTipsCents: 1_000_00 }, ['deductions']],
])('the difference reasons for %j are %j', (household, expectedReasons) => {
  expect(listDifferenceReasons(calculateResult(household))).toEqual(expectedReasons);
});

test('lists only the general limitations for a household without income', () => {
  expect(listLimitations(calculateResult({ wagesCents: 0 }))).toEqual([
    'stateTax',
    'otherCredits',
    'investmentRates',
    'specialSituations',
  ]);
});

test.each([
  ['dependentBenefits', { childrenUnder17Count: 1 }],
  ['investmentIncomeLimit', { wagesCents: 10_000_00 }],
  ['separateReturn', { filingStatus: 'mfs' }],
  ['jointWageBase', { filingStatus: 'mfj', selfEmploymentIncomeCents: 180_000_00 }],
  ['businessIncomeLimit', { selfEmploymentIncomeCents: 250_000_00 }],
  ['medicareWithholding', { wagesCents: 200_000_01 }],
  ['taxTables', { wagesCents: 40_000_00 }],
])('lists the limitation %s for %j', (limitation, household) => {
  expect(listLimitations(calculateResult(household))).toContain(limitation);
});

test.each([
  [true, {}],
  [false, { taxpayerAge: 30 }],
  [true, { taxpayerAge: 30, filingStatus: 'mfj' }],
])('isAgeAssumed is %s for %j', (expected, household) => {
  expect(isAgeAssumed(calculateResult(household))).toBe(expected);
});
