import { applyRate, calculateExcess } from '@/domain/tax/arithmetic';
import type { TaxBracket } from '@/domain/tax/taxParameters';

/** The Tax Rate Schedules of the Form 1040 instructions. */
export function calculateIncomeTax(
  taxableIncomeCents: number,
  brackets: readonly TaxBracket[],
): number {
  let taxCents = 0;
  for (const [bracketIndex, { lowerBoundCents, rate }] of brackets.entries()) {
    const upperBoundCents = brackets[bracketIndex + 1]?.lowerBoundCents ?? Infinity;
    const incomeInBracketCents = calculateExcess(
      Math.min(taxableIncomeCents, upperBoundCents),
      lowerBoundCents,
    );
    taxCents += applyRate(incomeInBracketCents, rate);
  }
  return taxCents;
}
