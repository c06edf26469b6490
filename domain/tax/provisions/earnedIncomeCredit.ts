import { applyRate, calculateExcess } from '@/domain/tax/arithmetic';
import { listFilerAges, type TaxInput } from '@/domain/tax/taxInput';
import type { TaxParameters } from '@/domain/tax/taxParameters';

const MAX_QUALIFYING_CHILD_COUNT = 3;

/** The EIC worksheets of the Form 1040 instructions, by formula instead of the $50 table rows. */
export function calculateEarnedIncomeCredit(
  input: TaxInput,
  { earnedIncomeCredit: rule }: TaxParameters,
  { earnedIncomeCents, agiCents }: { earnedIncomeCents: number; agiCents: number },
): number {
  if (!rule.eligibleFilingStatuses.includes(input.filingStatus)) return 0;

  const childCount = input.childrenUnder17Count + input.olderQualifyingChildCount;
  const hasFilerOfEligibleAge = listFilerAges(input).some(
    (age) =>
      age === undefined ||
      (age >= rule.minimumAgeWithoutChild && age <= rule.maximumAgeWithoutChild),
  );
  if (childCount === 0 && !hasFilerOfEligibleAge) return 0;

  const row = rule.byQualifyingChildCount[Math.min(childCount, MAX_QUALIFYING_CHILD_COUNT)];
  if (!row)
    throw new RangeError(`byQualifyingChildCount has no row for childCount (${childCount})`);

  const excessIncomeCents = calculateExcess(
    Math.max(agiCents, earnedIncomeCents),
    row.phaseOutStartCents[input.filingStatus],
  );
  return Math.min(
    applyRate(earnedIncomeCents, row.phaseInRate),
    calculateExcess(row.maximumCreditCents, applyRate(excessIncomeCents, row.phaseOutRate)),
  );
}
