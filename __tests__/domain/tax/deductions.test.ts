import { calculateBreakdown } from '@/__tests__/support/testHouseholds';

describe('standard deduction', () => {
  test.each([
    ['has no addition at age 64', { taxpayerAge: 64 }, 16_100_00],
    ['has an addition at age 65', { taxpayerAge: 65 }, 18_150_00],
    ['has no addition for an undefined age', { taxpayerAge: undefined }, 16_100_00],
    [
      'has an addition per spouse',
      { filingStatus: 'mfj', taxpayerAge: 65, spouseAge: 65 },
      35_500_00,
    ],
    ['ignores spouseAge on a separate return', { filingStatus: 'mfs', spouseAge: 65 }, 16_100_00],
  ])('%s', (_title, household, expectedCents) => {
    expect(calculateBreakdown(household).standardDeductionCents).toBe(expectedCents);
  });

  test.each([
    ['standard', 16_100_00],
    ['itemized', 16_100_01],
  ])('the method is %s for itemizedCents of %i', (deductionMethod, itemizedCents) => {
    expect(calculateBreakdown({ itemizedCents })).toMatchObject({
      deductionMethod,
      deductionCents: itemizedCents,
    });
  });
});

describe('donations without itemizing', () => {
  test.each([
    ['count in full below the maximum', { cashDonationCents: 999_99 }, 999_99],
    ['count up to $1,000', { cashDonationCents: 1_000_01 }, 1_000_00],
    ['count up to $2,000 jointly', { filingStatus: 'mfj', cashDonationCents: 2_000_01 }, 2_000_00],
    ['do not count before 2026', { taxYear: 2025, cashDonationCents: 500_00 }, 0],
  ])('%s', (_title, household, expectedCents) => {
    expect(calculateBreakdown(household).nonItemizerDonationCents).toBe(expectedCents);
  });
});

describe('itemized donations at an AGI of $100,000', () => {
  test.each([
    ['do not count up to 0.5% of AGI', { cashDonationCents: 500_00 }, 0],
    ['count above 0.5% of AGI', { cashDonationCents: 500_01 }, 1],
    ['have no floor before 2026', { taxYear: 2025, cashDonationCents: 500_00 }, 500_00],
    ['count up to 60% of AGI', { cashDonationCents: 70_000_00 }, 60_000_00],
  ])('%s', (_title, household, expectedCents) => {
    const breakdown = calculateBreakdown({ wagesCents: 100_000_00, ...household });

    expect(breakdown.itemizedDeductionCents).toBe(expectedCents);
  });
});

describe('senior deduction', () => {
  test.each([
    ['is 0 at age 64', { taxpayerAge: 64 }, 0],
    ['is $6,000 at the phase-out start', { wagesCents: 75_000_00 }, 6_000_00],
    ['decreases by 6% of the excess AGI', { wagesCents: 75_100_00 }, 5_994_00],
    ['is not negative', { wagesCents: 175_100_00 }, 0],
    ['applies to each spouse', { filingStatus: 'mfj', spouseAge: 65 }, 12_000_00],
    ['is 0 on a separate return', { filingStatus: 'mfs' }, 0],
    ['is 0 before 2025', { taxYear: 2024 }, 0],
  ])('%s', (_title, household, expectedCents) => {
    const breakdown = calculateBreakdown({ taxpayerAge: 65, ...household });

    expect(breakdown.seniorDeductionCents).toBe(expectedCents);
  });
});

describe('tips deduction', () => {
  test.each([
    ['is at most $25,000', { qualifiedTipsCents: 25_000_01 }, 25_000_00],
    ['ignores an incomplete $1,000 of excess AGI', { wagesCents: 150_999_99 }, 5_000_00],
    ['decreases by $100 per complete $1,000', { wagesCents: 151_000_00 }, 4_900_00],
    ['is not negative', { wagesCents: 201_000_00 }, 0],
    ['is 0 on a separate return', { filingStatus: 'mfs' }, 0],
    ['is 0 before 2025', { taxYear: 2024 }, 0],
  ])('%s', (_title, household, expectedCents) => {
    const breakdown = calculateBreakdown({
      wagesCents: 50_000_00,
      qualifiedTipsCents: 5_000_00,
      ...household,
    });

    expect(breakdown.tipsDeductionCents).toBe(expectedCents);
  });
});

describe('overtime deduction', () => {
  test.each([
    ['is at most $12,500', {}, 12_500_00],
    ['is at most $25,000 on a joint return', { filingStatus: 'mfj' }, 25_000_00],
    ['applies the phase-out after the maximum', { wagesCents: 151_000_00 }, 12_400_00],
  ])('%s', (_title, household, expectedCents) => {
    const breakdown = calculateBreakdown({
      wagesCents: 120_000_00,
      qualifiedOvertimeCents: 26_000_00,
      ...household,
    });

    expect(breakdown.overtimeDeductionCents).toBe(expectedCents);
  });
});

describe('business income deduction', () => {
  test.each([
    ['is 20% of profit net of half the self-employment tax', 20_000_00, 50_000_00, 3_717_41],
    ['is limited to 20% of taxable income', 20_000_00, 0, 497_41],
    ['has no minimum for business income of $999.98', 1_076_00, 50_000_00, 200_00],
    ['has a minimum of $400 for business income of $1,000', 1_076_02, 50_000_00, 400_00],
    ['has the minimum without taxable income', 5_000_00, 0, 400_00],
  ])('%s', (_title, selfEmploymentIncomeCents, wagesCents, expectedCents) => {
    const breakdown = calculateBreakdown({ selfEmploymentIncomeCents, wagesCents });

    expect(breakdown.businessIncomeDeductionCents).toBe(expectedCents);
  });
});
