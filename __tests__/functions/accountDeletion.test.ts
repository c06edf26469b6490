import { expectApiError, startTestApi } from '@/__tests__/support/testApi';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createBorrower, seedPayment } from '@/dev/seed/creditLines';
import { createTestEstimate } from '@/dev/seed/estimates';
import { createTestItem } from '@/dev/seed/items';
import { seedSampleAppointments } from '@/dev/seed/sampleAppointments';
import { createTestUser } from '@/dev/seed/users';
import { TEST_NONCES } from '@/dev/testNonces';
import { HOUR_MS } from '@/domain/clock';
import { getLinkAttempts } from '@/functions/src/customers/linkCodes';
import { HttpError } from '@/functions/src/http/httpError';
import { getSignInAttempts } from '@/functions/src/signIn/signInLockout';

function postDeletion(api, user, password = user.password) {
  return api.createUserClient(user).post('/account/deletion', { password });
}

function hasAccount(api, user) {
  return api.dependencies.auth.getUsers([{ uid: user.id }]).then(({ users }) => users.length > 0);
}

afterEach(() => jest.restoreAllMocks());

test('leaves no account, document or page chunk of the user', async () => {
  const [api, user] = await Promise.all([startTestApi(), createBorrower()]);
  const { firestore } = api.dependencies;
  const { pageIds } = await createTestItem(user, {}, [createTestJpeg()]);
  await createTestEstimate(user);
  await seedSampleAppointments(user);
  const profile = firestore.doc(`users/${user.id}`);
  const chunk = firestore.doc(`blobs/page-${user.id}-${pageIds[0]}/chunks/0`);
  expect((await chunk.get()).exists).toBe(true);

  await postDeletion(api, user);

  const snapshots = await firestore.getAll(
    profile,
    chunk,
    getLinkAttempts(firestore, user.id),
    getSignInAttempts(firestore, user.email),
  );
  expect(snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path)).toEqual([]);
  expect(await profile.listCollections()).toEqual([]);
  expect(await hasAccount(api, user)).toBe(false);
});

test("keeps the office's customer and payments, without the link", async () => {
  const [api, user] = await Promise.all([startTestApi(), createBorrower()]);
  await seedPayment(user);

  await postDeletion(api, user);

  const customer = await api.dependencies.firestore.doc(`customers/${user.customerId}`).get();
  expect(customer.data()).toMatchObject({ cardAccountId: user.cardAccountId, link: null });
  expect(
    (await api.backOffice.get(`/customers/${user.customerId}/payments`)).body.payments,
  ).toHaveLength(1);
});

test('releases the slot of a future appointment', async () => {
  const [api, user] = await Promise.all([startTestApi(), createBorrower()]);
  await seedSampleAppointments(user);
  const [{ office }] = (await api.createUserClient(user).get('/appointments')).body.appointments;
  const reservations = api.dependencies.firestore
    .collection(`offices/${office.id}/reservations`)
    .where('userId', '==', user.id);
  expect((await reservations.get()).size).toBe(1);

  await postDeletion(api, user);

  expect((await reservations.get()).size).toBe(0);
});

test('keeps the account when the password is wrong', async () => {
  const [api, user] = await Promise.all([startTestApi(), createTestUser()]);

  expectApiError(await postDeletion(api, user, 'incorrect'), 403, 'invalid_credentials');
  expect(await hasAccount(api, user)).toBe(true);
});

test('returns 409 until a pending payment has resolved', async () => {
  const [api, user] = await Promise.all([startTestApi(), createBorrower()]);
  await seedPayment(user, { nonce: TEST_NONCES.delayed });
  expectApiError(await postDeletion(api, user), 409, 'deletion_payment_pending');

  api.clock.advanceTime(HOUR_MS);

  expect((await postDeletion(api, user)).status).toBe(204);
});

test('completes when it is repeated after an interruption', async () => {
  const [api, user] = await Promise.all([startTestApi(), createTestUser()]);
  const { blobStore } = api.dependencies;
  const { pageIds } = await createTestItem(user, {}, [createTestJpeg()]);
  jest
    .spyOn(blobStore, 'delete')
    .mockRejectedValueOnce(new HttpError(503, 'server_busy', 'interrupted'));
  expectApiError(await postDeletion(api, user), 503, 'server_busy');

  expect((await postDeletion(api, user)).status).toBe(204);
  expect(await blobStore.get(`page-${user.id}-${pageIds[0]}`)).toBeNull();
});
