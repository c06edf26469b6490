import { createFakeFileStore } from '@/dev/fakes/fakeFileStore';
import { createFakeKeyValueStore } from '@/dev/fakes/fakeKeyValueStore';
import { AppError } from '@/services/appError';
import { createUnconfirmedPaymentStorage, isPaymentRefusal } from '@/services/credit/creditService';
import { discardUnsentData } from '@/services/storage/userData';
import { clearUserCaches } from '@/services/userServices';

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

test.each([
  ['clearUserCaches', clearUserCaches],
  ['discardUnsentData', discardUnsentData],
])('at sign-out, %s keeps an unconfirmed payment', async (_name, removeUserData) => {
  const device = {
    keyValueStore: createFakeKeyValueStore(),
    cacheFiles: createFakeFileStore('cache'),
    documentFiles: createFakeFileStore('documents'),
  };
  await createUnconfirmedPaymentStorage(device.keyValueStore, 'user-1').writeRecord('key', {});

  await removeUserData(device, 'user-1');

  expect(device.keyValueStore.valuesByKey.size).toBe(1);
});
