import { amountCentsSchema } from '@/domain/money';
import { refundBreakdownSchema } from '@/domain/tax/refundBreakdown';
import { countDependents, FILING_STATUSES, type TaxInput } from '@/domain/tax/taxInput';
import { z } from '@/domain/zod';

import { calculateOvertimePremium, OVERTIME_PAY_TYPES } from './overtime';

export const MAX_DEPENDENT_COUNT = 15;
export const MAX_AGE = 120;
export const MAX_SAVED_ESTIMATE_COUNT = 50;

const dependentCountSchema = z.int().check(z.gte(0), z.lte(MAX_DEPENDENT_COUNT));
const ageSchema = z.nullable(z.int().check(z.gte(0), z.lte(MAX_AGE)));

const estimateFieldsSchema = z.object({
  taxYear: z.int(),
  filingStatus: z.enum(FILING_STATUSES),
  taxpayerAge: ageSchema,
  spouseAge: ageSchema,
  childrenUnder17Count: dependentCountSchema,
  olderQualifyingChildCount: dependentCountSchema,
  otherDependentCount: dependentCountSchema,
  wagesCents: amountCentsSchema,
  withheldCents: amountCentsSchema,
  otherIncomeCents: amountCentsSchema,
  /** Null if the user chose the standard deduction. */
  itemizedCents: z.nullable(amountCentsSchema),
  qualifiedTipsCents: amountCentsSchema,
  overtimePayCents: amountCentsSchema,
  overtimePayType: z.enum(OVERTIME_PAY_TYPES),
  selfEmploymentIncomeCents: amountCentsSchema,
  socialSecurityBenefitsCents: amountCentsSchema,
  cashDonationCents: amountCentsSchema,
});
/** What the user entered. `toTaxInput` converts it for the calculation. */
export type EstimateInput = z.infer<typeof estimateFieldsSchema>;

export function toTaxInput({
  overtimePayCents,
  overtimePayType,
  ...input
}: EstimateInput): TaxInput {
  return {
    ...input,
    taxpayerAge: input.taxpayerAge ?? undefined,
    spouseAge: input.spouseAge ?? undefined,
    itemizedCents: input.itemizedCents ?? 0,
    qualifiedOvertimeCents: calculateOvertimePremium(overtimePayCents, overtimePayType),
  };
}

/** Compares only the fields that the user enters, so either argument can be a `SavedEstimate`. */
export function hasSameInput(first: EstimateInput, second: EstimateInput): boolean {
  const fieldNames = Object.keys(estimateFieldsSchema.shape) as (keyof EstimateInput)[];
  return fieldNames.every((name) => first[name] === second[name]);
}

export function areTipsAndOvertimeWithinWages(input: EstimateInput): boolean {
  return input.qualifiedTipsCents + input.overtimePayCents <= input.wagesCents;
}

export const estimateInputSchema = estimateFieldsSchema.check(
  z.refine(
    areTipsAndOvertimeWithinWages,
    'qualifiedTipsCents plus overtimePayCents exceeds wagesCents',
  ),
  z.refine(
    (input) => countDependents(input) <= MAX_DEPENDENT_COUNT,
    `the sum of the dependent counts exceeds ${MAX_DEPENDENT_COUNT}`,
  ),
);

/** The document `users/{userId}/estimates/{id}`. */
export const savedEstimateSchema = z.extend(estimateFieldsSchema, {
  id: z.string(),
  userId: z.string(),
  dependents: z.int(),
  /** The basic formula's result. The figure that the user sees first is `breakdown.resultCents`. */
  resultCents: z.int(),
  breakdown: refundBreakdownSchema,
  createdAt: z.iso.datetime(),
});
export type SavedEstimate = z.infer<typeof savedEstimateSchema>;
