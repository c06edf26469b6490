import { randomUUID } from 'node:crypto';

import { doc, setDoc } from 'firebase/firestore/lite';

import { adminFirestore, createUniqueId } from '@/dev/seed/seedClients';

/** Stores an appointment in New York directly, so `start` need not be a bookable slot. */
export async function storeAppointment(user, start, overrides = {}) {
  const officeId = createUniqueId('office');
  const record = {
    id: randomUUID(),
    userId: user.id,
    officeId,
    office: {
      id: officeId,
      name: 'Chelsea Tax Office',
      address: '1 Sample St, New York, NY 10001',
      phone: '+12125550100',
      lat: 40.748,
      lng: -73.997,
      isSample: false,
    },
    timeZone: 'America/New_York',
    service: 'prep',
    start: new Date(start).toISOString(),
    durationMin: 60,
    note: null,
    state: 'booked',
    ...overrides,
  };
  await setDoc(doc(adminFirestore, 'users', user.id, 'appointments', record.id), record);
}
