import { calculateExcess } from '@/domain/tax/arithmetic';
import type { TaxInput } from '@/domain/tax/taxInput';
import type { TaxParameters } from '@/domain/tax/taxParameters';

/** Schedule 8812, Part I: the child and other dependent credits, before the income tax limit. */
export function calculateDependentCredit(
  input: TaxInput,
  { childTaxCredit: rule, otherDependentCredit }: TaxParameters,
  agiCents: number,
): number {
  const otherDependentCount = input.olderQualifyingChildCount + input.otherDependentCount;
  const fullCreditCents =
    input.childrenUnder17Count * rule.amountPerChildCents +
    otherDependentCount * otherDependentCredit.amountPerDependentCents;
  const excessAgiCents = calculateExcess(agiCents, rule.phaseOutStartCents[input.filingStatus]);
  const stepCount = Math.ceil(excessAgiCents / rule.phaseOutStepCents);
  return calculateExcess(fullCreditCents, stepCount * rule.reductionPerStepCents);
}
