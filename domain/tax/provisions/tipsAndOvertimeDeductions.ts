import { calculateExcess } from '@/domain/tax/arithmetic';
import type { FilingStatus, TaxInput } from '@/domain/tax/taxInput';
import type { PayDeductionParameters, TaxParameters } from '@/domain/tax/taxParameters';

function calculatePayDeduction(
  qualifiedPayCents: number,
  rule: PayDeductionParameters | null,
  filingStatus: FilingStatus,
  agiCents: number,
): number {
  if (!rule?.eligibleFilingStatuses.includes(filingStatus)) return 0;

  const limitedPayCents = Math.min(qualifiedPayCents, rule.maximumCents[filingStatus]);
  const excessAgiCents = calculateExcess(agiCents, rule.phaseOutStartCents[filingStatus]);
  const completeStepCount = Math.floor(excessAgiCents / rule.phaseOutStepCents);
  return calculateExcess(limitedPayCents, completeStepCount * rule.reductionPerStepCents);
}

/** Schedule 1-A, No Tax on Tips. */
export function calculateTipsDeduction(
  { qualifiedTipsCents, filingStatus }: TaxInput,
  { tipsDeduction }: TaxParameters,
  agiCents: number,
): number {
  return calculatePayDeduction(qualifiedTipsCents, tipsDeduction, filingStatus, agiCents);
}

/** Schedule 1-A, No Tax on Overtime. */
export function calculateOvertimeDeduction(
  { qualifiedOvertimeCents, filingStatus }: TaxInput,
  { overtimeDeduction }: TaxParameters,
  agiCents: number,
): number {
  return calculatePayDeduction(qualifiedOvertimeCents, overtimeDeduction, filingStatus, agiCents);
}
