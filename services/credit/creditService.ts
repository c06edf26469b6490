import type { KeyValueStore } from '@/device/keyValueStore';
import {
  type Credit,
  creditSchema,
  type PaymentResult,
  paymentResultSchema,
} from '@/domain/credit/creditLine';
import {
  type CreditPayment,
  creditPaymentSchema,
  type PaymentDetails,
  type PaymentRequest,
} from '@/domain/credit/payment';
import type { ApiClient } from '@/services/apiClient';
import { AppError } from '@/services/appError';
import { createRecordStorage, type RecordStorage } from '@/services/storage/recordStorage';
import { getUserPath } from '@/services/storage/userPath';

const REFUSAL_STATUSES = [400, 404, 409];

export function fetchCredit(apiClient: ApiClient): Promise<Credit> {
  return apiClient.requestJson({ path: '/credit' }, creditSchema);
}

export function requestPayment(
  apiClient: ApiClient,
  request: PaymentRequest,
): Promise<PaymentResult> {
  return apiClient.requestJson(
    { method: 'POST', path: '/credit/payments', json: request },
    paymentResultSchema,
  );
}

/** Never charges. Afterwards, a delayed `requestPayment` with the same key cannot charge either. */
export function requestRecovery(
  apiClient: ApiClient,
  details: PaymentDetails,
): Promise<PaymentResult> {
  return apiClient.requestJson(
    { method: 'POST', path: '/credit/recoveries', json: details },
    paymentResultSchema,
  );
}

/** True if the API answered that it stored no payment. After any other error, one may exist. */
export function isPaymentRefusal(error: unknown): boolean {
  return error instanceof AppError && REFUSAL_STATUSES.includes(error.details.status ?? 0);
}

export function getUnconfirmedPaymentsPath(userId: string): string {
  return getUserPath(userId, 'payments');
}

/**
 * Holds each payment from before its request until the API's answer, across restarts and sign-outs.
 * A record has no nonce, and is never sent as a payment again.
 */
export function createUnconfirmedPaymentStorage(
  store: KeyValueStore,
  userId: string,
): RecordStorage<CreditPayment> {
  return createRecordStorage(store, getUnconfirmedPaymentsPath(userId), creditPaymentSchema);
}
