import {
  createRulesClients,
  expectDenied,
  writeServerDocument,
} from '@/__tests__/support/rulesEnvironment';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/profile';

const profile = {
  email: 'owner@example.com',
  displayName: 'ñ'.repeat(MAX_DISPLAY_NAME_LENGTH),
  biometricEnabled: false,
  homeZip: '06520',
  createdAt: '2027-01-07T10:00:00.000Z',
};

test('the owner writes and reads a valid profile', async () => {
  const { owner, userId } = createRulesClients();

  await owner.doc(`users/${userId}`).set(profile);

  expect((await owner.doc(`users/${userId}`).get()).data()).toEqual(profile);
});

test.each(['otherUser', 'signedOut'])('%s cannot read or write the profile', async (clientName) => {
  const clients = createRulesClients();
  await writeServerDocument(`users/${clients.userId}`, profile);
  const reference = clients[clientName].doc(`users/${clients.userId}`);

  await expectDenied(reference.get());
  await expectDenied(reference.set(profile));
});

test.each([
  ['a role', { role: 'cardholder' }],
  ['an account link', { customerId: 'customer-1' }],
  ['another e-mail', { email: 'other@example.com' }],
  ['an oversized name', { displayName: 'x'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) }],
  ['a four-digit ZIP', { homeZip: '6520' }],
  ['a string for a boolean', { biometricEnabled: 'true' }],
])('the owner cannot write a profile with %s', async (_description, changes) => {
  const { owner, userId } = createRulesClients();

  await expectDenied(owner.doc(`users/${userId}`).set({ ...profile, ...changes }));
});

test('the owner cannot delete the profile', async () => {
  const { owner, userId } = createRulesClients();

  await expectDenied(owner.doc(`users/${userId}`).delete());
});

test('no user can list the profiles', async () => {
  await expectDenied(createRulesClients().owner.collection('users').get());
});
