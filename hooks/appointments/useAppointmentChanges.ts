import { useUserServices } from '@/contexts/UserServicesContext';
import type {
  Appointment,
  AppointmentDetails,
  BookingRequest,
} from '@/domain/appointments/appointment';
import {
  bookAppointment,
  cancelAppointment,
  rescheduleAppointment,
} from '@/services/appointmentService';

import { APPOINTMENTS_QUERY_KEY } from './useAppointments';
import { SLOTS_QUERY_KEY } from './useSlots';

interface AppointmentChanges {
  bookAppointment(booking: BookingRequest): Promise<Appointment>;
  rescheduleAppointment(appointmentId: string, details: AppointmentDetails): Promise<Appointment>;
  cancelAppointment(appointmentId: string): Promise<Appointment>;
}

/** Each change updates the cached appointments and reloads the slots. */
export function useAppointmentChanges(): AppointmentChanges {
  const { apiClient, queryClient } = useUserServices();

  async function cacheResponse(response: Promise<Appointment>): Promise<Appointment> {
    try {
      const appointment = await response;
      // A list request that started before the change must not overwrite it.
      await queryClient.cancelQueries({ queryKey: APPOINTMENTS_QUERY_KEY });
      queryClient.setQueryData<Appointment[]>(APPOINTMENTS_QUERY_KEY, (appointments = []) => [
        ...appointments.filter(({ id }) => id !== appointment.id),
        appointment,
      ]);
      return appointment;
    } finally {
      // A refusal means that the cache is stale, and a request that timed out may have succeeded.
      void queryClient.invalidateQueries({ queryKey: APPOINTMENTS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: SLOTS_QUERY_KEY });
    }
  }

  return {
    bookAppointment: (booking) => cacheResponse(bookAppointment(apiClient, booking)),
    rescheduleAppointment: (appointmentId, details) =>
      cacheResponse(rescheduleAppointment(apiClient, appointmentId, details)),
    cancelAppointment: (appointmentId) =>
      cacheResponse(cancelAppointment(apiClient, appointmentId)),
  };
}
