import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { confirmPayment } from '@/__tests__/support/creditInteractions';
import { openTab, pressButton, pressControl } from '@/__tests__/support/interactions';
import { selectSlot } from '@/__tests__/support/locationInteractions';
import {
  renderSignedInApp,
  restartSignedInApp,
  setNetworkState,
  signIn,
} from '@/__tests__/support/renderApp';
import {
  findLockScreen,
  signOut,
  submitUnlockPassword,
  suspendApp,
} from '@/__tests__/support/sessionInteractions';
import { bookTestSlot, prepareOpenDay } from '@/__tests__/support/testSlots';
import { createBorrower } from '@/dev/seed/creditLines';
import { createTestUser } from '@/dev/seed/users';
import { HOUR_MS } from '@/domain/clock';

function listScheduled(app, kind) {
  return app.device.notifications.scheduled.filter(({ data }) => data.kind === kind);
}

/** Accepts the offer on Home. */
async function renderWithReminders(user) {
  const app = await renderSignedInApp(user);
  await pressButton('Turn on reminders');
  await waitFor(() => expect(listScheduled(app, 'filing')).not.toEqual([]));
  return app;
}

async function renderWithAppointment() {
  const user = await createTestUser();
  const { office, slots } = await prepareOpenDay(user);
  await bookTestSlot(user, office, slots[0]);
  return { user, slots, app: await renderWithReminders(user) };
}

async function optInWithoutPermission() {
  const app = await renderSignedInApp(await createBorrower());
  app.device.notifications.permission = 'denied';
  await pressButton('Turn on reminders');
  await screen.findByText(/^Your phone is blocking reminders/);
  return app;
}

async function findReminderSwitch() {
  await pressButton('Settings');
  return screen.findByRole('switch', { name: 'Reminders' });
}

function pressReminder(app, kind) {
  return act(async () => app.device.notifications.pressNotification(listScheduled(app, kind)[0]));
}

test('neither requests the permission nor schedules before the opt-in', async () => {
  const { device } = await renderSignedInApp(await createBorrower());

  await screen.findByRole('button', { name: 'Turn on reminders' });

  expect(device.notifications).toMatchObject({ permission: 'undetermined', scheduled: [] });
});

test('a payment reminder shows no amount', async () => {
  const app = await renderWithReminders(await createBorrower());

  expect(listScheduled(app, 'payment')[0]).toEqual({
    timeMs: expect.any(Number),
    title: 'You have a payment due',
    body: expect.stringMatching(/^It is due \w+, \w+ \d+, \d{4}\. Tap for details\.$/),
    data: { kind: 'payment' },
  });
});

test('the switch in Settings cancels every reminder', async () => {
  const app = await renderWithReminders(await createBorrower());

  await fireEventAsync(await findReminderSwitch(), 'valueChange', false);

  await waitFor(() => expect(app.device.notifications.scheduled).toEqual([]));
});

test("a denied permission leads to the phone's settings", async () => {
  const app = await optInWithoutPermission();

  await pressButton('Open settings');

  expect(app.device.linking.openedUrls).toEqual(['app-settings:']);
});

test("schedules once the permission is granted in the phone's settings", async () => {
  const app = await optInWithoutPermission();

  app.device.notifications.permission = 'granted';
  await suspendApp(app, 1);

  await waitFor(() => expect(listScheduled(app, 'payment')).toHaveLength(2));
});

test('a reschedule moves the reminders', async () => {
  const { app, slots } = await renderWithAppointment();
  await pressButton(/^Get ready for your visit/);
  await pressButton('Reschedule');
  await selectSlot(slots[1]);

  await pressButton('Confirm new time');

  const expected = [24, 3].map((hours) => ({
    timeMs: Date.parse(slots[1].start) - hours * HOUR_MS,
  }));
  await waitFor(() => expect(listScheduled(app, 'appointment')).toMatchObject(expected));
});

test("a cancellation removes the appointment's reminders", async () => {
  const { app } = await renderWithAppointment();
  await pressReminder(app, 'appointment');
  await pressButton('Cancel appointment');

  await pressButton('Yes, cancel it');

  await waitFor(() => expect(listScheduled(app, 'appointment')).toEqual([]));
});

test('a payment that covers the minimum removes its reminders', async () => {
  const app = await renderWithReminders(await createBorrower());

  await confirmPayment();

  await waitFor(() => expect(listScheduled(app, 'payment')).toEqual([]));
});

test('a language change translates the reminders', async () => {
  const app = await renderWithReminders(await createBorrower());
  await pressButton('Settings');

  await pressControl('radio', 'Español');

  await waitFor(() =>
    expect(listScheduled(app, 'payment')[0].title).toBe('Tienes un pago por vencer'),
  );
});

test('an offline restart schedules the reminders from the cache', async () => {
  const app = await renderWithReminders(await createBorrower());
  await setNetworkState(app, false);
  await app.device.notifications.removeAll();

  await restartSignedInApp(app);

  await waitFor(() => expect(listScheduled(app, 'payment')).toHaveLength(2));
});

test('sign-out cancels every reminder', async () => {
  const app = await renderWithReminders(await createBorrower());

  await signOut();

  expect(app.device.notifications.scheduled).toEqual([]);
});

test('the opt-in does not apply to the next user', async () => {
  await renderWithReminders(await createBorrower());
  await signOut();

  await signIn(await createBorrower());

  expect(await screen.findByRole('button', { name: 'Turn on reminders' })).toBeOnTheScreen();
});

test.each([
  ['payment', 'Credit'],
  ['filing', 'Taxes'],
])('a pressed %s reminder opens the %s tab', async (kind, tabName) => {
  const app = await renderWithReminders(await createBorrower());
  await pressButton('Settings');

  await pressReminder(app, kind);

  expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeOnTheScreen();
});

test('a reminder pressed while the app is locked opens after the unlock', async () => {
  const { app, user } = await renderWithAppointment();
  await suspendApp(app, 16);
  await findLockScreen();
  await pressReminder(app, 'appointment');

  await submitUnlockPassword(user.password);

  expect(await screen.findByRole('button', { name: 'Reschedule' })).toBeOnTheScreen();
});

test('a pressed reminder does not reopen its screen after the user leaves it', async () => {
  const app = await renderWithReminders(await createBorrower());
  await pressReminder(app, 'payment');
  await openTab('Home');

  await pressButton('Settings');
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
