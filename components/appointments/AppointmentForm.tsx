import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SampleBanner } from '@/components/locations/SampleBanner';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Panel } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { SelectField } from '@/components/ui/SelectField';
import { SubmitFooter } from '@/components/ui/SubmitFooter';
import { TextField } from '@/components/ui/TextField';
import { useDependencies } from '@/contexts/DependenciesContext';
import {
  type Appointment,
  APPOINTMENT_SERVICES,
  type AppointmentDetails,
  type AppointmentService,
  MAX_APPOINTMENT_NOTE_LENGTH,
  MAX_UPCOMING_APPOINTMENT_COUNT,
} from '@/domain/appointments/appointment';
import type { SlotTime } from '@/domain/appointments/slot';
import type { LocationSummary } from '@/domain/locations/location';
import { trimToNull, validateOptionalText } from '@/domain/validation';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { useForm } from '@/hooks/useForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasErrorCode } from '@/services/appError';

import { CalendarPanel } from './CalendarPanel';
import { SlotPicker } from './SlotPicker';

interface AppointmentFormValues {
  service: AppointmentService;
  slot: SlotTime | null;
  note: string;
}

interface AppointmentFormProps {
  title: string;
  submitLabel: string;
  office: LocationSummary;
  initialService?: AppointmentService;
  initialNote?: string;
  saveAppointment(details: AppointmentDetails): Promise<Appointment>;
  onSaved(appointment: Appointment): void;
}

/** The screen for booking and rescheduling. `children` are shown above the fields. */
export function AppointmentForm({
  title,
  submitLabel,
  office,
  initialService = 'prep',
  initialNote = '',
  saveAppointment,
  onSaved,
  children,
}: PropsWithChildren<AppointmentFormProps>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies().device;
  const { formatSlot } = useOfficeTimeFormatter();
  const isOnline = useIsOnline();
  const form = useForm<AppointmentFormValues>({
    initialValues: { service: initialService, slot: null, note: initialNote },
    validate: ({ slot, note }) => ({
      slot: slot ? undefined : 'slot_required',
      note: validateOptionalText(note, MAX_APPOINTMENT_NOTE_LENGTH),
    }),
    onSubmit: submitAppointment,
  });
  const { values } = form;
  const exitConfirmation = useExitConfirmation(values.note !== initialNote);

  async function submitAppointment({ service, slot, note }: AppointmentFormValues): Promise<void> {
    if (!slot) return;
    try {
      const appointment = await saveAppointment({
        service,
        start: slot.start,
        note: trimToNull(note),
      });
      haptics.notifySuccess();
      exitConfirmation.allowExit();
      onSaved(appointment);
    } catch (error) {
      // After any other error the slot stays selected, so a retry repeats the same request.
      if (hasErrorCode(error, 'slot_unavailable', 'slot_in_past', 'slot_not_offered')) {
        form.setValue('slot', null);
      }
      throw error;
    }
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {!isOnline && (
            <Banner tone="warning" icon="cloud-off" message={t('appointments.form.offline')} />
          )}
          {values.slot && (
            <AppText aria-live="polite" variant="label" align="center">
              {formatSlot(values.slot)}
            </AppText>
          )}
          <SubmitFooter form={form} label={submitLabel} isDisabled={!isOnline} />
        </>
      }
    >
      <ScrollContent>
        <SampleBanner locations={[office]} />
        {children}
        <Panel>
          <SectionTitle title={office.name} />
          <SelectField
            label={t('appointments.service')}
            options={APPOINTMENT_SERVICES.map((value) => ({
              value,
              label: t(`appointments.services.${value}`),
            }))}
            value={values.service}
            onChange={(service) => form.setValue('service', service)}
          />
        </Panel>
        <CalendarPanel>
          <SlotPicker
            officeId={office.id}
            value={values.slot}
            error={form.getError('slot')}
            onChange={(slot) => form.setValue('slot', slot)}
          />
        </CalendarPanel>
        <Panel>
          <TextField
            {...form.getTextFieldProps('note')}
            label={t('appointments.form.note')}
            hint={t('appointments.form.noteHint', { maxLength: MAX_APPOINTMENT_NOTE_LENGTH })}
            multiline
          />
        </Panel>
        <AppText variant="secondary" color="textSecondary">
          {t('appointments.form.policy', { maxCount: MAX_UPCOMING_APPOINTMENT_COUNT })}
        </AppText>
      </ScrollContent>
      <DiscardDialog exitConfirmation={exitConfirmation} />
    </Screen>
  );
}
