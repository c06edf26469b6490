import { amountCentsSchema } from '@/domain/money';
import { z } from '@/domain/zod';

import { FILING_STATUSES } from './taxInput';

const filingStatusSchema = z.enum(FILING_STATUSES);
const centsByStatusSchema = z.record(filingStatusSchema, amountCentsSchema);
/** A decimal fraction: 0.12 is 12%. */
const rateSchema = z.number().check(z.gte(0), z.lte(1));

/** `rate` applies from `lowerBoundCents` to the next bracket's lower bound. */
const bracketSchema = z.strictObject({ lowerBoundCents: amountCentsSchema, rate: rateSchema });
export type TaxBracket = z.infer<typeof bracketSchema>;

const payDeductionSchema = z.strictObject({
  eligibleFilingStatuses: z.array(filingStatusSchema),
  maximumCents: centsByStatusSchema,
  phaseOutStartCents: centsByStatusSchema,
  phaseOutStepCents: amountCentsSchema,
  reductionPerStepCents: amountCentsSchema,
});
export type PayDeductionParameters = z.infer<typeof payDeductionSchema>;

const earnedIncomeCreditRowSchema = z.strictObject({
  phaseInRate: rateSchema,
  maximumCreditCents: amountCentsSchema,
  phaseOutRate: rateSchema,
  phaseOutStartCents: centsByStatusSchema,
});

/**
 * A null provision is not in effect for the year. The objects are strict because an unknown key is
 * a rule that this version of the calculation would not apply.
 */
export const taxParametersSchema = z.strictObject({
  taxYear: z.int(),
  brackets: z.record(filingStatusSchema, z.array(bracketSchema)),
  standardDeductionCents: centsByStatusSchema,
  additionalStandardDeduction: z.strictObject({
    minimumAge: z.int(),
    amountPerPersonCents: centsByStatusSchema,
  }),
  seniorDeduction: z.nullable(
    z.strictObject({
      eligibleFilingStatuses: z.array(filingStatusSchema),
      amountPerPersonCents: amountCentsSchema,
      phaseOutStartCents: centsByStatusSchema,
      phaseOutRate: rateSchema,
      minimumAge: z.int(),
    }),
  ),
  tipsDeduction: z.nullable(payDeductionSchema),
  overtimeDeduction: z.nullable(payDeductionSchema),
  charitableDeduction: z.strictObject({
    nonItemizerMaximumCents: centsByStatusSchema,
    itemizerAgiFloorRate: rateSchema,
    cashAgiCeilingRate: rateSchema,
  }),
  qualifiedBusinessIncomeDeduction: z.strictObject({
    rate: rateSchema,
    taxableIncomeThresholdCents: centsByStatusSchema,
    minimumDeductionCents: amountCentsSchema,
    minimumDeductionIncomeThresholdCents: amountCentsSchema,
  }),
  childTaxCredit: z.strictObject({
    amountPerChildCents: amountCentsSchema,
    refundableMaximumPerChildCents: amountCentsSchema,
    earnedIncomeThresholdCents: amountCentsSchema,
    earnedIncomeRate: rateSchema,
    payrollTaxMethodMinimumChildCount: z.int(),
    phaseOutStartCents: centsByStatusSchema,
    phaseOutStepCents: amountCentsSchema,
    reductionPerStepCents: amountCentsSchema,
  }),
  otherDependentCredit: z.strictObject({ amountPerDependentCents: amountCentsSchema }),
  earnedIncomeCredit: z.strictObject({
    eligibleFilingStatuses: z.array(filingStatusSchema),
    /** The rows for 0, 1, 2, and 3 or more qualifying children. */
    byQualifyingChildCount: z.array(earnedIncomeCreditRowSchema).check(z.length(4)),
    investmentIncomeLimitCents: amountCentsSchema,
    minimumAgeWithoutChild: z.int(),
    maximumAgeWithoutChild: z.int(),
  }),
  selfEmploymentTax: z.strictObject({
    socialSecurityWageBaseCents: amountCentsSchema,
    socialSecurityRate: rateSchema,
    medicareRate: rateSchema,
    minimumNetEarningsCents: amountCentsSchema,
    netEarningsRate: rateSchema,
    deductibleRate: rateSchema,
  }),
  employeePayrollTax: z.strictObject({ socialSecurityRate: rateSchema, medicareRate: rateSchema }),
  additionalMedicareTax: z.strictObject({ rate: rateSchema, thresholdCents: centsByStatusSchema }),
  socialSecurityBenefits: z.strictObject({
    baseAmountCents: centsByStatusSchema,
    adjustedBaseAmountCents: centsByStatusSchema,
    lowerRate: rateSchema,
    upperRate: rateSchema,
  }),
});
export type TaxParameters = z.infer<typeof taxParametersSchema>;
