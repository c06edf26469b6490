import { json } from 'node:stream/consumers';

import { createHttpClient, startTestServer } from '@/__tests__/support/testApi';
import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { buildPaymentRequest, createBorrower } from '@/dev/seed/creditLines';
import { CHARGE_LIFETIME_MS } from '@/functions/src/credit/paymentResolution';
import { api } from '@/functions/src/index';

// The entry point holds Identity Toolkit's real URL, and firebase-admin defaults to real hosts.
beforeEach(() => {
  const loopbackAddress = expect.stringMatching(/^(127\.0\.0\.1|localhost):\d+$/);
  expect(process.env.FIRESTORE_EMULATOR_HOST).toEqual(loopbackAddress);
  expect(process.env.FIREBASE_AUTH_EMULATOR_HOST).toEqual(loopbackAddress);
  expect(process.env.GCE_METADATA_HOST).toEqual(loopbackAddress);
  const nodeFetch = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    if (new URL(url).hostname !== LOOPBACK_HOST) throw new Error(`url (${url}) is not loopback`);
    return nodeFetch(url, init);
  });
});
afterEach(() => jest.restoreAllMocks());

test('the production entry point completes a payment against a loopback processor', async () => {
  const processorRequests = [];
  const processorUrl = await startTestServer(async (request, response) => {
    const { method, url, headers } = request;
    processorRequests.push({
      method,
      url,
      authorization: headers.authorization,
      body: await json(request),
    });
    response.end(JSON.stringify({ payment: { state: 'succeeded', reference: 'P1' } }));
  });
  jest.replaceProperty(process, 'env', {
    ...process.env,
    BACK_OFFICE_KEY: 'back-office-key',
    WEB_API_KEY: 'web-api-key',
    CARD_PROCESSOR_URL: `${processorUrl}/cards`,
    CARD_PROCESSOR_SECRET: 'card-secret',
    PAYMENT_PROCESSOR_URL: processorUrl,
    PAYMENT_PROCESSOR_SECRET: 'payment-secret',
  });
  const user = await createBorrower();
  const client = createHttpClient(await startTestServer(api), user.idToken);
  const request = buildPaymentRequest(user, { nonce: 'nonce-1' });

  const { body } = await client.post('/credit/payments', request);

  expect(body).toMatchObject({
    payment: { state: 'succeeded', processorRef: 'P1' },
    line: { balanceCents: 150_00 },
  });
  expect(processorRequests).toEqual([
    {
      method: 'POST',
      url: '/payments',
      authorization: 'Bearer payment-secret',
      body: {
        lineId: request.lineId,
        amountCents: 50_00,
        source: { type: 'bank_card', nonce: 'nonce-1' },
        idempotencyKey: `${user.customerId}:${request.idempotencyKey}`,
        expiresAt: new Date(Date.parse(body.payment.createdAt) + CHARGE_LIFETIME_MS).toISOString(),
      },
    },
  ]);
});
