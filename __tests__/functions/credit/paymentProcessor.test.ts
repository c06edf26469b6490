import { startTestServer } from '@/__tests__/support/testApi';
import { createHttpPaymentProcessor } from '@/functions/src/credit/paymentProcessor';

async function startProcessor(requestListener) {
  const baseUrl = await startTestServer(requestListener);
  return createHttpPaymentProcessor({ baseUrl, secret: 'secret' });
}

test.each([
  [null, null],
  [
    { state: 'pending', reference: 'P1' },
    { state: 'pending', processorRef: 'P1', failureReason: null },
  ],
  [
    { state: 'failed', reference: 'P1', reason: 'card_expired' },
    { state: 'failed', processorRef: 'P1', failureReason: 'card_expired' },
  ],
  [
    { state: 'failed', reference: 'P1', reason: 'do_not_honor' },
    { state: 'failed', processorRef: 'P1', failureReason: 'card_declined' },
  ],
])('getPayment reads %j as %j', async (payment, expectedOutcome) => {
  const processor = await startProcessor((_request, response) =>
    response.end(JSON.stringify({ payment })),
  );

  expect(await processor.getPayment('key')).toEqual(expectedOutcome);
});

test('getPayment sends a GET with the encoded key', async () => {
  const requestLines = [];
  const processor = await startProcessor((request, response) => {
    requestLines.push(`${request.method} ${request.url}`);
    response.end('{"payment":null}');
  });

  await processor.getPayment('customer-1:key');

  expect(requestLines).toEqual(['GET /payments?idempotencyKey=customer-1%3Akey']);
});

test('ignores a trailing slash in baseUrl', async () => {
  const requestListener = jest.fn((_request, response) => response.end('{"payment":null}'));
  const baseUrl = `${await startTestServer(requestListener)}/v1/`;

  await createHttpPaymentProcessor({ baseUrl, secret: 'secret' }).getPayment('key');

  expect(requestListener.mock.calls[0][0].url).toBe('/v1/payments?idempotencyKey=key');
});

test('createPayment does not follow a redirect', async () => {
  const requestListener = jest.fn((_request, response) =>
    response.writeHead(307, { Location: '/other' }).end(),
  );
  const processor = await startProcessor(requestListener);
  const source = { type: 'card', accountId: 'account-1' };

  await expect(
    processor.createPayment('line-1', 100, source, 'key', '2027-01-07T12:00:00Z'),
  ).rejects.toMatchObject({ status: 502 });
  expect(requestListener).toHaveBeenCalledTimes(1);
});
