import { AppError } from '@/services/appError';
import { isPaymentRefusal } from '@/services/credit/creditService';

test.each([
  ['timeout', undefined, false],
  ['network', undefined, false],
  ['invalid_response', undefined, false],
  ['unauthenticated', 401, false],
  ['server_busy', 503, false],
  ['invalid_request', 400, true],
  ['not_found', 404, true],
  ['payment_exceeds_balance', 409, true],
])('the error %s with status %s is a refusal: %s', (code, status, isRefusal) => {
  expect(isPaymentRefusal(new AppError(code, 'message', { status }))).toBe(isRefusal);
});
