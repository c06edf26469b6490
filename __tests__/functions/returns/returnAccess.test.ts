import { RETURN_PATH, RETURN_PDF_PATH, setUpReturnsApi } from '@/__tests__/support/returnsApi';
import { expectApiError } from '@/__tests__/support/testApi';
import { buildReturnDetails } from '@/__tests__/support/testReturns';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';

afterEach(() => jest.restoreAllMocks());

async function setUpStoredReturn() {
  const context = await setUpReturnsApi();
  await context.putReturn();
  await context.putPdf();
  return context;
}

describe.each([RETURN_PATH, RETURN_PDF_PATH])('GET %s', (path) => {
  test('returns 200 for a linked user without a card', async () => {
    const { api, client, user } = await setUpStoredReturn();

    await api.backOffice.put(`/customers/${user.customerId}`, { name: 'Sample Customer' });

    expect((await client.get(path)).status).toBe(200);
  });

  test("returns 404 for another customer's user", async () => {
    const { api } = await setUpStoredReturn();
    const otherClient = api.createUserClient(await createLinkedTestUser());

    expectApiError(await otherClient.get(path), 404, 'not_found');
  });

  test('returns 404 after the office revokes the link', async () => {
    const { api, client, user } = await setUpStoredReturn();

    await api.backOffice.delete(`/customers/${user.customerId}/link`);

    expectApiError(await client.get(path), 404, 'not_found');
  });

  test('returns 401 without an ID token', async () => {
    const { api } = await setUpStoredReturn();

    expectApiError(await api.anonymous.get(path), 401, 'unauthenticated');
  });
});

test('lists null for an unlinked user', async () => {
  const { api } = await setUpStoredReturn();

  const response = await api.createUserClient(await createTestUser()).get('/returns');

  expect(response.body).toEqual({ returns: null });
});

test('checks token revocation before it serves a PDF', async () => {
  const { api, client, user } = await setUpStoredReturn();
  const verifyIdToken = jest.spyOn(api.dependencies.auth, 'verifyIdToken');

  await client.get(RETURN_PDF_PATH);

  expect(verifyIdToken).toHaveBeenCalledWith(user.idToken, true);
});

test.each([
  ['put', ''],
  ['put', '/pdf'],
  ['delete', ''],
])('returns 401 for %s of an office return%s without the key', async (method, suffix) => {
  const { api, officePath } = await setUpReturnsApi();

  const response = await api.anonymous[method](`/back-office${officePath}${suffix}`);

  expectApiError(response, 401, 'unauthenticated');
});

test("returns 401 for a return stored with the user's ID token", async () => {
  const { client, officePath } = await setUpReturnsApi();

  const response = await client.put(`/back-office${officePath}`, buildReturnDetails());

  expectApiError(response, 401, 'unauthenticated');
});
