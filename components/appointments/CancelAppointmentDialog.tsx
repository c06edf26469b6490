import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveActionDialog } from '@/components/ui/DestructiveActionDialog';
import type { Appointment } from '@/domain/appointments/appointment';
import { useAppointmentChanges } from '@/hooks/appointments/useAppointmentChanges';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';

interface CancelAppointmentDialogProps {
  appointment: Appointment;
  onClose(): void;
}

export function CancelAppointmentDialog({
  appointment,
  onClose,
}: CancelAppointmentDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatSlot } = useOfficeTimeFormatter();
  const { cancelAppointment } = useAppointmentChanges();
  return (
    <DestructiveActionDialog
      icon="event-busy"
      title={t('appointments.cancel.title')}
      message={t('appointments.cancel.message', { time: formatSlot(appointment) })}
      confirmLabel={t('appointments.cancel.confirm')}
      cancelLabel={t('appointments.cancel.keep')}
      successMessage={t('appointments.cancel.done')}
      onConfirm={() => cancelAppointment(appointment.id)}
      onClose={onClose}
    />
  );
}
