import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { type Appointment, getEndTimeMs } from '@/domain/appointments/appointment';
import { useAction } from '@/hooks/useAction';

/** Announces no success, because Android does not report whether the user saved the event. */
export function AddToCalendarButton({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const { calendar } = useDependencies().device;
  const showToast = useShowToast();
  const action = useAction(openEventEditor, () =>
    showToast({ tone: 'error', message: t('appointments.calendar.failed') }),
  );

  async function openEventEditor(): Promise<void> {
    const { office, service, start } = appointment;
    const title = `${t(`appointments.services.${service}`)} · ${office.name}`;
    const result = await calendar.openEventEditor({
      title: office.isSample ? `${title} (${t('locations.sample.badge')})` : title,
      location: office.address,
      startDate: new Date(start),
      endDate: new Date(getEndTimeMs(appointment)),
    });
    if (result === 'denied')
      showToast({ tone: 'error', message: t('appointments.calendar.denied') });
  }

  return (
    <Button icon="edit-calendar" label={t('appointments.calendar.add')} onPress={action.run} />
  );
}
