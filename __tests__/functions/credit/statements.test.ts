import { randomUUID } from 'node:crypto';

import { startCreditApi } from '@/__tests__/support/creditApi';
import { expectApiError, startTestApi } from '@/__tests__/support/testApi';
import { buildStatement } from '@/dev/seed/creditLines';
import { createTestCustomer } from '@/dev/seed/customers';
import { TEST_NONCES } from '@/dev/testNonces';
import { findLedger } from '@/functions/src/credit/ledgers';

const issuedAt = '2027-01-01T09:00:00-05:00';

test('a repeated statement does not undo a payment', async () => {
  const { postPayment, putStatement, getLine } = await startCreditApi({ issuedAt });
  await postPayment({ amountCents: 10_00 });

  expect((await putStatement({ issuedAt })).status).toBe(204);

  expect(await getLine()).toMatchObject({ balanceCents: 190_00, minDueCents: 15_00 });
});

test('subtracts only the payments that the statement does not list', async () => {
  const { postPayment, putStatement, getLine } = await startCreditApi();
  const { payment } = (await postPayment({ amountCents: 50_00 })).body;
  await postPayment({ amountCents: 10_00 });

  await putStatement({ balanceCents: 150_00, appliedPaymentIds: [payment.id] });

  expect(await getLine()).toMatchObject({ balanceCents: 140_00, minDueCents: 15_00 });
});

test('refuses a statement that was issued before the stored one', async () => {
  const { putStatement } = await startCreditApi({ issuedAt });

  expectApiError(
    await putStatement({ issuedAt: '2027-01-01T13:00:00Z' }),
    409,
    'statement_outdated',
  );
});

test.each([
  ['an unknown applied payment', { appliedPaymentIds: [randomUUID()] }],
  ['no appliedPaymentIds', { appliedPaymentIds: undefined }],
  ['a minimum above the balance', { minDueCents: 200_01 }],
  ['an impossible due date', { dueDate: '2027-02-30' }],
])('returns 400 for a statement with %s', async (_description, overrides) => {
  const { putStatement } = await startCreditApi();

  expectApiError(await putStatement(overrides), 400, 'invalid_request');
});

test('returns 404 for the statement of an unknown customer', async () => {
  const { backOffice } = await startTestApi();
  const statement = buildStatement({ customerId: 'unknown' });

  expectApiError(
    await backOffice.put('/customers/unknown/credit-statement', statement),
    404,
    'not_found',
  );
});

test('lists resolved payments, newest first', async () => {
  const { postPayment, listPayments } = await startCreditApi();
  await postPayment({ nonce: TEST_NONCES.declined });
  await postPayment({ nonce: TEST_NONCES.lostResponse });

  expect(await listPayments()).toMatchObject([{ state: 'succeeded' }, { state: 'failed' }]);
});

test('lists no payments for a customer without a credit line', async () => {
  const { backOffice } = await startTestApi();
  const { customerId } = await createTestCustomer();

  expect((await backOffice.get(`/customers/${customerId}/payments`)).body).toEqual({
    payments: [],
  });
});

test('stores neither the user id nor the nonce with a payment', async () => {
  const { api, user, postPayment } = await startCreditApi();
  await postPayment();

  const ledger = await findLedger(api.dependencies.firestore, user.customerId);

  expect(ledger.payments).toHaveLength(1);
  expect(JSON.stringify(ledger)).not.toMatch(new RegExp(`${user.id}|${TEST_NONCES.valid}`));
});
