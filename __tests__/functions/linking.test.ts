import { expectApiError, startTestApi } from '@/__tests__/support/testApi';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createUniqueId } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';
import { DAY_MS, HOUR_MS } from '@/domain/clock';

async function setUpLinkCode(userOptions = {}) {
  const api = await startTestApi();
  const customerId = createUniqueId('customer');
  await api.backOffice.put(`/customers/${customerId}`, { name: 'Ana' });
  const { code } = (await api.backOffice.post(`/customers/${customerId}/link-code`)).body;
  return { api, customerId, code, client: api.createUserClient(await createTestUser(userOptions)) };
}

async function postFiveWrongCodes(client) {
  for (const digit of '01234') await client.post('/link', { code: digit.repeat(12) });
}

test('grants the cardholder role for a valid code', async () => {
  const { client, code } = await setUpLinkCode();

  await client.post('/link', { code });

  expect((await client.get('/link')).body).toEqual({ role: 'cardholder' });
});

test('ignores letter case, spaces and dashes in the code', async () => {
  const { client, code } = await setUpLinkCode();

  const response = await client.post('/link', {
    code: ` ${code.toLowerCase().replaceAll('-', ' – ')} `,
  });

  expect(response.status).toBe(204);
});

test('refuses a code that another user has used', async () => {
  const { api, client, code } = await setUpLinkCode();
  await api.createUserClient(await createTestUser()).post('/link', { code });

  expectApiError(await client.post('/link', { code }), 400, 'link_code_invalid');
});

test('refuses a code after seven days', async () => {
  const { api, client, code } = await setUpLinkCode();
  api.clock.advanceTime(7 * DAY_MS);

  expectApiError(await client.post('/link', { code }), 400, 'link_code_invalid');
});

test('stores only a hash of the code', async () => {
  const { api, customerId } = await setUpLinkCode();

  const record = await api.dependencies.firestore.doc(`linkCodes/${customerId}`).get();

  expect(record.data()).toEqual({
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    expiresAtMs: expect.any(Number),
    isRedeemed: false,
  });
});

test('refuses the valid code after five wrong ones', async () => {
  const { client, code } = await setUpLinkCode();
  await postFiveWrongCodes(client);

  expectApiError(await client.post('/link', { code }), 429, 'link_locked');
});

test('accepts the valid code an hour after five wrong ones', async () => {
  const { api, client, code } = await setUpLinkCode();
  await postFiveWrongCodes(client);
  api.clock.advanceTime(HOUR_MS);

  expect((await client.post('/link', { code })).status).toBe(204);
});

test('refuses a user whose e-mail is not verified', async () => {
  const { client, code } = await setUpLinkCode({ isEmailVerified: false });

  expectApiError(await client.post('/link', { code }), 403, 'email_not_verified');
});

test('returns 409 for a user who is linked to another customer', async () => {
  const { api, code } = await setUpLinkCode();
  const client = api.createUserClient(await createLinkedTestUser());

  expectApiError(await client.post('/link', { code }), 409, 'already_linked');
});

test('keeps the link when the office stores the customer again', async () => {
  const { api, client, code, customerId } = await setUpLinkCode();
  await client.post('/link', { code });

  await api.backOffice.put(`/customers/${customerId}`, { name: 'Ana Ruiz' });

  expect((await client.get('/link')).body).toEqual({ role: 'cardholder' });
});

test('removes the role when the office revokes the link', async () => {
  const { api, client, code, customerId } = await setUpLinkCode();
  await client.post('/link', { code });

  await api.backOffice.delete(`/customers/${customerId}/link`);

  expect((await client.get('/link')).body).toEqual({ role: null });
});

test('returns 404 for the link code of an unknown customer', async () => {
  const api = await startTestApi();

  expectApiError(await api.backOffice.post('/customers/unknown/link-code'), 404, 'not_found');
});

test('accepts a retry of the code that linked the user', async () => {
  const { client, code } = await setUpLinkCode();
  await client.post('/link', { code });

  expect((await client.post('/link', { code })).status).toBe(204);
});

test('does not reset the failure count on a retry of the used code', async () => {
  const { client, code } = await setUpLinkCode();
  await client.post('/link', { code });
  for (const digit of '0123') await client.post('/link', { code: digit.repeat(12) });

  await client.post('/link', { code });

  expectApiError(await client.post('/link', { code: '4'.repeat(12) }), 429, 'link_locked');
});

test('links one of two users who send the same code in parallel', async () => {
  const { api, client, code } = await setUpLinkCode();
  const otherClient = api.createUserClient(await createTestUser());

  const responses = await Promise.all([
    client.post('/link', { code }),
    otherClient.post('/link', { code }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);
});

test('leaves the taxpayer role when the user unlinks the card', async () => {
  const client = (await startTestApi()).createUserClient(await createLinkedTestUser());

  await client.delete('/link/card');

  expect((await client.get('/link')).body).toEqual({ role: 'taxpayer' });
});

test('grants no role when an unlinked user unlinks the card', async () => {
  const { client } = await setUpLinkCode();

  expect((await client.delete('/link/card')).body).toEqual({ role: null });
});

test('refuses the used code after the card is unlinked', async () => {
  const { client, code } = await setUpLinkCode();
  await client.post('/link', { code });
  await client.delete('/link/card');

  expectApiError(await client.post('/link', { code }), 400, 'link_code_invalid');
});

test('restores the cardholder role for a new code after the card is unlinked', async () => {
  const { api, client, code, customerId } = await setUpLinkCode();
  await client.post('/link', { code });
  await client.delete('/link/card');
  const { body } = await api.backOffice.post(`/customers/${customerId}/link-code`);

  await client.post('/link', { code: body.code });

  expect((await client.get('/link')).body).toEqual({ role: 'cardholder' });
});
