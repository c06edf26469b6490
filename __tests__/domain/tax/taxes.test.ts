import { calculateBreakdown } from '@/__tests__/support/testHouseholds';
import { getTaxParameters } from '@/domain/tax';
import { applyRate } from '@/domain/tax/arithmetic';
import { calculateIncomeTax } from '@/domain/tax/provisions/incomeTax';

test('applyRate rounds up a half cent that binary floating point would round down', () => {
  expect(applyRate(90, 0.35)).toBe(32);
});

describe('income tax', () => {
  test.each([
    ['is 0 without taxable income', 0, 0],
    ['is 10% through the first bracket', 12_400_00, 1_240_00],
    ['takes 12% of only the dollar above the first bracket', 12_401_00, 1_240_12],
    ['sums the six lower brackets', 640_600_00, 192_979_25],
    ['takes 37% without an upper bound', 1_640_600_00, 562_979_25],
  ])('%s', (_title, taxableIncomeCents, expectedCents) => {
    expect(calculateIncomeTax(taxableIncomeCents, getTaxParameters(2026).brackets.single)).toBe(
      expectedCents,
    );
  });
});

describe('self-employment tax', () => {
  test.each([
    ['is 0 for net earnings of $399.99', 433_12, 0, 0],
    ['is 15.3% of net earnings of $400', 433_13, 0, 61_20],
    ['takes 12.4% of only the unused wage base', 10_000_00, 183_500_00, 391_82],
    ['is only the 2.9% once wages reach the wage base', 10_000_00, 184_500_00, 267_82],
  ])('%s', (_title, selfEmploymentIncomeCents, wagesCents, expectedCents) => {
    const breakdown = calculateBreakdown({ selfEmploymentIncomeCents, wagesCents });

    expect(breakdown.selfEmploymentTaxCents).toBe(expectedCents);
  });

  test('reduces AGI by half of its amount', () => {
    expect(calculateBreakdown({ selfEmploymentIncomeCents: 433_13 }).agiCents).toBe(433_13 - 30_60);
  });
});

describe('Additional Medicare tax', () => {
  test.each([
    ['is 0 at the threshold', { wagesCents: 200_000_00 }, 0],
    ['is 0.9% of the excess', { wagesCents: 200_100_00 }, 90],
    [
      'has a lower threshold on a separate return',
      { filingStatus: 'mfs', wagesCents: 125_100_00 },
      90,
    ],
    [
      'counts net earnings',
      { wagesCents: 200_000_00, selfEmploymentIncomeCents: 20_000_00 },
      166_23,
    ],
  ])('%s', (_title, household, expectedCents) => {
    expect(calculateBreakdown(household).additionalMedicareTaxCents).toBe(expectedCents);
  });
});

describe('the taxable part of $20,000 of Social Security benefits', () => {
  test.each([
    ['is 0 at the base amount', { otherIncomeCents: 15_000_00 }, 0],
    ['is 50% of the excess over the base amount', { otherIncomeCents: 15_100_00 }, 50_00],
    ['adds 85% above the adjusted base amount', { otherIncomeCents: 24_100_00 }, 4_585_00],
    ['is at most 85% of the benefits', { otherIncomeCents: 90_000_00 }, 17_000_00],
    ['has thresholds of 0 on a separate return', { filingStatus: 'mfs' }, 8_500_00],
  ])('%s', (_title, household, expectedCents) => {
    const breakdown = calculateBreakdown({ socialSecurityBenefitsCents: 20_000_00, ...household });

    expect(breakdown.taxableSocialSecurityCents).toBe(expectedCents);
  });
});
