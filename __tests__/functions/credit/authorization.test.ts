import { randomUUID } from 'node:crypto';

import { startCreditApi } from '@/__tests__/support/creditApi';
import { expectApiError } from '@/__tests__/support/testApi';
import { buildPaymentRequest, createBorrower } from '@/dev/seed/creditLines';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';
import { TEST_NONCES } from '@/dev/testNonces';
import { getCustomers } from '@/functions/src/customers/customers';

describe.each([
  ['an unlinked user', createTestUser],
  ['a cardholder without a credit line', createLinkedTestUser],
])('%s', (_description, createOtherUser) => {
  test("gets 404 for another user's payment", async () => {
    const { api, postPayment } = await startCreditApi();
    const { payment } = (await postPayment()).body;
    const otherClient = api.createUserClient(await createOtherUser());

    expectApiError(await otherClient.get(`/credit/payments/${payment.id}`), 404, 'not_found');
  });

  test("gets 404 for another user's credit line", async () => {
    const { api, user } = await startCreditApi();
    const otherClient = api.createUserClient(await createOtherUser());

    expectApiError(
      await otherClient.post('/credit/payments', buildPaymentRequest(user)),
      404,
      'not_found',
    );
  });
});

test("another customer's key does not return that customer's charge", async () => {
  const { api, postPayment } = await startCreditApi();
  const otherUser = await createBorrower();
  const idempotencyKey = randomUUID();
  await postPayment({ idempotencyKey });

  const request = buildPaymentRequest(otherUser, { idempotencyKey, nonce: TEST_NONCES.declined });
  const { body } = await api.createUserClient(otherUser).post('/credit/payments', request);

  expect(body.payment.state).toBe('failed');
});

test('the taxpayer role has no credit line', async () => {
  const { api, user, client } = await startCreditApi();
  await getCustomers(api.dependencies.firestore)
    .doc(user.customerId)
    .update({ 'link.role': 'taxpayer' });

  expect((await client.get('/credit')).body).toEqual({ isCardholder: false, line: null });
});
