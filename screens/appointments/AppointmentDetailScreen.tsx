import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToCalendarButton } from '@/components/appointments/AddToCalendarButton';
import { APPEARANCE_BY_APPOINTMENT_STATE } from '@/components/appointments/appointmentAppearance';
import { ChangeAppointmentActions } from '@/components/appointments/ChangeAppointmentActions';
import { DocumentChecklist } from '@/components/appointments/DocumentChecklist';
import { OfficeContactRows } from '@/components/locations/OfficeContactRows';
import { SampleBanner } from '@/components/locations/SampleBanner';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel } from '@/components/ui/Panel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { type Appointment, isUpcoming } from '@/domain/appointments/appointment';
import { getFilingTaxYear } from '@/domain/appointments/missingDocuments';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useRefresh } from '@/hooks/useRefresh';
import type { MainScreenProps } from '@/navigation/types';

function AppointmentSections({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const { formatSlotDate, formatSlotTime } = useOfficeTimeFormatter();
  const isAppointmentUpcoming = isUpcoming(appointment, useCurrentTimeMs());
  const { office, service, state, durationMin, note } = appointment;
  const status = state === 'booked' && !isAppointmentUpcoming ? 'ended' : state;
  return (
    <>
      <SampleBanner locations={[office]} />
      <DetailHeader
        {...APPEARANCE_BY_APPOINTMENT_STATE[state]}
        title={formatSlotDate(appointment)}
        value={formatSlotTime(appointment)}
        valueColor={isAppointmentUpcoming ? 'textPrimary' : 'textSecondary'}
        message={t(`appointments.states.${status}`)}
      />
      {isAppointmentUpcoming && <AddToCalendarButton appointment={appointment} />}
      <Panel>
        <DetailRow label={t('locations.offices.detailTitle')} value={office.name} />
        <DetailRow
          label={t('appointments.service')}
          value={t(`appointments.services.${service}`)}
        />
        <DetailRow
          label={t('appointments.detail.length')}
          value={t('appointments.detail.minutes', { minutes: durationMin })}
        />
        {note ? <DetailRow label={t('appointments.detail.note')} value={note} /> : null}
      </Panel>
      <OfficeContactRows office={office} />
      {isAppointmentUpcoming && <DocumentChecklist taxYear={getFilingTaxYear(appointment)} />}
      {isAppointmentUpcoming && <ChangeAppointmentActions appointment={appointment} />}
    </>
  );
}

export function AppointmentDetailScreen({
  route,
}: MainScreenProps<'AppointmentDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useAppointments();
  const refresh = useRefresh(query.refetch);
  const appointment = query.data?.find(({ id }) => id === route.params.appointmentId);
  return (
    <Screen title={t('appointments.detail.title')}>
      <ScrollContent refresh={refresh}>
        {query.data ? <AsOfLabel query={query} /> : <QueryFallback query={query} />}
        {appointment && <AppointmentSections appointment={appointment} />}
        {query.data && !appointment && (
          <EmptyState
            icon="event-busy"
            title={t('appointments.detail.missing.title')}
            message={t('appointments.detail.missing.message')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
