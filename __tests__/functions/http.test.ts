import { createHttpClient, expectApiError, startTestApi } from '@/__tests__/support/testApi';
import { createTestUser } from '@/dev/seed/users';

test('returns 401 without a bearer token', async () => {
  const api = await startTestApi();

  expectApiError(await api.anonymous.get('/card'), 401, 'unauthenticated');
});

test('returns 401 for a malformed ID token', async () => {
  const api = await startTestApi();

  expectApiError(await createHttpClient(api.url, 'malformed').get('/card'), 401, 'unauthenticated');
});

test('returns 503, not 401, when token verification is unavailable', async () => {
  const api = await startTestApi({
    auth: { verifyIdToken: () => Promise.reject({ code: 'app/network-error' }) },
  });

  expectApiError(await createHttpClient(api.url, 'token').get('/card'), 503, 'auth_unavailable');
});

test("returns 401 for a back-office call with a user's ID token", async () => {
  const client = (await startTestApi()).createUserClient(await createTestUser());

  expectApiError(
    await client.put('/back-office/customers/c1', { name: 'A' }),
    401,
    'unauthenticated',
  );
});

test('returns 404 for an unknown route', async () => {
  const client = (await startTestApi()).createUserClient(await createTestUser());

  expectApiError(await client.get('/unknown'), 404, 'not_found');
});

test('returns 400 for malformed JSON', async () => {
  const api = await startTestApi();

  expectApiError(
    await api.anonymous.post('/sign-in-attempts', '{', 'application/json'),
    400,
    'invalid_request',
  );
});

test('returns 413 for an oversized JSON body', async () => {
  const api = await startTestApi();

  expectApiError(
    await api.anonymous.post('/sign-in-attempts', { email: 'x'.repeat(200_000) }),
    413,
    'request_too_large',
  );
});

test('forbids caching of responses', async () => {
  const client = (await startTestApi()).createUserClient(await createTestUser());

  expect((await client.get('/card')).headers.get('Cache-Control')).toBe('no-store');
});
