import { MAX_REFERENCE_LENGTH } from '@/domain/card';
import { amountCentsSchema } from '@/domain/money';
import { createTextSchema, idSchema } from '@/domain/validation';
import { z } from '@/domain/zod';

export const RETURN_STATUSES = [
  'draft',
  'submitted',
  'accepted',
  'approved',
  'refund_sent',
  'rejected',
] as const;
export type ReturnStatus = (typeof RETURN_STATUSES)[number];

const statusEventSchema = z.object({
  status: z.enum(RETURN_STATUSES),
  at: z.iso.datetime({ offset: true }),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

const phoneSchema = z.string().check(z.trim(), z.regex(/^\+?(?:[ ().-]{0,3}\d){10,15}$/));

/** The fields that the tax office supplies. */
export const returnDetailsSchema = z.object({
  taxYear: z.int().check(z.gte(2000), z.lte(2100)),
  statusHistory: z.array(statusEventSchema).check(z.minLength(1), z.maxLength(50)),
  rejectCode: z._default(z.nullable(createTextSchema(40)), null),
  rejectReason: z._default(z.nullable(createTextSchema(1000)), null),
  refundCents: amountCentsSchema,
  owedCents: amountCentsSchema,
  /** The part of the fee that is taken from the refund. */
  preparationFeeCents: z._default(amountCentsSchema, 0),
  advanceRepaymentCents: z._default(amountCentsSchema, 0),
  /** The `reference` of the card transaction that deposits the refund. */
  depositReference: z._default(z.nullable(createTextSchema(MAX_REFERENCE_LENGTH)), null),
  hasEarnedIncomeCredit: z._default(z.boolean(), false),
  hasRefundableChildCredit: z._default(z.boolean(), false),
  officePhone: z._default(z.nullable(phoneSchema), null),
});
export type ReturnDetails = z.infer<typeof returnDetailsSchema>;

/** `statusHistory` is oldest first. `status` and `statusChangedAt` repeat its last event. */
export const taxReturnSchema = z.object({
  ...returnDetailsSchema.shape,
  id: idSchema,
  status: z.enum(RETURN_STATUSES),
  statusChangedAt: z.iso.datetime({ offset: true }),
  /** An API path, which needs the bearer token. Null until the office stores the PDF. */
  pdfUrl: z.nullable(z.string()),
  /** Changes when the office replaces the PDF. */
  pdfSha256: z.nullable(z.string().check(z.regex(/^[0-9a-f]{64}$/))),
});
export type TaxReturn = z.infer<typeof taxReturnSchema>;

/** Newest tax year first. `returns` is null for a user who is not linked to a customer. */
export const returnsResponseSchema = z.object({ returns: z.nullable(z.array(taxReturnSchema)) });
