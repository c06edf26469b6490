import { screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
} from '@/__tests__/support/interactions';
import { openBooking, selectSlot } from '@/__tests__/support/locationInteractions';
import { renderSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { bookTestSlot, prepareOpenDay } from '@/__tests__/support/testSlots';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createBearerClient } from '@/dev/seed/seedClients';
import { createTestUser } from '@/dev/seed/users';
import { fetchAppointments } from '@/services/appointmentService';

const MONTH_END_SLOTS = [
  ['2027-03-30', false],
  ['2027-03-31', true],
  ['2027-04-01', true],
].map(([date, available]) => ({
  start: `${date}T13:00:00Z`,
  localStart: `${date}T09:00`,
  zoneName: 'EDT',
  available,
}));

async function renderBooking(overrides = {}) {
  const user = await createTestUser();
  const { office, slots } = await prepareOpenDay(user);
  const app = await renderSignedInApp(user, overrides);
  await openBooking(app, office);
  const listAppointments = () => fetchAppointments(createBearerClient(user.idToken));
  return { app, office, slots, listAppointments };
}

function renderBookingWithSlots(slots) {
  return renderBooking({
    clock: createFakeClock('2027-03-12T15:00:00Z'),
    fetch: async (url, init) =>
      url.endsWith('/slots') ? Response.json({ officeId: 'office-1', slots }) : fetch(url, init),
  });
}

test('books the selected service, slot and note', async () => {
  const { office, slots, listAppointments } = await renderBooking();
  await selectOption('Service', 'Return review');
  await selectSlot(slots[1]);
  await enterText('Note for the office (optional)', 'Two W-2s');

  await pressButton('Confirm appointment');

  expect(await screen.findByLabelText('Your note, Two W-2s')).toBeOnTheScreen();
  expect(await listAppointments()).toMatchObject([
    { officeId: office.id, service: 'review', start: slots[1].start },
  ]);
});

test('goes back from a new appointment to the list that contains it', async () => {
  const { slots } = await renderBooking();
  await selectSlot(slots[0]);
  await pressButton('Confirm appointment');
  await screen.findByLabelText('Add to calendar');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
});

test('opens on the first day that has an open slot', async () => {
  await renderBookingWithSlots(MONTH_END_SLOTS);

  expect(await screen.findByLabelText('Wed, Mar 31, 2027')).toBeChecked();
  expect(screen.getByLabelText('Tue, Mar 30, 2027')).toBeDisabled();
});

test('requires a new time after the date changes', async () => {
  await renderBookingWithSlots(MONTH_END_SLOTS);
  await pressControl('radio', '9:00 AM');
  await pressButton('Next month');
  await pressControl('radio', 'Thu, Apr 1, 2027');

  await pressButton('Confirm appointment');

  expect(await screen.findByText('Choose a time.')).toBeOnTheScreen();
});

test('pages back only to the first month that has an open slot', async () => {
  await renderBookingWithSlots(MONTH_END_SLOTS);
  await pressButton('Next month');

  await pressButton('Previous month');

  expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

test('shows an empty state when every slot is reserved', async () => {
  await renderBookingWithSlots([MONTH_END_SLOTS[0]]);

  expect(await screen.findByText('No open times')).toBeOnTheScreen();
});

test('blocks booking while offline', async () => {
  const { app, slots } = await renderBooking();
  await selectSlot(slots[0]);

  await setNetworkState(app, false);

  expect(screen.getByText("You're offline. Connect to book.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Confirm appointment')).toBeDisabled();
});

test('creates one appointment when the user confirms again after a lost response', async () => {
  let bookingRequestCount = 0;
  const { slots, listAppointments } = await renderBooking({
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (init.method !== 'POST' || !url.endsWith('/appointments')) return response;
      bookingRequestCount += 1;
      if (bookingRequestCount === 1) throw new Error('ECONNRESET');
      return response;
    },
  });
  await selectSlot(slots[0]);
  await pressButton('Confirm appointment');
  await screen.findByText(/You already have an appointment/);

  await pressButton('Confirm appointment');
  await screen.findByLabelText('Add to calendar');

  expect(await listAppointments()).toHaveLength(1);
});

test('states the limit to a user who has three upcoming appointments', async () => {
  const user = await createTestUser();
  const { office, slots } = await prepareOpenDay(user);
  for (const slot of slots.slice(0, 3)) await bookTestSlot(user, office, slot);

  await openBooking(await renderSignedInApp(user), office);

  expect(await screen.findByText(/Cancel one to book another/)).toBeOnTheScreen();
});

test('asks before discarding a typed note', async () => {
  await renderBooking();
  await enterText('Note for the office (optional)', 'Two W-2s');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
