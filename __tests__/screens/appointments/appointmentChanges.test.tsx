import { screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import {
  formatSlotLabel,
  openAppointments,
  selectSlot,
} from '@/__tests__/support/locationInteractions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { bookTestSlot, prepareOpenDay } from '@/__tests__/support/testSlots';
import { createTestUser } from '@/dev/seed/users';

async function renderBookedAppointment(overrides?) {
  const user = await createTestUser();
  const { office, slots } = await prepareOpenDay(user);
  await bookTestSlot(user, office, slots[0]);
  await renderSignedInApp(user, overrides);
  await openAppointments();
  await pressButton(/Tax preparation/);
  return { office, slots };
}

function findDetailTime(slot) {
  return screen.findByText(`${formatSlotLabel(slot)} ${slot.zoneName}`);
}

test('lists a cancelled appointment as cancelled', async () => {
  await renderBookedAppointment();
  await pressButton('Cancel appointment');

  await pressButton('Yes, cancel it');
  await screen.findByText('Cancelled');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /Tax preparation.*Cancelled/ }),
  ).toBeOnTheScreen();
});

test('keeps the appointment when the user declines the confirmation', async () => {
  await renderBookedAppointment();
  await pressButton('Cancel appointment');

  await pressButton('Keep appointment');

  expect(screen.getByText('Booked')).toBeOnTheScreen();
});

test('shows a failed cancellation in the dialog', async () => {
  await renderBookedAppointment({
    fetch: (url, init) =>
      url.endsWith('/cancel') ? Promise.reject(new Error('ECONNRESET')) : fetch(url, init),
  });
  await pressButton('Cancel appointment');

  await pressButton('Yes, cancel it');

  expect(await screen.findByText(/We couldn't connect/)).toBeOnTheScreen();
});

test('shows the new time after rescheduling', async () => {
  const { slots } = await renderBookedAppointment();
  await pressButton('Reschedule');
  await selectSlot(slots[1]);

  await pressButton('Confirm new time');

  expect(await findDetailTime(slots[1])).toBeOnTheScreen();
});

test('keeps the old time when the new slot was reserved meanwhile', async () => {
  const { office, slots } = await renderBookedAppointment();
  await pressButton('Reschedule');
  await selectSlot(slots[1]);
  await bookTestSlot(await createTestUser(), office, slots[1]);

  await pressButton('Confirm new time');
  await screen.findByText('Slot no longer available');
  await pressButton('Back');

  expect(await findDetailTime(slots[0])).toBeOnTheScreen();
});
