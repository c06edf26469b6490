import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentForm } from '@/components/appointments/AppointmentForm';
import { Banner } from '@/components/ui/Banner';
import { useShowToast } from '@/contexts/ToastContext';
import {
  type Appointment,
  MAX_UPCOMING_APPOINTMENT_COUNT,
  partitionAppointments,
} from '@/domain/appointments/appointment';
import { useAppointmentChanges } from '@/hooks/appointments/useAppointmentChanges';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import type { MainScreenProps } from '@/navigation/types';

export function BookAppointmentScreen({
  navigation,
  route,
}: MainScreenProps<'BookAppointment'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { formatSlot } = useOfficeTimeFormatter();
  const { bookAppointment } = useAppointmentChanges();
  const { upcoming } = partitionAppointments(useAppointments().data ?? [], useCurrentTimeMs());
  const [nextAppointment] = upcoming;
  const isAtLimit = upcoming.length >= MAX_UPCOMING_APPOINTMENT_COUNT;
  const { office } = route.params;

  function showAppointment(appointment: Appointment): void {
    showToast({ tone: 'success', message: t('appointments.book.saved') });
    if (!navigation.isFocused()) return;
    navigation.popToTop();
    navigation.navigate('Appointments');
    navigation.navigate('AppointmentDetail', { appointmentId: appointment.id });
  }

  return (
    <AppointmentForm
      title={t('appointments.book.title')}
      submitLabel={t('appointments.book.confirm')}
      office={office}
      saveAppointment={(details) => bookAppointment({ ...details, officeId: office.id })}
      onSaved={showAppointment}
    >
      {nextAppointment && (
        <Banner
          tone={isAtLimit ? 'warning' : 'primary'}
          message={
            isAtLimit
              ? t('appointments.errors.appointment_limit_reached')
              : t('appointments.book.existing', { time: formatSlot(nextAppointment) })
          }
          actions={[
            {
              label: t('appointments.list.title'),
              onPress: () => navigation.navigate('Appointments'),
            },
          ]}
        />
      )}
    </AppointmentForm>
  );
}
