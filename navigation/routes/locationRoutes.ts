import type { Appointment } from '@/domain/appointments/appointment';
import type { LocationSummary } from '@/domain/locations/location';
import type { NearbyLocation } from '@/domain/locations/locationSearch';
import type { ScreenMap } from '@/navigation/types';
import { AppointmentDetailScreen } from '@/screens/appointments/AppointmentDetailScreen';
import { AppointmentsScreen } from '@/screens/appointments/AppointmentsScreen';
import { BookAppointmentScreen } from '@/screens/appointments/BookAppointmentScreen';
import { RescheduleAppointmentScreen } from '@/screens/appointments/RescheduleAppointmentScreen';
import { LocationsScreen } from '@/screens/locations/LocationsScreen';
import { OfficeDetailScreen } from '@/screens/locations/OfficeDetailScreen';
import { OfficesScreen } from '@/screens/locations/OfficesScreen';

export type LocationParamList = {
  Locations: { isFeeFreeOnly: true } | undefined;
  Offices: undefined;
  OfficeDetail: { office: NearbyLocation };
  BookAppointment: { office: LocationSummary };
  Appointments: undefined;
  AppointmentDetail: { appointmentId: string };
  RescheduleAppointment: { appointment: Appointment };
};

export const LOCATION_SCREENS: ScreenMap<keyof LocationParamList> = {
  Locations: LocationsScreen,
  Offices: OfficesScreen,
  OfficeDetail: OfficeDetailScreen,
  BookAppointment: BookAppointmentScreen,
  Appointments: AppointmentsScreen,
  AppointmentDetail: AppointmentDetailScreen,
  RescheduleAppointment: RescheduleAppointmentScreen,
};
