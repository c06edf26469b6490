import { expectApiError, startTestApi } from '@/__tests__/support/testApi';
import { buildReturnDetails } from '@/__tests__/support/testReturns';
import { createBorrower } from '@/dev/seed/creditLines';
import { requestLinkCode } from '@/dev/seed/customers';
import { storeTestReturn } from '@/dev/seed/returns';
import { createTestUser } from '@/dev/seed/users';

/** Issues a second code for a linked customer. `linkNewUser` redeems it from another account. */
async function setUpRelink() {
  const [api, user, newUser] = await Promise.all([
    startTestApi(),
    createBorrower(),
    createTestUser(),
  ]);
  const code = await requestLinkCode(user.customerId);
  return {
    user,
    client: api.createUserClient(user),
    linkNewUser: () => api.createUserClient(newUser).post('/link', { code }),
  };
}

test.each([
  ['/card', { account: null }],
  ['/credit', { isCardholder: false, line: null }],
  ['/returns', { returns: null }],
])('GET %s gives the previous user nothing after a relink', async (path, expectedBody) => {
  const { user, client, linkNewUser } = await setUpRelink();
  await storeTestReturn(user.customerId, buildReturnDetails());

  await linkNewUser();

  expect((await client.get(path)).body).toEqual(expectedBody);
});

test('a new code stays valid when the previous user deletes the account', async () => {
  const { user, client, linkNewUser } = await setUpRelink();

  await client.post('/account/deletion', { password: user.password });

  expect((await linkNewUser()).status).toBe(204);
});

test('returns 400 with the name of a misspelled customer field', async () => {
  const { backOffice } = await startTestApi();

  const response = await backOffice.put('/customers/c1', { name: 'Ana', cardAccountID: 'a1' });

  expectApiError(response, 400, 'invalid_request');
  expect(response.body.error.message).toContain('cardAccountID');
});
