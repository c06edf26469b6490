import type { ReturnStatus, TaxReturn } from './taxReturn';

const FILING_STATUSES: ReturnStatus[] = ['draft', 'submitted', 'accepted'];
const REFUND_STATUSES: ReturnStatus[] = [...FILING_STATUSES, 'approved', 'refund_sent'];

export interface TimelineStep {
  status: ReturnStatus;
  /** Null for a step that is not reached yet. */
  at: string | null;
}

type TimelineInput = Pick<TaxReturn, 'status' | 'statusHistory' | 'refundCents'>;

/** A rejected return has none, and a return without a refund has none after `accepted`. */
function listRemainingStatuses({ status, refundCents }: TimelineInput): ReturnStatus[] {
  const statuses = refundCents > 0 ? REFUND_STATUSES : FILING_STATUSES;
  return statuses.includes(status) ? statuses.slice(statuses.indexOf(status) + 1) : [];
}

/** Returns the events since the first submission, then the steps that remain. */
export function buildTimeline(taxReturn: TimelineInput): TimelineStep[] {
  return [
    ...taxReturn.statusHistory.filter(({ status }) => status !== 'draft'),
    ...listRemainingStatuses(taxReturn).map((status) => ({ status, at: null })),
  ];
}
