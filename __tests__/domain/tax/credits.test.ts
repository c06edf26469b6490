import { calculateBreakdown } from '@/__tests__/support/testHouseholds';

describe('earned income credit with a child', () => {
  test.each([
    ['phases in at 34% of earned income', { wagesCents: 10_000_00 }, 3_400_00],
    ['is the maximum at the phase-out start', {}, 4_427_00],
    ['phases out at 15.98%', { wagesCents: 23_990_00 }, 4_411_02],
    ['phases out on unearned income too', { otherIncomeCents: 100_00 }, 4_411_02],
    ['is not negative', { wagesCents: 51_600_00 }, 0],
    ['counts an older child', { olderQualifyingChildCount: 1 }, 7_316_00],
    ['does not count an other dependent', { otherDependentCount: 1 }, 4_427_00],
    ['counts at most three children', { childrenUnder17Count: 4 }, 8_231_00],
    ['is 0 on a separate return', { filingStatus: 'mfs' }, 0],
  ])('%s', (_title, household, expectedCents) => {
    const breakdown = calculateBreakdown({
      childrenUnder17Count: 1,
      wagesCents: 23_890_00,
      ...household,
    });

    expect(breakdown.earnedIncomeCreditCents).toBe(expectedCents);
  });
});

describe('earned income credit without a child', () => {
  test.each([
    ['is 0 at age 24', { taxpayerAge: 24 }, 0],
    ['applies at age 25', { taxpayerAge: 25 }, 664_00],
    ['applies at age 64', { taxpayerAge: 64 }, 664_00],
    ['is 0 at age 65', { taxpayerAge: 65 }, 0],
    ['applies for an undefined age', { taxpayerAge: undefined }, 664_00],
    ['needs only one eligible spouse', { filingStatus: 'mfj', spouseAge: 22 }, 664_00],
  ])('%s', (_title, household, expectedCents) => {
    const breakdown = calculateBreakdown({ wagesCents: 10_000_00, ...household });

    expect(breakdown.earnedIncomeCreditCents).toBe(expectedCents);
  });
});

describe('nonrefundable dependent credit', () => {
  test.each([
    ['is $2,200 for a child at the phase-out start', {}, 2_200_00],
    ['adds $500 for an older child', { olderQualifyingChildCount: 1 }, 2_700_00],
    ['adds $500 for an other dependent', { otherDependentCount: 1 }, 2_700_00],
    ['decreases by $50 for part of $1,000 of excess AGI', { wagesCents: 200_000_01 }, 2_150_00],
    ['decreases by $50 for exactly $1,000', { wagesCents: 201_000_00 }, 2_150_00],
    ['is limited to the income tax', { wagesCents: 17_100_00 }, 100_00],
    [
      'does not offset self-employment tax',
      { wagesCents: 0, selfEmploymentIncomeCents: 10_000_00 },
      0,
    ],
  ])('%s', (_title, household, expectedCents) => {
    const breakdown = calculateBreakdown({
      childrenUnder17Count: 1,
      wagesCents: 200_000_00,
      ...household,
    });

    expect(breakdown.nonrefundableCreditCents).toBe(expectedCents);
  });
});

describe('additional child tax credit', () => {
  test.each([
    ['is 0 at earned income of $2,500', { wagesCents: 2_500_00 }, 0],
    ['is 15% of earned income above $2,500', { wagesCents: 2_600_00 }, 15_00],
    ['is at most $1,700 per child', { wagesCents: 16_000_00 }, 1_700_00],
    ['is at most the unused dependent credit', { wagesCents: 26_100_00 }, 1_200_00],
  ])('%s', (_title, household, expectedCents) => {
    const breakdown = calculateBreakdown({ childrenUnder17Count: 1, ...household });

    expect(breakdown.additionalChildTaxCreditCents).toBe(expectedCents);
  });

  test.each([
    ['does not use payroll tax with two children', 2, 'mfs', 0],
    ['uses payroll tax with three children', 3, 'mfs', 153_00],
    ['subtracts the earned income credit from payroll tax', 3, 'single', 0],
  ])('%s', (_title, childrenUnder17Count, filingStatus, expectedCents) => {
    const breakdown = calculateBreakdown({
      wagesCents: 2_000_00,
      childrenUnder17Count,
      filingStatus,
    });

    expect(breakdown.additionalChildTaxCreditCents).toBe(expectedCents);
  });
});
