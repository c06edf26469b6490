import { randomUUID } from 'node:crypto';

import { startCreditApi } from '@/__tests__/support/creditApi';
import { FAKE_PAYMENT_DELAY_MS } from '@/dev/functions/fakePaymentProcessor';
import { TEST_NONCES } from '@/dev/testNonces';
import {
  hasPendingPayment,
  UNKNOWN_KEY_DEADLINE_MS,
} from '@/functions/src/credit/paymentResolution';

/** Stores a pending $50 payment whose `createPayment` call has not reached the processor. */
async function startWithUndeliveredCharge() {
  const creditApi = await startCreditApi();
  const { createPayment, fakeProcessor, postPayment } = creditApi;
  createPayment.mockRejectedValueOnce(new Error('TimeoutError'));
  const { payment } = (await postPayment()).body;
  return {
    ...creditApi,
    payment,
    deliverCharge: () => fakeProcessor.createPayment(...createPayment.mock.calls[0]),
  };
}

test("reading a payment resolves it after the processor's response was lost", async () => {
  const { client, postPayment, createPayment } = await startCreditApi();
  const { payment } = (await postPayment({ nonce: TEST_NONCES.lostResponse })).body;

  const { body } = await client.get(`/credit/payments/${payment.id}`);

  expect([payment.state, body.payment.state]).toEqual(['pending', 'succeeded']);
  expect(createPayment).toHaveBeenCalledTimes(1);
});

test('lowers the balance only when a delayed payment succeeds', async () => {
  const { api, postPayment, getLine } = await startCreditApi();
  await postPayment({ nonce: TEST_NONCES.delayed });
  expect(await getLine()).toMatchObject({ balanceCents: 200_00, pendingCents: 50_00 });

  api.clock.advanceTime(FAKE_PAYMENT_DELAY_MS);

  expect(await getLine()).toMatchObject({ balanceCents: 150_00, pendingCents: 0 });
});

test('a repeated key does not charge a pending payment', async () => {
  const { payment, postPayment, createPayment } = await startWithUndeliveredCharge();

  await postPayment({ idempotencyKey: payment.id });

  expect(createPayment).toHaveBeenCalledTimes(1);
});

test.each([
  [UNKNOWN_KEY_DEADLINE_MS - 1, { pendingCents: 50_00, payments: [{ state: 'pending' }] }],
  [UNKNOWN_KEY_DEADLINE_MS, { pendingCents: 0, payments: [{ failureReason: 'request_expired' }] }],
])(
  'after %d ms, a key that the processor does not know gives %j',
  async (elapsedMs, expectedLine) => {
    const { api, getLine } = await startWithUndeliveredCharge();

    api.clock.advanceTime(elapsedMs);

    expect(await getLine()).toMatchObject(expectedLine);
  },
);

test('a charge that reaches the processor at the deadline has expired', async () => {
  const { api, deliverCharge } = await startWithUndeliveredCharge();

  api.clock.advanceTime(UNKNOWN_KEY_DEADLINE_MS);

  expect(await deliverCharge()).toMatchObject({
    state: 'failed',
    failureReason: 'request_expired',
  });
});

test('an unknown-key response that was requested before the deadline fails nothing', async () => {
  const { api, getPayment, getLine, deliverCharge } = await startWithUndeliveredCharge();
  getPayment.mockImplementationOnce(async () => {
    await deliverCharge();
    api.clock.advanceTime(UNKNOWN_KEY_DEADLINE_MS);
    return null;
  });

  await getLine();

  expect((await getLine()).payments).toMatchObject([{ state: 'succeeded' }]);
});

test('a processor outage after the deadline leaves the payment pending', async () => {
  const { api, getPayment, getLine } = await startWithUndeliveredCharge();
  getPayment.mockRejectedValue(new Error('status 503'));

  api.clock.advanceTime(UNKNOWN_KEY_DEADLINE_MS);

  expect((await getLine()).payments).toMatchObject([{ state: 'pending' }]);
});

test('a payment that the processor reports as pending outlasts the deadline', async () => {
  const { api, getPayment, getLine } = await startWithUndeliveredCharge();
  getPayment.mockResolvedValue({ state: 'pending', processorRef: 'P1', failureReason: null });

  api.clock.advanceTime(UNKNOWN_KEY_DEADLINE_MS);

  expect((await getLine()).payments).toMatchObject([{ state: 'pending' }]);
});

test('a charge that the processor reports after the deadline replaces the expiry', async () => {
  const { api, createPayment, postPayment, getLine } = await startCreditApi();
  let stateAtDeadline;
  createPayment.mockImplementationOnce(async () => {
    api.clock.advanceTime(UNKNOWN_KEY_DEADLINE_MS);
    stateAtDeadline = (await getLine()).payments[0].state;
    return { state: 'succeeded', processorRef: 'P1', failureReason: null };
  });

  const { body } = await postPayment();

  expect([stateAtDeadline, body.payment.state]).toEqual(['failed', 'succeeded']);
});

test('a recovery returns the outcome of a request that arrived', async () => {
  const { postPayment, postRecovery } = await startCreditApi();
  const { payment } = (await postPayment({ nonce: TEST_NONCES.lostResponse })).body;

  expect((await postRecovery(payment.id)).body.line.payments).toMatchObject([
    { state: 'succeeded' },
  ]);
});

test('a request that arrives after its recovery does not charge', async () => {
  const { postPayment, postRecovery, createPayment } = await startCreditApi();
  const idempotencyKey = randomUUID();
  await postRecovery(idempotencyKey);

  const { body } = await postPayment({ idempotencyKey });

  expect(body.payment).toMatchObject({ state: 'failed', failureReason: 'request_expired' });
  expect(createPayment).not.toHaveBeenCalled();
});

test('a recovery concurrent with its request reports a failure only if nothing is charged', async () => {
  const { postPayment, postRecovery, createPayment } = await startCreditApi();

  for (let roundIndex = 0; roundIndex < 8; roundIndex += 1) {
    createPayment.mockClear();
    const idempotencyKey = randomUUID();
    const [, recovery] = await Promise.all([
      postPayment({ idempotencyKey }),
      postRecovery(idempotencyKey),
    ]);

    expect(createPayment).toHaveBeenCalledTimes(recovery.body.payment.state === 'failed' ? 0 : 1);
  }
});

test.each([
  [TEST_NONCES.lostResponse, false],
  [TEST_NONCES.delayed, true],
])('after a payment with %s, hasPendingPayment returns %s', async (nonce, expectedResult) => {
  const { api, user, postPayment } = await startCreditApi();
  await postPayment({ nonce });

  expect(await hasPendingPayment(api.dependencies, user.customerId)).toBe(expectedResult);
});
