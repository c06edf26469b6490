import { applyRate, calculateExcess } from '@/domain/tax/arithmetic';
import type { TaxInput } from '@/domain/tax/taxInput';
import type { TaxParameters } from '@/domain/tax/taxParameters';

export interface SelfEmploymentTax {
  netEarningsCents: number;
  taxCents: number;
  /** The half of the tax that reduces income. */
  deductibleTaxCents: number;
}

/** Schedule SE, Part I. */
export function calculateSelfEmploymentTax(
  input: TaxInput,
  { selfEmploymentTax: rule }: TaxParameters,
): SelfEmploymentTax {
  const netEarningsCents = applyRate(input.selfEmploymentIncomeCents, rule.netEarningsRate);
  if (netEarningsCents < rule.minimumNetEarningsCents) {
    return { netEarningsCents: 0, taxCents: 0, deductibleTaxCents: 0 };
  }

  const unusedWageBaseCents = calculateExcess(rule.socialSecurityWageBaseCents, input.wagesCents);
  const taxCents =
    applyRate(Math.min(netEarningsCents, unusedWageBaseCents), rule.socialSecurityRate) +
    applyRate(netEarningsCents, rule.medicareRate);
  return {
    netEarningsCents,
    taxCents,
    deductibleTaxCents: applyRate(taxCents, rule.deductibleRate),
  };
}
