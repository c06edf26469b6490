import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';
import { getFederalDeadlines } from '@/domain/federalDeadlines';

import type { TaxReturn } from './taxReturn';

/** IRS e-file business rules. A reject code is a rule number with an optional revision suffix. */
const REJECTION_RULES = [
  { ruleNumber: 'IND-031', cause: 'prior_year_agi' },
  { ruleNumber: 'IND-032', cause: 'spouse_prior_year_agi' },
  { ruleNumber: 'IND-180', cause: 'identity_pin_wrong' },
  { ruleNumber: 'IND-181', cause: 'identity_pin_missing' },
  { ruleNumber: 'F8962-070', cause: 'marketplace_form_missing' },
  { ruleNumber: 'R0000-500', cause: 'filer_name' },
  { ruleNumber: 'R0000-503', cause: 'spouse_name' },
  { ruleNumber: 'R0000-504', cause: 'dependent_name' },
  { ruleNumber: 'SEIC-F1040-501', cause: 'qualifying_child_name' },
  { ruleNumber: 'IND-507', cause: 'dependent_already_claimed' },
  { ruleNumber: 'IND-452', cause: 'already_filed' },
  { ruleNumber: 'FW2-502', cause: 'employer_number' },
  { ruleNumber: 'IND-524', cause: 'birth_date' },
] as const;

export type RejectionCause = (typeof REJECTION_RULES)[number]['cause'] | 'other';

export function getRejectionCause(rejectCode: string | null): RejectionCause {
  const code = rejectCode?.toUpperCase() ?? '';
  const rule = REJECTION_RULES.find(
    ({ ruleNumber }) => code === ruleNumber || code.startsWith(`${ruleNumber}-`),
  );
  return rule?.cause ?? 'other';
}

/** Returns the last day on which a resubmission counts as on time, or null if none remains. */
export function getResubmissionDeadline(
  { taxYear, statusHistory }: Pick<TaxReturn, 'taxYear' | 'statusHistory'>,
  today: CalendarDate,
): CalendarDate | null {
  const { filing, resubmission } = getFederalDeadlines(taxYear);
  const wasSubmittedOnTime = statusHistory.some(
    ({ status, at }) => status === 'submitted' && toCalendarDate(new Date(at)) <= filing,
  );
  return wasSubmittedOnTime && today <= resubmission ? resubmission : null;
}
