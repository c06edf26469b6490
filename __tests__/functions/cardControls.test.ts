import { randomUUID } from 'node:crypto';

import { startCreditApi } from '@/__tests__/support/creditApi';
import { expectApiError, startTestApi } from '@/__tests__/support/testApi';
import { buildFees, buildTransactions } from '@/__tests__/support/testTransactions';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';

const FEES_PATH = '/card/fees?since=2027-01-01T08:00:00Z';
const CARD_SOURCE = { type: 'card' };

async function createCardClient(cardOptions = {}, apiOverrides = {}) {
  return (await startTestApi(apiOverrides)).createUserClient(
    await createLinkedTestUser(cardOptions),
  );
}

test('filters by type before paginating', async () => {
  const fees = buildFees(31);
  const client = await createCardClient({ transactions: [...buildTransactions(40), ...fees] });

  const { nextCursor } = (await client.get('/card/transactions?type=fee')).body;
  const secondPage = (await client.get(`/card/transactions?type=fee&cursor=${nextCursor}`)).body;

  expect(secondPage).toMatchObject({ transactions: fees.slice(30), nextCursor: null });
});

test('totals fees over three pages', async () => {
  const client = await createCardClient({ transactions: buildFees(65) });

  expect((await client.get(FEES_PATH)).body.totalCents).toBe(162_50);
});

test('stops reading fees at the first page that reaches an earlier year', async () => {
  const listTransactions = jest.fn(async () => ({ transactions: buildFees(1), nextCursor: 'a' }));
  const client = await createCardClient({}, { cardProcessor: { listTransactions } });

  await client.get('/card/fees?since=2028-01-01T08:00:00Z');

  expect(listTransactions).toHaveBeenCalledTimes(1);
});

test('returns 502 instead of a partial total when the fee pages never end', async () => {
  const listTransactions = async () => ({ transactions: buildFees(1), nextCursor: 'a' });
  const client = await createCardClient({}, { cardProcessor: { listTransactions } });

  expectApiError(await client.get(FEES_PATH), 502, 'processor_unavailable');
});

test.each([
  '/card/fees',
  '/card/fees?since=2027',
  '/card/transactions?type=gift',
  '/card/transactions?reference=',
])('returns 400 for GET %s', async (path) => {
  const client = await createCardClient();

  expect((await client.get(path)).status).toBe(400);
});

test('returns 404 when an unlinked user locks a card', async () => {
  const client = (await startTestApi()).createUserClient(await createTestUser());

  expectApiError(await client.put('/card/lock', { isLocked: true }), 404, 'card_not_linked');
});

test('refuses a payment from a locked card without calling the processor', async () => {
  const { postPayment, createPayment } = await startCreditApi({ isLocked: true });

  expectApiError(await postPayment({ source: CARD_SOURCE }), 409, 'payment_card_locked');
  expect(createPayment).not.toHaveBeenCalled();
});

test('accepts a bank card payment while the prepaid card is locked', async () => {
  const { postPayment } = await startCreditApi({ isLocked: true });

  expect((await postPayment()).body.payment.state).toBe('succeeded');
});

test('a repeated key returns its payment after the card is locked', async () => {
  const { client, postPayment } = await startCreditApi();
  const request = { idempotencyKey: randomUUID(), source: CARD_SOURCE };
  await postPayment(request);

  await client.put('/card/lock', { isLocked: true });

  expect((await postPayment(request)).body.payment.state).toBe('succeeded');
});

test('a lock between the check and the charge fails the payment', async () => {
  const { client, postPayment, createPayment, fakeProcessor } = await startCreditApi();
  createPayment.mockImplementation(async (...paymentArguments) => {
    await client.put('/card/lock', { isLocked: true });
    return fakeProcessor.createPayment(...paymentArguments);
  });

  const { payment } = (await postPayment({ source: CARD_SOURCE })).body;

  expect(payment).toMatchObject({ state: 'failed', failureReason: 'card_declined' });
});
