import { json } from 'node:stream/consumers';

import { expectApiError, startTestApi, startTestServer } from '@/__tests__/support/testApi';
import { buildTransaction, buildTransactions } from '@/__tests__/support/testTransactions';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';
import { createHttpCardProcessor } from '@/functions/src/card/cardProcessor';

const account = {
  id: 'a1',
  last4: '1111',
  availableCents: 1,
  ledgerCents: 2,
  isLocked: false,
  supportPhone: '+18005550134',
  asOf: '2027-01-07T10:00:00-05:00',
};

async function createClientWithProcessor(requestListener) {
  const baseUrl = await startTestServer(requestListener);
  const api = await startTestApi({
    cardProcessor: createHttpCardProcessor({ baseUrl, secret: 'secret' }),
  });
  const user = await createLinkedTestUser();
  await api.backOffice.put(`/customers/${user.customerId}`, {
    name: 'Ana',
    cardAccountId: account.id,
  });
  return api.createUserClient(user);
}

test('returns a null account for an unlinked user', async () => {
  const client = (await startTestApi()).createUserClient(await createTestUser());

  expect((await client.get('/card')).body).toEqual({ account: null });
});

test("returns 404 for an unlinked user's transactions", async () => {
  const client = (await startTestApi()).createUserClient(await createTestUser());

  expectApiError(await client.get('/card/transactions'), 404, 'card_not_linked');
});

test('returns transactions newest first in pages of 30', async () => {
  const transactions = buildTransactions(31);
  const client = (await startTestApi()).createUserClient(
    await createLinkedTestUser({ transactions }),
  );

  const firstPage = (await client.get('/card/transactions')).body;
  const secondPage = (await client.get(`/card/transactions?cursor=${firstPage.nextCursor}`)).body;

  expect(firstPage.transactions).toMatchObject(transactions.slice(0, 30));
  expect(secondPage).toMatchObject({ transactions: transactions.slice(30), nextCursor: null });
});

test("drops a full card number from the processor's response", async () => {
  const client = await createClientWithProcessor((_request, response) =>
    response.end(JSON.stringify({ ...account, cardNumber: '4111111111111111' })),
  );

  expect((await client.get('/card')).body).toEqual({ account });
});

test('sends the secret, the page size and the encoded cursor to the processor', async () => {
  const requests = [];
  const client = await createClientWithProcessor((request, response) => {
    requests.push({ url: request.url, authorization: request.headers.authorization });
    response.end(JSON.stringify({ transactions: [], nextCursor: null }));
  });

  await client.get('/card/transactions?cursor=a%26b');

  expect(requests).toEqual([
    {
      url: expect.stringMatching(/^\/accounts\/[\w-]+\/transactions\?limit=30&cursor=a%26b$/),
      authorization: 'Bearer secret',
    },
  ]);
});

test('sends the filters to the processor', async () => {
  const queryStrings = [];
  const client = await createClientWithProcessor((request, response) => {
    queryStrings.push(request.url.split('?')[1]);
    response.end(JSON.stringify({ transactions: [], nextCursor: null }));
  });

  await client.get('/card/transactions?type=deposit&status=pending&reference=RF%261');

  expect(queryStrings).toEqual(['limit=30&type=deposit&status=pending&reference=RF%261']);
});

test('sends the lock state to the processor', async () => {
  const requests = [];
  const client = await createClientWithProcessor(async (request, response) => {
    requests.push({ method: request.method, url: request.url, body: await json(request) });
    response.end(JSON.stringify({ ...account, isLocked: true }));
  });

  await client.put('/card/lock', { isLocked: true });

  expect(requests).toEqual([
    {
      method: 'PUT',
      url: expect.stringMatching(/^\/accounts\/[\w-]+\/lock$/),
      body: { isLocked: true },
    },
  ]);
});

test('returns 502 when the processor does not apply the lock', async () => {
  const client = await createClientWithProcessor((_request, response) =>
    response.end(JSON.stringify(account)),
  );

  expectApiError(await client.put('/card/lock', { isLocked: true }), 502, 'processor_unavailable');
});

function buildPage(transactionOverrides, nextCursor = null) {
  return {
    transactions: [buildTransaction({ accountId: account.id, ...transactionOverrides })],
    nextCursor,
  };
}

test.each([
  [502, 'a full card number in last4', '/card', { ...account, last4: '4111111111111111' }],
  [502, 'another account', '/card', { ...account, id: 'a2' }],
  [502, "another account's transaction", '/card/transactions', buildPage({ accountId: 'a2' })],
  [502, 'an oversized transaction id', '/card/transactions', buildPage({ id: 'x'.repeat(257) })],
  [502, 'an empty cursor', '/card/transactions', buildPage({}, '')],
  [200, 'a cursor of the maximum length', '/card/transactions', buildPage({}, 'x'.repeat(500))],
])('returns %i when the processor returns %s', async (expectedStatus, _description, path, body) => {
  const client = await createClientWithProcessor((_request, response) =>
    response.end(JSON.stringify(body)),
  );

  expect((await client.get(path)).status).toBe(expectedStatus);
});
