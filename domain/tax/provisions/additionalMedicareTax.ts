import { applyRate, calculateExcess } from '@/domain/tax/arithmetic';
import type { TaxInput } from '@/domain/tax/taxInput';
import type { TaxParameters } from '@/domain/tax/taxParameters';

/** Form 8959, Parts I and II. */
export function calculateAdditionalMedicareTax(
  { wagesCents, filingStatus }: TaxInput,
  { additionalMedicareTax: rule }: TaxParameters,
  netEarningsCents: number,
): number {
  const excessCents = calculateExcess(
    wagesCents + netEarningsCents,
    rule.thresholdCents[filingStatus],
  );
  return applyRate(excessCents, rule.rate);
}
