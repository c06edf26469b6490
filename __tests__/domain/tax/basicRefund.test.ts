import { buildTaxInput } from '@/__tests__/support/testHouseholds';
import { calculateBasicRefund, getTaxParameters } from '@/domain/tax';

test.each([
  ['subtracts the bracket tax from the withheld tax', {}, 2_380_00],
  ['is negative when the tax exceeds the withheld tax', { withheldCents: 0 }, -2_620_00],
  ['has no negative taxable income', { wagesCents: 10_000_00 }, 5_000_00],
  ['credits $2,000 for a child under 17', { childrenUnder17Count: 1 }, 4_380_00],
  ['credits $2,000 for an older child', { olderQualifyingChildCount: 1 }, 4_380_00],
  ['credits $2,000 for an other dependent', { otherDependentCount: 1 }, 4_380_00],
  ['limits the credit to the tax', { childrenUnder17Count: 2 }, 5_000_00],
  ['adds other income', { otherIncomeCents: 1_000_00 }, 2_260_00],
  ['treats profit as other income', { selfEmploymentIncomeCents: 1_000_00 }, 2_260_00],
  ['ignores itemized deductions below the standard one', { itemizedCents: 16_000_00 }, 2_380_00],
  ['itemizes donations', { itemizedCents: 16_000_00, cashDonationCents: 1_100_00 }, 2_500_00],
  ['ignores Social Security', { socialSecurityBenefitsCents: 30_000_00 }, 2_380_00],
  ['ignores age', { taxpayerAge: 70 }, 2_380_00],
])('%s', (_title, household, expectedCents) => {
  const input = buildTaxInput({ wagesCents: 40_000_00, withheldCents: 5_000_00, ...household });

  expect(calculateBasicRefund(input, getTaxParameters(2026))).toBe(expectedCents);
});
