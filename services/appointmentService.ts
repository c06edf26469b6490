import {
  type Appointment,
  type AppointmentDetails,
  appointmentListSchema,
  appointmentSchema,
  type BookingRequest,
} from '@/domain/appointments/appointment';
import { type Slot, slotListSchema } from '@/domain/appointments/slot';

import type { ApiClient } from './apiClient';

export async function fetchSlots(apiClient: ApiClient, officeId: string): Promise<Slot[]> {
  const path = `/offices/${officeId}/slots`;
  return (await apiClient.requestJson({ path }, slotListSchema)).slots;
}

export async function fetchAppointments(apiClient: ApiClient): Promise<Appointment[]> {
  const response = await apiClient.requestJson({ path: '/appointments' }, appointmentListSchema);
  return response.appointments;
}

export function bookAppointment(
  apiClient: ApiClient,
  booking: BookingRequest,
): Promise<Appointment> {
  return apiClient.requestJson(
    { method: 'POST', path: '/appointments', json: booking },
    appointmentSchema,
  );
}

export function rescheduleAppointment(
  apiClient: ApiClient,
  appointmentId: string,
  details: AppointmentDetails,
): Promise<Appointment> {
  return apiClient.requestJson(
    { method: 'PUT', path: `/appointments/${appointmentId}`, json: details },
    appointmentSchema,
  );
}

export function cancelAppointment(
  apiClient: ApiClient,
  appointmentId: string,
): Promise<Appointment> {
  return apiClient.requestJson(
    { method: 'POST', path: `/appointments/${appointmentId}/cancel` },
    appointmentSchema,
  );
}
