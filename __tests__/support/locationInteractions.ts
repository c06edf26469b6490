import { screen } from '@testing-library/react-native';

import { getLocalDate, getLocalMinuteOfDay } from '@/domain/appointments/slot';
import { createDateFormatter } from '@/utils/formatDate';

import { enterText, openTab, pressButton, pressControl } from './interactions';

export async function searchZipCode(zipCode) {
  await enterText('ZIP code', zipCode);
  await pressButton('Search');
}

/** Returns the label of each row in the location list, in order. */
export async function findLocationLabels() {
  const rows = await screen.findAllByRole('button', { name: /\d mi, / });
  return rows.map((row) => row.props.accessibilityLabel);
}

export function setPosition(app, coordinates, isApproximate = false) {
  app.device.geolocation.result = { status: 'located', coordinates, isApproximate };
}

export async function openBooking(app, office) {
  setPosition(app, { lat: office.lat, lng: office.lng });
  await pressButton('Book');
  await pressButton(new RegExp(`^${office.name}, ${office.address}`));
  await screen.findByRole('heading', { name: 'Hours' });
  await pressButton('Book');
}

export async function openAppointments() {
  await openTab('Taxes');
  await pressButton(/^My appointments/);
}

export function formatSlotLabel(slot) {
  const hour = getLocalMinuteOfDay(slot) / 60;
  return `${hour % 12 || 12}:00 ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Pages to the month of `slot`, then selects its date and its time. */
export async function selectSlot(slot) {
  const dateLabel = createDateFormatter('en').formatDateWithWeekday(getLocalDate(slot));
  await screen.findByLabelText('Next month');
  while (!screen.queryByLabelText(dateLabel)) await pressButton('Next month');
  await pressControl('radio', dateLabel);
  await pressControl('radio', formatSlotLabel(slot));
}
