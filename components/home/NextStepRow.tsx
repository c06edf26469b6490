import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useDateFormatter } from '@/contexts/LanguageContext';
import type { NextStep } from '@/domain/nextSteps';
import type { UserDeadline } from '@/domain/userDeadlines';
import { useOfficeTimeFormatter } from '@/hooks/locations/useOfficeTimeFormatter';

export function NextStepRow({ step }: { step: NextStep }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const { formatSlot } = useOfficeTimeFormatter();

  function openDeadline({ kind, returnId }: UserDeadline): void {
    if (returnId) navigation.navigate('ReturnStatus', { returnId });
    else navigation.navigate(kind === 'estimatedPayment' ? 'SavedEstimates' : 'Offices');
  }

  switch (step.kind) {
    case 'rejectedReturn':
      return (
        <ListRow
          icon="error-outline"
          tone="error"
          title={t('home.steps.rejectedReturn.title', { taxYear: step.taxReturn.taxYear })}
          subtitle={t('home.steps.rejectedReturn.subtitle')}
          onPress={() => navigation.navigate('ReturnStatus', { returnId: step.taxReturn.id })}
        />
      );
    case 'paymentDue':
      return (
        <ListRow
          icon="payments"
          tone={step.isOverdue ? 'error' : 'primary'}
          title={t('home.steps.paymentDue.title')}
          subtitle={t(`home.steps.paymentDue.${step.isOverdue ? 'overdue' : 'subtitle'}`, {
            date: formatDate(step.date),
          })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Credit' })}
        />
      );
    case 'failedUpload':
      return (
        <ListRow
          icon="cloud-off"
          tone="warning"
          title={t('home.steps.failedUpload.title', { count: step.itemCount })}
          subtitle={t('home.steps.failedUpload.subtitle')}
          onPress={() =>
            step.itemCount === 1
              ? navigation.navigate('ItemDetail', { itemId: step.item.id })
              : navigation.navigate('CaptureList')
          }
        />
      );
    case 'appointment':
      return (
        <ListRow
          icon="event"
          title={t('home.steps.appointment')}
          subtitle={formatSlot(step.appointment)}
          onPress={() =>
            navigation.navigate('AppointmentDetail', { appointmentId: step.appointment.id })
          }
        />
      );
    case 'missingAcknowledgment':
      return (
        <ListRow
          icon="volunteer-activism"
          title={t('home.steps.missingAcknowledgment.title')}
          subtitle={t('home.steps.missingAcknowledgment.subtitle', { name: step.item.charityName })}
          onPress={() => navigation.navigate('ItemDetail', { itemId: step.item.id })}
        />
      );
    case 'federalDeadline':
      return (
        <ListRow
          icon="flag"
          title={t(`home.steps.${step.deadline.kind}.title`, { taxYear: step.deadline.taxYear })}
          subtitle={t(`home.steps.${step.deadline.kind}.subtitle`, { date: formatDate(step.date) })}
          onPress={() => openDeadline(step.deadline)}
        />
      );
  }
}
