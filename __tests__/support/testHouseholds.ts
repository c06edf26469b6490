import { calculateDetailedRefund, getTaxParameters } from '@/domain/tax';

/** Defaults to a single filer aged 40 in 2026, with no dependents and no income. */
export function buildTaxInput(overrides) {
  return {
    taxYear: 2026,
    filingStatus: 'single',
    taxpayerAge: 40,
    childrenUnder17Count: 0,
    olderQualifyingChildCount: 0,
    otherDependentCount: 0,
    wagesCents: 0,
    qualifiedTipsCents: 0,
    qualifiedOvertimeCents: 0,
    selfEmploymentIncomeCents: 0,
    socialSecurityBenefitsCents: 0,
    otherIncomeCents: 0,
    cashDonationCents: 0,
    itemizedCents: 0,
    withheldCents: 0,
    ...overrides,
  };
}

export function calculateBreakdown(overrides) {
  const input = buildTaxInput(overrides);
  return calculateDetailedRefund(input, getTaxParameters(input.taxYear));
}
