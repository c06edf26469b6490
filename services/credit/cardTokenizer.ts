import type { BankCard } from '@/domain/credit/bankCard';
import { z } from '@/domain/zod';
import { createApiClient, type Fetch } from '@/services/apiClient';
import { AppError, hasErrorCode } from '@/services/appError';

/** Sends a bank card from the phone straight to the processor. It charges nothing. */
export interface CardTokenizer {
  /** Resolves to a single-use nonce. */
  tokenizeCard(card: BankCard): Promise<string>;
}

interface CardTokenizerSettings {
  baseUrl: string;
  publishableKey: string;
  fetch: Fetch;
}

const tokenResponseSchema = z.object({ nonce: z.string().check(z.minLength(1)) });

/** Drops the processor's message, which can quote the card number. */
function throwTokenizerError(error: AppError): never {
  const { status } = error.details;
  if (hasErrorCode(error, 'network', 'timeout')) throw error;
  throw status === 422
    ? new AppError('bank_card_rejected', 'The tokenizer rejected the card')
    : new AppError('processor_unavailable', `The tokenizer request failed with status (${status})`);
}

/** docs/integrations.md states the HTTP contract. */
export function createHttpCardTokenizer({
  baseUrl,
  publishableKey,
  fetch,
}: CardTokenizerSettings): CardTokenizer {
  const client = createApiClient({
    apiUrl: baseUrl,
    fetch,
    getIdToken: async () => publishableKey,
  });
  return {
    async tokenizeCard(card) {
      const { nonce } = await client
        .requestJson({ method: 'POST', path: '/tokens', json: card }, tokenResponseSchema)
        .catch(throwTokenizerError);
      return nonce;
    },
  };
}
