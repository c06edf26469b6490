import { DAY_MS } from '@/domain/clock';
import type { ApiClient } from '@/services/apiClient';
import { hasErrorCode } from '@/services/appError';
import { bookAppointment, fetchSlots } from '@/services/appointmentService';
import { searchLocations } from '@/services/locationService';

import type { LinkedTestUser } from './customers';
import { createBearerClient } from './seedClients';

const ZIP_CODE = '10001';
const MIN_LEAD_TIME_MS = 3 * DAY_MS;

/** Returns false if the office has no open slot. */
async function bookFirstOpenSlot(apiClient: ApiClient, officeId: string): Promise<boolean> {
  const openSlots = (await fetchSlots(apiClient, officeId)).filter(
    ({ available, start }) => available && Date.parse(start) > Date.now() + MIN_LEAD_TIME_MS,
  );
  for (const { start } of openSlots) {
    try {
      const note = 'I changed jobs last year, so I have two W-2s.';
      await bookAppointment(apiClient, { officeId, start, service: 'prep', note });
      return true;
    } catch (error) {
      // A concurrent seed can reserve the slot first.
      if (!hasErrorCode(error, 'slot_unavailable')) throw error;
    }
  }
  return false;
}

/** Books one upcoming appointment at the nearest office that has an open slot. */
export async function seedSampleAppointments(user: LinkedTestUser): Promise<void> {
  const apiClient = createBearerClient(user.idToken);
  const { locations: offices } = await searchLocations(apiClient, {
    origin: { zipCode: ZIP_CODE },
    kinds: ['office'],
    radiusMiles: 25,
    isFeeFreeOnly: false,
  });
  for (const office of offices) {
    if (await bookFirstOpenSlot(apiClient, office.id)) return;
  }
  throw new Error(`No office near ZIP code ${ZIP_CODE} has an open slot`);
}
