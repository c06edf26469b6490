import { failureReasonSchema, type PaymentOutcome } from '@/domain/credit/payment';
import { createTextSchema } from '@/domain/validation';
import { z } from '@/domain/zod';
import {
  type ProcessorSettings,
  sendProcessorRequest,
} from '@/functions/src/processors/processorClient';

export type ProcessorSource =
  { type: 'card'; accountId: string } | { type: 'bank_card'; nonce: string };

/** A rejection says nothing about the charge: it may or may not have been made. */
export interface PaymentProcessor {
  /** A repeated key returns the same payment. A new key after `expiresAt` fails uncharged. */
  createPayment(
    lineId: string,
    amountCents: number,
    source: ProcessorSource,
    idempotencyKey: string,
    expiresAt: string,
  ): Promise<PaymentOutcome>;
  /** Never charges. Resolves to null if the processor does not know the key. */
  getPayment(idempotencyKey: string): Promise<PaymentOutcome | null>;
}

const processorPaymentSchema = z.object({
  state: z.enum(['pending', 'succeeded', 'failed']),
  reference: createTextSchema(100),
  reason: z.catch(failureReasonSchema, 'card_declined'),
});

function toOutcome({
  state,
  reference,
  reason,
}: z.infer<typeof processorPaymentSchema>): PaymentOutcome {
  return { state, processorRef: reference, failureReason: state === 'failed' ? reason : null };
}

/** docs/integrations.md states the HTTP contract. */
export function createHttpPaymentProcessor(settings: ProcessorSettings): PaymentProcessor {
  return {
    async createPayment(lineId, amountCents, source, idempotencyKey, expiresAt) {
      const result = await sendProcessorRequest(settings, {
        method: 'POST',
        path: '/payments',
        body: { lineId, amountCents, source, idempotencyKey, expiresAt },
        schema: z.object({ payment: processorPaymentSchema }),
      });
      return toOutcome(result.payment);
    },

    async getPayment(idempotencyKey) {
      // A gateway or a wrong baseUrl also answers 404, so only `payment: null` means an unknown key.
      const result = await sendProcessorRequest(settings, {
        path: `/payments?${new URLSearchParams({ idempotencyKey })}`,
        schema: z.object({ payment: z.nullable(processorPaymentSchema) }),
      });
      return result.payment && toOutcome(result.payment);
    },
  };
}
