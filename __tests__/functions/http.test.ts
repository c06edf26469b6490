import { GrpcStatus } from 'firebase-admin/firestore';

import {
  createHttpClient,
  expectApiError,
  startTestApi,
  startTestServer,
} from '@/__tests__/support/testApi';
import { createUniqueId } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';
import { createApi } from '@/functions/src/createApi';
import { MAX_FILE_BODY_BYTES, MAX_JSON_BODY_BYTES } from '@/functions/src/http/requestBody';

async function storeCustomerJson(jsonText) {
  const { backOffice, dependencies } = await startTestApi();
  const path = `/customers/${createUniqueId('customer')}`;
  await backOffice.put(path, jsonText, 'application/json');
  return (await dependencies.firestore.doc(path).get()).data();
}

test.each([
  ['app/network-error', 'Error while making request: socket hang up'],
  ['auth/argument-error', 'Error while making request: socket hang up'],
  ['auth/argument-error', 'Error fetching public keys for Google certs: unavailable'],
])('returns 503, not 401, for %s with "%s"', async (code, message) => {
  const api = await startTestApi({
    auth: { verifyIdToken: () => Promise.reject({ code, message }) },
  });

  expectApiError(await createHttpClient(api.url, 'token').get('/card'), 503, 'auth_unavailable');
});

test.each([
  [GrpcStatus.UNAVAILABLE, 503, 'server_busy'],
  [GrpcStatus.ABORTED, 503, 'server_busy'],
  [GrpcStatus.INVALID_ARGUMENT, 500, 'internal'],
])('answers gRPC status %i with %i %s, without its message', async (code, status, errorCode) => {
  const collection = () => {
    throw Object.assign(new Error('private detail'), { code });
  };
  const { backOffice } = await startTestApi({ firestore: { collection } });

  const response = await backOffice.get('/customers/c1/payments');

  expectApiError(response, status, errorCode);
  expect(response.body.error.message).not.toContain('private detail');
});

test('returns 404 for an unknown route', async () => {
  const client = (await startTestApi()).createUserClient(await createTestUser());

  expectApiError(await client.get('/unknown'), 404, 'not_found');
});

test('forbids caching of responses', async () => {
  const client = (await startTestApi()).createUserClient(await createTestUser());

  expect((await client.get('/card')).headers.get('Cache-Control')).toBe('no-store');
});

test.each([
  ['the maximum size', '{"name":"Ana"}'.padEnd(MAX_JSON_BODY_BYTES), 'Ana'],
  ['a byte order mark', '\uFEFF{"name":"Ana"}', 'Ana'],
  ['half of a surrogate pair', '{"name":"Ana \\ud83d"}', 'Ana \uFFFD'],
])('accepts a JSON body with %s', async (_description, jsonText, expectedName) => {
  expect(await storeCustomerJson(jsonText)).toMatchObject({ name: expectedName });
});

test.each([
  ['malformed JSON', '{', 400, 'invalid_request'],
  ['null', 'null', 400, 'invalid_request'],
  ['deeply nested JSON', '['.repeat(40_000) + ']'.repeat(40_000), 400, 'invalid_request'],
  ['an oversized body', ' '.repeat(MAX_FILE_BODY_BYTES + 1), 413, 'request_too_large'],
])('refuses %s on a host that parses no body', async (_description, jsonText, status, code) => {
  const { dependencies } = await startTestApi();
  const client = createHttpClient(await startTestServer(createApi(dependencies)));

  expectApiError(
    await client.post('/sign-in-attempts', jsonText, 'application/json'),
    status,
    code,
  );
});
