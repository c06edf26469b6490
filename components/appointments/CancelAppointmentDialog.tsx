import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { useShowToast } from '@/contexts/ToastContext';
import type { Appointment } from '@/domain/appointments/appointment';
import { useAppointmentChanges } from '@/hooks/appointments/useAppointmentChanges';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';
import { useAction } from '@/hooks/useAction';

export function CancelAppointmentDialog({
  appointment,
  onClose,
}: {
  appointment: Appointment;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { formatSlot } = useOfficeTimeFormatter();
  const { cancelAppointment } = useAppointmentChanges();
  const cancellation = useAction(async () => {
    await cancelAppointment(appointment.id);
    showToast({ tone: 'success', message: t('appointments.cancel.done') });
    onClose();
  });
  return (
    <Dialog
      icon="event-busy"
      tone="error"
      title={t('appointments.cancel.title')}
      message={t('appointments.cancel.message', { time: formatSlot(appointment) })}
      onDismiss={onClose}
      actions={[
        {
          label: t('appointments.cancel.confirm'),
          variant: 'destructive',
          isLoading: cancellation.isRunning,
          onPress: cancellation.run,
        },
        {
          label: t('appointments.cancel.keep'),
          variant: 'secondary',
          isDisabled: cancellation.isRunning,
          onPress: onClose,
        },
      ]}
    >
      <ErrorBanner error={cancellation.error} />
    </Dialog>
  );
}
