import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import {
  findLocationLabels,
  formatSlotLabel,
  openBooking,
  searchZipCode,
  selectSlot,
} from '@/__tests__/support/locationInteractions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { bookTestSlot, prepareOpenDay } from '@/__tests__/support/testSlots';
import { createTestUser } from '@/dev/seed/users';

test('check 8: a slot booked elsewhere shows "Slot no longer available" and the slots refresh', async () => {
  const user = await createTestUser();
  const { office, slots } = await prepareOpenDay(user);
  await openBooking(await renderSignedInApp(user), office);
  await selectSlot(slots[0]);
  await bookTestSlot(await createTestUser(), office, slots[0]);

  await pressButton('Confirm appointment');

  expect(await screen.findByText('Slot no longer available')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByLabelText(formatSlotLabel(slots[0]))).not.toBeOnTheScreen(),
  );
  expect(screen.getByRole('radio', { name: formatSlotLabel(slots[1]) })).toBeOnTheScreen();
});

test('check 11: without location permission, a ZIP code search lists results', async () => {
  const app = await renderSignedInApp(await createTestUser());
  app.device.geolocation.result = { status: 'denied' };

  await pressButton('ATMs');
  await searchZipCode('06520');

  expect((await findLocationLabels())[0]).toContain('New Haven, CT');
});
