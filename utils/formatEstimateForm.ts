import type { EstimateInput } from '@/domain/estimates/estimate';
import type { EstimateFormValues } from '@/domain/estimates/estimateForm';
import { countDependents } from '@/domain/tax/taxInput';

import { formatAmountInput } from './formatMoney';

function formatOptionalAmount(amountCents: number | null): string {
  return amountCents ? formatAmountInput(amountCents) : '';
}

function formatOptionalCount(count: number): string {
  return count > 0 ? String(count) : '';
}

/** The inverse of `toEstimateInput`. */
export function formatEstimateForm(input: EstimateInput): EstimateFormValues {
  return {
    taxYear: input.taxYear,
    filingStatus: input.filingStatus,
    dependents: formatOptionalCount(countDependents(input)),
    childrenUnder17: formatOptionalCount(input.childrenUnder17Count),
    olderChildren: formatOptionalCount(input.olderQualifyingChildCount),
    otherDependents: formatOptionalCount(input.otherDependentCount),
    wages: formatAmountInput(input.wagesCents),
    withheld: formatOptionalAmount(input.withheldCents),
    otherIncome: formatOptionalAmount(input.otherIncomeCents),
    deductionMethod: input.itemizedCents === null ? 'standard' : 'itemized',
    itemized: formatOptionalAmount(input.itemizedCents),
    taxpayerAge: String(input.taxpayerAge ?? ''),
    spouseAge: String(input.spouseAge ?? ''),
    tips: formatOptionalAmount(input.qualifiedTipsCents),
    overtimePay: formatOptionalAmount(input.overtimePayCents),
    overtimePayType: input.overtimePayType,
    selfEmploymentIncome: formatOptionalAmount(input.selfEmploymentIncomeCents),
    socialSecurityBenefits: formatOptionalAmount(input.socialSecurityBenefitsCents),
    cashDonations: formatOptionalAmount(input.cashDonationCents),
  };
}
