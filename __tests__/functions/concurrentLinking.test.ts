import { startTestApi } from '@/__tests__/support/testApi';
import { createTestCustomer, requestLinkCode } from '@/dev/seed/customers';
import { createTestUser } from '@/dev/seed/users';

async function createLinkCode() {
  return requestLinkCode((await createTestCustomer()).customerId);
}

/** Sends every `[user, code]` pair at once, and returns the sorted response statuses. */
async function postLinkCodes(pairs) {
  const api = await startTestApi();
  const responses = await Promise.all(
    pairs.map(([user, code]) => api.createUserClient(user).post('/link', { code })),
  );
  return responses.map(({ status }) => status).sort();
}

test('links twenty users who enter their codes at once', async () => {
  const pairs = await Promise.all(
    Array.from({ length: 20 }, () => Promise.all([createTestUser(), createLinkCode()])),
  );

  expect(await postLinkCodes(pairs)).toEqual(Array(20).fill(204));
});

test('links one of two users who enter the same code at once', async () => {
  const [code, ...users] = await Promise.all([
    createLinkCode(),
    createTestUser(),
    createTestUser(),
  ]);

  expect(await postLinkCodes(users.map((user) => [user, code]))).toEqual([204, 400]);
});

test('links one of two customers whose codes a user enters at once', async () => {
  const [user, ...codes] = await Promise.all([
    createTestUser(),
    createLinkCode(),
    createLinkCode(),
  ]);

  expect(await postLinkCodes(codes.map((code) => [user, code]))).toEqual([204, 409]);
});
