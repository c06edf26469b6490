import { randomUUID } from 'node:crypto';

import { startCreditApi } from '@/__tests__/support/creditApi';
import { expectApiError } from '@/__tests__/support/testApi';
import { TEST_NONCES } from '@/dev/testNonces';
import { MAX_PAYMENT_COUNT, updateLedger } from '@/functions/src/credit/ledgers';

test('50 concurrent requests with one key make one charge', async () => {
  const { postPayment, createPayment, getLine } = await startCreditApi();
  const idempotencyKey = randomUUID();

  const responses = await Promise.all(
    Array.from({ length: 50 }, () => postPayment({ idempotencyKey })),
  );

  expect(responses.map(({ body }) => body.payment.id)).toEqual(Array(50).fill(idempotencyKey));
  expect(createPayment).toHaveBeenCalledTimes(1);
  expect(await getLine()).toMatchObject({
    balanceCents: 150_00,
    payments: [{ state: 'succeeded' }],
  });
});

test('of 20 concurrent $30 payments against $200, six succeed and $20 remains', async () => {
  const { postPayment, createPayment, getLine } = await startCreditApi();

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => postPayment({ amountCents: 30_00 })),
  );

  expect(responses.map(({ body }) => body.payment?.state ?? body.error.code).sort()).toEqual([
    ...Array(14).fill('payment_exceeds_balance'),
    ...Array(6).fill('succeeded'),
  ]);
  expect(createPayment).toHaveBeenCalledTimes(6);
  expect((await getLine()).balanceCents).toBe(20_00);
});

test('of two concurrent payments with the same expectedPayableCents, one is refused', async () => {
  const { postPayment } = await startCreditApi();
  const overrides = { expectedPayableCents: 200_00 };

  const responses = await Promise.all([postPayment(overrides), postPayment(overrides)]);

  expect(responses.map(({ body }) => body.payment?.state ?? body.error.code).sort()).toEqual([
    'credit_balance_changed',
    'succeeded',
  ]);
});

test.each([{ amountCents: 60_00 }, { source: { type: 'card' } }])(
  'refuses a repeated key with %j',
  async (changes) => {
    const { postPayment } = await startCreditApi();
    const idempotencyKey = randomUUID();
    await postPayment({ idempotencyKey });

    expectApiError(
      await postPayment({ idempotencyKey, ...changes }),
      409,
      'idempotency_key_reused',
    );
  },
);

test('a repeated key returns the payment that emptied both the line and the card', async () => {
  const { postPayment } = await startCreditApi({ availableCents: 200_00 });
  const request = {
    idempotencyKey: randomUUID(),
    amountCents: 200_00,
    source: { type: 'card' },
    expectedPayableCents: 200_00,
  };
  const { body } = await postPayment(request);

  expect(await postPayment(request)).toMatchObject({ status: 200, body });
});

test('treats a key in upper case as the same key', async () => {
  const { postPayment, createPayment } = await startCreditApi();
  const idempotencyKey = randomUUID();

  await postPayment({ idempotencyKey });
  await postPayment({ idempotencyKey: idempotencyKey.toUpperCase() });

  expect(createPayment).toHaveBeenCalledTimes(1);
});

test('a decline has a reason and frees the amount', async () => {
  const { postPayment } = await startCreditApi();

  const decline = await postPayment({ amountCents: 200_00, nonce: TEST_NONCES.insufficientFunds });
  const retry = await postPayment({ amountCents: 200_00 });

  expect(decline.body.payment).toMatchObject({
    state: 'failed',
    failureReason: 'insufficient_funds',
  });
  expect(retry.body.payment.state).toBe('succeeded');
});

test('a pending payment counts against what can be paid', async () => {
  const { postPayment } = await startCreditApi();
  await postPayment({ amountCents: 160_00, nonce: TEST_NONCES.delayed });

  expectApiError(await postPayment({ amountCents: 40_01 }), 409, 'payment_exceeds_balance');
});

test('accepts $0.60 for a $0.60 balance', async () => {
  const { postPayment } = await startCreditApi({ balanceCents: 60, minDueCents: 60 });

  expect((await postPayment({ amountCents: 60 })).body.line.balanceCents).toBe(0);
});

test('refuses $0.60 of a $200 balance', async () => {
  const { postPayment } = await startCreditApi();

  expectApiError(await postPayment({ amountCents: 60 }), 409, 'payment_below_minimum');
});

test("a prepaid-card payment appears in the card's balance and transactions", async () => {
  const { postPayment, client } = await startCreditApi({ availableCents: 80_00 });

  await postPayment({ source: { type: 'card' } });

  expect((await client.get('/card')).body.account.availableCents).toBe(30_00);
  expect((await client.get('/card/transactions')).body.transactions).toMatchObject([
    { amountCents: -50_00 },
  ]);
});

test("refuses an amount above the prepaid card's availableCents", async () => {
  const { postPayment } = await startCreditApi({ availableCents: 49_99 });

  expectApiError(await postPayment({ source: { type: 'card' } }), 409, 'payment_exceeds_available');
});

test('refuses the prepaid card of a customer who has none', async () => {
  const { api, user, postPayment } = await startCreditApi();
  await api.backOffice.put(`/customers/${user.customerId}`, { name: 'No Card' });

  expectApiError(await postPayment({ source: { type: 'card' } }), 404, 'card_not_linked');
});

test.each([
  { amountCents: -100 },
  { amountCents: 100.5 },
  { idempotencyKey: '../key' },
  { source: { type: 'bank_card', last4: '4242' } },
  { source: { type: 'bank_card', nonce: 'nonce', last4: '4242424242424242' } },
])('returns 400 for %j', async (overrides) => {
  const { postPayment } = await startCreditApi();

  expectApiError(await postPayment(overrides), 400, 'invalid_request');
});

test('refuses a payment beyond MAX_PAYMENT_COUNT payments of the largest size', async () => {
  const { api, user, postPayment } = await startCreditApi();
  const { payment } = (await postPayment({ nonce: TEST_NONCES.insufficientFunds })).body;
  const largestPayment = { ...payment, lineId: 'x'.repeat(128), processorRef: 'x'.repeat(100) };
  await updateLedger(api.dependencies.firestore, user.customerId, (ledger) => ({
    ...ledger,
    payments: Array(MAX_PAYMENT_COUNT).fill(largestPayment),
  }));

  expectApiError(await postPayment(), 409, 'payment_limit_reached');
});
