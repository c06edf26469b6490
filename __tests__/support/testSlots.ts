import { collection, deleteDoc, doc } from 'firebase/firestore/lite';

import { adminFirestore, createBearerClient } from '@/dev/seed/seedClients';
import { getLocalDate } from '@/domain/appointments/slot';
import { groupBy } from '@/domain/collections';
import { bookAppointment, fetchSlots } from '@/services/appointmentService';
import { searchLocations } from '@/services/locationService';

/** Chicago: not the test phone's time zone, and far from the offices that the sample user books. */
const OFFICE_SEARCH = { origin: { zipCode: '60601' }, kinds: ['office'], radiusMiles: 25 };

/**
 * Returns an office and its slots on one future day, after deleting that day's reservations.
 * Each Jest worker has its own day, so parallel tests do not compete for a slot.
 */
export async function prepareOpenDay(user) {
  const apiClient = createBearerClient(user.idToken);
  const [office] = (await searchLocations(apiClient, OFFICE_SEARCH)).locations;
  const days = [...groupBy(await fetchSlots(apiClient, office.id), getLocalDate).values()];
  const slots = days[Number(process.env.JEST_WORKER_ID) + 1];
  const reservations = collection(adminFirestore, 'offices', office.id, 'reservations');
  await Promise.all(slots.map((slot) => deleteDoc(doc(reservations, slot.start))));
  return { office, slots };
}

export function bookTestSlot(user, office, { start }) {
  const booking = { officeId: office.id, service: 'prep', start, note: null };
  return bookAppointment(createBearerClient(user.idToken), booking);
}
