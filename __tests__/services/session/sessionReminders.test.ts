import { randomUUID } from 'node:crypto';

import { signOut } from 'firebase/auth';

import { restoreTestSession } from '@/__tests__/support/testSession';
import { createFakeDevice } from '@/dev/fakes/fakeDevice';
import { createTestUser } from '@/dev/seed/users';

// The fake device's views import React Native, which does not load in Node.
jest.mock('react-native', () => ({}));

const SCHEDULE = { channelName: 'Reminders', notifications: [{ title: 'Payment' }] };

async function signInWithReminder() {
  const user = await createTestUser();
  const context = await restoreTestSession();
  await context.session.signIn(user);
  await context.session.replaceReminders(user.id, SCHEDULE);
  return { ...context, user };
}

async function revokeSession({ session, auth }) {
  const stateChange = new Promise((resolve) => session.subscribe(resolve));
  await signOut(auth);
  await stateChange;
}

test.each([
  ['signOut', ({ session }) => session.signOut()],
  ['signOutAndDiscardUploads', ({ session, user }) => session.signOutAndDiscardUploads(user.id)],
  ['signOutAndEraseUser', ({ session, user }) => session.signOutAndEraseUser(user.id)],
  ['a revoked session', revokeSession],
  ["another user's sign-in", async ({ session }) => session.signIn(await createTestUser())],
])('%s cancels the reminders', async (_description, endSession) => {
  const context = await signInWithReminder();

  await endSession(context);

  expect(context.device.notifications.scheduled).toEqual([]);
});

test('ignores a schedule that arrives during sign-out', async () => {
  const { session, device, user } = await signInWithReminder();

  await Promise.all([session.signOut(), session.replaceReminders(user.id, SCHEDULE)]);

  expect(device.notifications.scheduled).toEqual([]);
});

test("keeps the reminders through the same user's password unlock", async () => {
  const { session, device, user } = await signInWithReminder();

  await session.signIn(user);

  expect(device.notifications.scheduled).toEqual(SCHEDULE.notifications);
});

test('cancels leftover reminders when no session is stored', async () => {
  const device = createFakeDevice(randomUUID);
  await device.notifications.replaceSchedule(SCHEDULE);

  await restoreTestSession(device);

  expect(device.notifications.scheduled).toEqual([]);
});
