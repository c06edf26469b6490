import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import type { Appointment } from '@/domain/appointments/appointment';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';

import { APPEARANCE_BY_APPOINTMENT_STATE } from './appointmentAppearance';

function AppointmentRow({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSlotDate, formatSlotTime } = useOfficeTimeFormatter();
  const { id, state, service, office } = appointment;
  const { icon, tone } = APPEARANCE_BY_APPOINTMENT_STATE[state];
  const serviceName = t(`appointments.services.${service}`);
  const badges: BadgeProps[] = [];
  if (state !== 'booked') badges.push({ label: t(`appointments.states.${state}`), tone });
  if (office.isSample) badges.push({ label: t('locations.sample.badge'), tone: 'warning' });
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={formatSlotDate(appointment)}
      subtitle={`${formatSlotTime(appointment)} · ${serviceName}\n${office.name}`}
      badges={badges}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
    />
  );
}

/** Renders nothing if `appointments` is empty. */
export function AppointmentGroup({
  title,
  appointments,
}: {
  title: string;
  appointments: Appointment[];
}): ReactElement | null {
  if (appointments.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </RowGroup>
    </>
  );
}
