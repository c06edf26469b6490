import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { type Appointment, isChangeable } from '@/domain/appointments/appointment';
import { useLocationLinks } from '@/hooks/locations/useLocationLinks';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatPhone } from '@/utils/formatLocation';

import { CancelAppointmentDialog } from './CancelAppointmentDialog';

function CallOfficeBanner({
  message,
  phone,
}: {
  message: string;
  phone: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { dialPhone } = useLocationLinks();
  return (
    <Banner
      tone="primary"
      message={message}
      actions={
        phone
          ? [
              {
                icon: 'call',
                label: t('locations.callNumber', { phone: formatPhone(phone) }),
                onPress: () => dialPhone(phone),
              },
            ]
          : undefined
      }
    />
  );
}

/** Reschedule and cancel, or the office's phone when the app can do neither. */
export function ChangeAppointmentActions({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const timeMs = useCurrentTimeMs();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { phone } = appointment.office;

  if (!isChangeable(appointment, timeMs)) {
    return (
      <CallOfficeBanner
        message={t('appointments.errors.appointment_change_too_late')}
        phone={phone}
      />
    );
  }
  return (
    <>
      {isOnline ? (
        <>
          <Button
            variant="secondary"
            label={t('appointments.reschedule.title')}
            onPress={() => navigation.navigate('RescheduleAppointment', { appointment })}
          />
          <Button
            variant="destructiveSecondary"
            label={t('appointments.cancel.start')}
            onPress={() => setIsDialogOpen(true)}
          />
        </>
      ) : (
        <CallOfficeBanner message={t('appointments.detail.offline')} phone={phone} />
      )}
      {isDialogOpen && (
        <CancelAppointmentDialog appointment={appointment} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
