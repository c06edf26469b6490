import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentGroup } from '@/components/appointments/AppointmentGroup';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { partitionAppointments } from '@/domain/appointments/appointment';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useRefresh } from '@/hooks/useRefresh';
import type { MainScreenProps } from '@/navigation/types';

export function AppointmentsScreen({ navigation }: MainScreenProps<'Appointments'>): ReactElement {
  const { t } = useTranslation();
  const query = useAppointments();
  const refresh = useRefresh(query.refetch);
  const { upcoming, past } = partitionAppointments(query.data ?? [], useCurrentTimeMs());
  return (
    <Screen
      title={t('appointments.list.title')}
      footer={
        <Button
          icon="add"
          label={t('appointments.book.title')}
          onPress={() => navigation.navigate('Offices')}
        />
      }
    >
      <ScrollContent refresh={refresh}>
        {query.data ? <AsOfLabel query={query} /> : <QueryFallback query={query} />}
        {query.data?.length === 0 && (
          <EmptyState
            icon="event"
            title={t('appointments.list.empty.title')}
            message={t('appointments.list.empty.message')}
          />
        )}
        <AppointmentGroup title={t('appointments.list.upcoming')} appointments={upcoming} />
        <AppointmentGroup title={t('appointments.list.past')} appointments={past} />
      </ScrollContent>
    </Screen>
  );
}
