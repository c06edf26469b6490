import { expectApiError, startTestApi, startTestServer } from '@/__tests__/support/testApi';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { refuseLockedSignIn } from '@/dev/functions/index';
import { createUniqueId } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';
import { MINUTE_MS } from '@/domain/clock';
import { createPasswordVerifier } from '@/functions/src/signIn/passwordVerifier';
import { getSignInAttempts } from '@/functions/src/signIn/signInLockout';

function postAttempt(api, { email, password }) {
  return api.anonymous.post('/sign-in-attempts', { email, password });
}

async function postWrongPasswords(api, email, attemptCount) {
  const responses = [];
  while (responses.length < attemptCount)
    responses.push(await postAttempt(api, { email, password: 'incorrect' }));
  return responses;
}

async function createLockedUser() {
  const user = await createTestUser();
  const api = await startTestApi({ clock: createFakeClock() });
  await postWrongPasswords(api, user.email, 5);
  return { api, user };
}

afterEach(() => jest.restoreAllMocks());

test('refuses the correct password after five failures, with the time left', async () => {
  const { api, user } = await createLockedUser();
  api.clock.advanceTime(14 * MINUTE_MS);

  expect((await postAttempt(api, user)).body.error).toMatchObject({
    code: 'sign_in_locked',
    retryAfterSeconds: 60,
  });
});

test('accepts the correct password 15 minutes after the lock', async () => {
  const { api, user } = await createLockedUser();
  api.clock.advanceTime(15 * MINUTE_MS);

  expect((await postAttempt(api, user)).status).toBe(204);
});

test('marks the attempt record for deletion when the lock ends', async () => {
  const { api, user } = await createLockedUser();

  const record = await getSignInAttempts(api.dependencies.firestore, user.email).get();

  expect(record.get('deleteAt').toMillis()).toBe(api.clock.getTimeMs() + 15 * MINUTE_MS);
});

test('applies the lock to every spelling of the e-mail', async () => {
  const { api, user } = await createLockedUser();

  expectApiError(
    await postAttempt(api, { ...user, email: ` ${user.email.toUpperCase()}` }),
    429,
    'sign_in_locked',
  );
});

test('clears the lock after a password reset', async () => {
  const { api, user } = await createLockedUser();
  // tokensValidAfterTime has a resolution of one second.
  await new Promise((resolve) => setTimeout(resolve, 1100));
  await api.dependencies.auth.updateUser(user.id, { password: 'new password' });

  expect((await postAttempt(api, { ...user, password: 'new password' })).status).toBe(204);
});

test('resets the failure count after a success', async () => {
  const user = await createTestUser();
  const api = await startTestApi();
  await postWrongPasswords(api, user.email, 4);
  await postAttempt(api, user);

  const [response] = await postWrongPasswords(api, user.email, 1);

  expectApiError(response, 403, 'invalid_credentials');
});

test('answers an unknown e-mail exactly as a known one', async () => {
  const user = await createTestUser();
  const api = await startTestApi();

  const knownResponses = await postWrongPasswords(api, user.email, 6);
  const unknownResponses = await postWrongPasswords(
    api,
    `${createUniqueId('unknown')}@example.com`,
    6,
  );

  expect(unknownResponses.map(({ body }) => body)).toEqual(knownResponses.map(({ body }) => body));
});

test('verifies five of fifty parallel wrong passwords', async () => {
  const { email } = await createTestUser();
  const api = await startTestApi();
  const verifyPassword = jest.spyOn(api.dependencies, 'verifyPassword');

  await Promise.all(
    Array.from({ length: 50 }, () => postAttempt(api, { email, password: 'incorrect' })),
  );

  expect(verifyPassword).toHaveBeenCalledTimes(5);
});

test('does not count attempts during an Identity Toolkit outage', async () => {
  const { email } = await createTestUser();
  const outageUrl = await startTestServer((_request, response) => response.writeHead(500).end());
  const api = await startTestApi({ verifyPassword: createPasswordVerifier(outageUrl, 'key') });

  const responses = await postWrongPasswords(api, email, 6);

  expectApiError(responses[5], 503, 'auth_unavailable');
});

test('the blocking function refuses a locked account', async () => {
  const { user } = await createLockedUser();

  await expect(refuseLockedSignIn.run({ data: { email: user.email } })).rejects.toThrow(
    'sign_in_locked',
  );
});

test('the blocking function allows an unlocked account', async () => {
  const { email } = await createTestUser();

  await expect(refuseLockedSignIn.run({ data: { email } })).resolves.toBeUndefined();
});
