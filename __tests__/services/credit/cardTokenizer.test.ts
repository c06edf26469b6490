import { json } from 'node:stream/consumers';

import { startLoopbackServer } from '@/__tests__/support/loopbackServer';
import { createHttpCardTokenizer } from '@/services/credit/cardTokenizer';

const card = {
  number: '4242424242424242',
  expiryMonth: '2030-08',
  securityCode: '123',
  zip: '10001',
};

async function tokenizeCard(requestListener) {
  const server = await startLoopbackServer(requestListener);
  const tokenizer = createHttpCardTokenizer({ baseUrl: server.url, publishableKey: 'key', fetch });
  return tokenizer.tokenizeCard(card).finally(server.close);
}

test('exchanges the card and the publishable key for a nonce', async () => {
  const requests = [];

  const nonce = await tokenizeCard(async (request, response) => {
    requests.push([
      request.method,
      request.url,
      request.headers.authorization,
      await json(request),
    ]);
    response.end('{"nonce":"nonce-1"}');
  });

  expect(nonce).toBe('nonce-1');
  expect(requests).toEqual([['POST', '/tokens', 'Bearer key', card]]);
});

test.each([
  [422, 'bank_card_rejected'],
  [401, 'processor_unavailable'],
  [500, 'processor_unavailable'],
])('reports status %d as %s, without the card number', async (status, code) => {
  const body = JSON.stringify({ error: { code: 'invalid', message: `Bad card ${card.number}` } });

  await expect(
    tokenizeCard((_request, response) => response.writeHead(status).end(body)),
  ).rejects.toMatchObject({ code, message: expect.not.stringContaining(card.number) });
});

test('reports a closed connection as a network error', async () => {
  await expect(tokenizeCard((request) => request.socket.destroy())).rejects.toMatchObject({
    code: 'network',
  });
});
