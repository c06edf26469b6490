import { startTestServer } from '@/__tests__/support/testApi';
import { createHttpPaymentProcessor } from '@/functions/src/credit/paymentProcessor';

async function startProcessor(requestListener, timeoutMs?) {
  const baseUrl = await startTestServer(requestListener);
  return createHttpPaymentProcessor({ baseUrl, secret: 'secret', timeoutMs });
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

describe.each([
  ['returns 404', (_request, response) => response.writeHead(404).end()],
  ['returns 500', (_request, response) => response.writeHead(500).end()],
  ['omits the payment field', (_request, response) => response.end('{}')],
  ['times out', () => undefined],
])('when the processor %s', (_description, requestListener) => {
  test('getPayment rejects and does not report an unknown key', async () => {
    const processor = await startProcessor(requestListener, 500);

    await expect(processor.getPayment('key')).rejects.toMatchObject({ status: 502 });
  });

  test('createPayment rejects and does not report a decline', async () => {
    const processor = await startProcessor(requestListener, 500);
    const source = { type: 'card', accountId: 'account-1' };

    await expect(
      processor.createPayment('line-1', 100, source, 'key', '2027-01-07T12:00:00Z'),
    ).rejects.toMatchObject({ status: 502 });
  });
});
