import { RETURN_PATH, RETURN_PDF_PATH, setUpReturnsApi } from '@/__tests__/support/returnsApi';
import { expectApiError } from '@/__tests__/support/testApi';
import { createTestUser } from '@/dev/seed/users';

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

  test('returns 404 after the office revokes the link', async () => {
    const { api, client, user } = await setUpStoredReturn();

    await api.backOffice.delete(`/customers/${user.customerId}/link`);

    expectApiError(await client.get(path), 404, 'not_found');
  });
});

test('lists null for an unlinked user', async () => {
  const { api } = await setUpStoredReturn();

  const response = await api.createUserClient(await createTestUser()).get('/returns');

  expect(response.body).toEqual({ returns: null });
});
