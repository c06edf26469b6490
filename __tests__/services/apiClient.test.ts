import { z } from '@/domain/zod';
import { createApiClient } from '@/services/apiClient';

const createPendingPromise = () => new Promise(() => undefined);

function requestCount(options) {
  return createApiClient({ apiUrl: '', ...options }).requestJson(
    { path: '/count' },
    z.object({ count: z.int() }),
  );
}

afterEach(() => jest.useRealTimers());

test.each([
  ['the response', { fetch: createPendingPromise }],
  ['the ID token', { fetch: jest.fn(), getIdToken: createPendingPromise }],
])('times out after waiting 15 s for %s', async (_description, options) => {
  jest.useFakeTimers();
  const onRejected = jest.fn();
  requestCount(options).catch(onRejected);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test("rejects with the API's error code and status", async () => {
  const fetch = async () =>
    Response.json({ error: { code: 'not_found', message: '' } }, { status: 404 });

  await expect(requestCount({ fetch })).rejects.toMatchObject({
    code: 'not_found',
    details: { status: 404 },
  });
});

test("rejects a captive portal's HTML as an invalid response", async () => {
  await expect(requestCount({ fetch: async () => new Response('<html>') })).rejects.toMatchObject({
    code: 'invalid_response',
  });
});

test.each(['sendRequest', 'requestBytes'])(
  '%s rejects an HTML page with status 200',
  async (methodName) => {
    const fetch = async () =>
      new Response('<html>', { headers: { 'Content-Type': 'text/html; charset=utf-8' } });

    await expect(
      createApiClient({ apiUrl: '', fetch })[methodName]({ path: '/pages/1' }),
    ).rejects.toMatchObject({ code: 'invalid_response' });
  },
);

test('repeats a 401 once with a refreshed ID token', async () => {
  const getIdToken = async (forceRefresh) => (forceRefresh ? 'fresh' : 'expired');
  const fetch = async (_url, { headers }) =>
    Response.json({ count: 1 }, { status: headers.Authorization === 'Bearer fresh' ? 200 : 401 });

  expect(await requestCount({ fetch, getIdToken })).toEqual({ count: 1 });
});

test.each([
  ['a download', (client) => client.requestBytes({ path: '/pages/1' })],
  [
    'an upload',
    (client) =>
      client.requestJson({ path: '/pages', file: { bytes: new Uint8Array(1) } }, z.object({})),
  ],
])('rejects %s that ends after a sign-out', async (_description, startTransfer) => {
  const getIdToken = jest.fn().mockResolvedValue('token');
  async function fetch() {
    getIdToken.mockRejectedValue(new Error('signed out'));
    return Response.json({});
  }

  await expect(startTransfer(createApiClient({ apiUrl: '', fetch, getIdToken }))).rejects.toThrow(
    'signed out',
  );
});
