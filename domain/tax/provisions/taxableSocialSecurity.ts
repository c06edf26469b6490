import { applyRate, calculateExcess } from '@/domain/tax/arithmetic';
import type { TaxInput } from '@/domain/tax/taxInput';
import type { TaxParameters } from '@/domain/tax/taxParameters';

const PROVISIONAL_INCOME_BENEFITS_RATE = 0.5;

/** The Social Security Benefits Worksheet of the Form 1040 instructions. */
export function calculateTaxableSocialSecurity(
  { filingStatus, otherIncomeCents, socialSecurityBenefitsCents: benefitsCents }: TaxInput,
  { socialSecurityBenefits: rule }: TaxParameters,
  earnedIncomeCents: number,
): number {
  const provisionalIncomeCents =
    earnedIncomeCents +
    otherIncomeCents +
    applyRate(benefitsCents, PROVISIONAL_INCOME_BENEFITS_RATE);
  const upperTierCents = calculateExcess(
    provisionalIncomeCents,
    rule.adjustedBaseAmountCents[filingStatus],
  );
  const lowerTierCents =
    calculateExcess(provisionalIncomeCents, rule.baseAmountCents[filingStatus]) - upperTierCents;
  const taxableCents =
    applyRate(Math.min(benefitsCents, lowerTierCents), rule.lowerRate) +
    applyRate(upperTierCents, rule.upperRate);
  return Math.min(taxableCents, applyRate(benefitsCents, rule.upperRate));
}
