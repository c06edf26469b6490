import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentForm } from '@/components/appointments/AppointmentForm';
import { Banner } from '@/components/ui/Banner';
import { useShowToast } from '@/contexts/ToastContext';
import { useAppointmentChanges } from '@/hooks/appointments/useAppointmentChanges';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';
import type { MainScreenProps } from '@/navigation/types';

export function RescheduleAppointmentScreen({
  navigation,
  route,
}: MainScreenProps<'RescheduleAppointment'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { formatSlot } = useOfficeTimeFormatter();
  const { rescheduleAppointment } = useAppointmentChanges();
  const { appointment } = route.params;

  function returnToAppointment(): void {
    showToast({ tone: 'success', message: t('appointments.reschedule.saved') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <AppointmentForm
      title={t('appointments.reschedule.title')}
      submitLabel={t('appointments.reschedule.confirm')}
      office={appointment.office}
      initialService={appointment.service}
      initialNote={appointment.note ?? ''}
      saveAppointment={(details) => rescheduleAppointment(appointment.id, details)}
      onSaved={returnToAppointment}
    >
      <Banner
        tone="primary"
        icon="event"
        title={formatSlot(appointment)}
        message={t('appointments.reschedule.current')}
      />
    </AppointmentForm>
  );
}
