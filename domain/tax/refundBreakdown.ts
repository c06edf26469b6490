import { z } from '@/domain/zod';

export const DEDUCTION_METHODS = ['standard', 'itemized'] as const;
export type DeductionMethod = (typeof DEDUCTION_METHODS)[number];

const deductionsSchema = z.object({
  deductionMethod: z.enum(DEDUCTION_METHODS),
  /** With `nonItemizerDonationCents`, the total of the standard method, whichever method applies. */
  standardDeductionCents: z.int(),
  nonItemizerDonationCents: z.int(),
  /** The total of the itemized method, with donations, whichever method applies. */
  itemizedDeductionCents: z.int(),
  seniorDeductionCents: z.int(),
  tipsDeductionCents: z.int(),
  overtimeDeductionCents: z.int(),
  businessIncomeDeductionCents: z.int(),
  /** The total subtracted from AGI. It can exceed AGI. */
  deductionCents: z.int(),
});
export type Deductions = z.infer<typeof deductionsSchema>;

export const refundBreakdownSchema = z.extend(deductionsSchema, {
  taxableSocialSecurityCents: z.int(),
  deductibleSelfEmploymentTaxCents: z.int(),
  agiCents: z.int(),
  taxableIncomeCents: z.int(),
  incomeTaxBeforeCreditsCents: z.int(),
  selfEmploymentTaxCents: z.int(),
  additionalMedicareTaxCents: z.int(),
  totalTaxCents: z.int(),
  nonrefundableCreditCents: z.int(),
  additionalChildTaxCreditCents: z.int(),
  earnedIncomeCreditCents: z.int(),
  totalPaymentsAndCreditsCents: z.int(),
  /** Positive for a refund, negative for an amount owed. */
  resultCents: z.int(),
});
export type RefundBreakdown = z.infer<typeof refundBreakdownSchema>;
