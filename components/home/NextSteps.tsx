import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { RowGroup } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import type { NextStep } from '@/domain/nextSteps';
import { useNextSteps } from '@/hooks/home/useNextSteps';

import { NextStepRow } from './NextStepRow';

const STEP_KEYS_WITH_REMINDER = ['paymentDue', 'appointment', 'filing'];

function getStepKey(step: NextStep): string {
  return step.kind === 'federalDeadline' ? step.deadline.kind : step.kind;
}

export function NextSteps(): ReactElement | null {
  const { t } = useTranslation();
  const steps = useNextSteps();
  if (steps.length === 0) return null;
  const canRemind = steps.some((step) => STEP_KEYS_WITH_REMINDER.includes(getStepKey(step)));
  return (
    <>
      <SectionTitle title={t('home.steps.title')} />
      <RowGroup>
        {steps.map((step) => (
          <NextStepRow key={getStepKey(step)} step={step} />
        ))}
      </RowGroup>
      {canRemind && <ReminderOffer />}
    </>
  );
}
