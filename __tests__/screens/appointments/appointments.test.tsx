import { screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { openAppointments } from '@/__tests__/support/locationInteractions';
import {
  renderSignedInApp,
  restartSignedInApp,
  setNetworkState,
} from '@/__tests__/support/renderApp';
import { storeAppointment } from '@/__tests__/support/storedAppointments';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createTestUser } from '@/dev/seed/users';

const START = '2027-03-15T13:00:00Z';

async function renderAppointments({ time = '2027-03-12T15:00:00Z', ...recordOverrides } = {}) {
  const user = await createTestUser();
  await storeAppointment(user, START, recordOverrides);
  const app = await renderSignedInApp(user, { clock: createFakeClock(time) });
  await openAppointments();
  await screen.findByText(/Chelsea Tax Office/);
  return app;
}

async function renderDetail(options?) {
  const app = await renderAppointments(options);
  await pressButton(/Chelsea Tax Office/);
  await screen.findByLabelText('Office, Chelsea Tax Office');
  return app;
}

test('leads from the empty list to the offices', async () => {
  await renderSignedInApp(await createTestUser());
  await openAppointments();
  await screen.findByText('No appointments yet');

  await pressButton('Book appointment');

  expect(await screen.findByRole('heading', { name: 'Offices' })).toBeOnTheScreen();
});

test('shows 13:00Z in New York as 9:00 AM EDT on a phone in Los Angeles', async () => {
  await renderAppointments();

  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('America/Los_Angeles');
  expect(screen.getByLabelText(/^Mon, Mar 15, 2027, 9:00 AM EDT/)).toBeOnTheScreen();
});

test('lists an appointment that has ended as past', async () => {
  await renderAppointments({ time: '2027-03-15T14:00:00Z' });

  expect(screen.getByRole('heading', { name: 'Past and cancelled' })).toBeOnTheScreen();
  expect(screen.queryByText('Upcoming')).not.toBeOnTheScreen();
});

test('lists the appointments offline after a restart', async () => {
  const app = await renderAppointments();
  await setNetworkState(app, false);

  await restartSignedInApp(app);
  await openAppointments();

  expect(await screen.findByLabelText(/^Mon, Mar 15, 2027, 9:00 AM EDT/)).toBeOnTheScreen();
});

test('opens the calendar editor with the time and the address', async () => {
  const { device } = await renderDetail();

  await pressButton('Add to calendar');

  expect(device.calendar.openedEvents).toEqual([
    {
      title: 'Tax preparation · Chelsea Tax Office',
      location: '1 Sample St, New York, NY 10001',
      startDate: new Date(START),
      endDate: new Date('2027-03-15T14:00:00Z'),
    },
  ]);
});

test('explains a denied calendar permission', async () => {
  const { device } = await renderDetail();
  device.calendar.isPermissionGranted = false;

  await pressButton('Add to calendar');

  expect(await screen.findByText(/Allow calendar access/)).toBeOnTheScreen();
});

test('offers cancellation 61 minutes before the start', async () => {
  await renderDetail({ time: '2027-03-15T11:59:00Z' });

  expect(screen.getByRole('button', { name: 'Cancel appointment' })).toBeEnabled();
});

test("offers the office's phone instead of cancellation 59 minutes before the start", async () => {
  const { device } = await renderDetail({ time: '2027-03-15T12:01:00Z' });

  await pressButton('Call (212) 555-0100');

  expect(device.linking.openedUrls).toEqual(['tel:+12125550100']);
  expect(screen.queryByLabelText('Cancel appointment')).not.toBeOnTheScreen();
});

test("offers the office's phone instead of cancellation while offline", async () => {
  await setNetworkState(await renderDetail(), false);

  expect(screen.getByRole('button', { name: 'Call (212) 555-0100' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Cancel appointment')).not.toBeOnTheScreen();
});

test('offers no changes for a completed appointment', async () => {
  await renderDetail({ state: 'completed' });

  expect(
    screen.queryByLabelText(/Add to calendar|Reschedule|Cancel appointment/),
  ).not.toBeOnTheScreen();
});
