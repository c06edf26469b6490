import { buildStatusHistory } from '@/__tests__/support/testReturns';
import { buildTimeline } from '@/domain/returns/timeline';

/** Returns the timeline's statuses, with those not reached in parentheses. */
function formatTimeline(statuses, refundCents = 100_00) {
  const statusHistory = buildStatusHistory(...statuses);
  return buildTimeline({ status: statuses.at(-1), statusHistory, refundCents })
    .map(({ status, at }) => (at ? status : `(${status})`))
    .join(' ');
}

test('lists the steps that remain until the refund is sent', () => {
  expect(formatTimeline(['draft', 'submitted', 'accepted'])).toBe(
    'submitted accepted (approved) (refund_sent)',
  );
});

test('has no reached step for a draft', () => {
  expect(formatTimeline(['draft'])).toBe('(submitted) (accepted) (approved) (refund_sent)');
});

test('ends at a rejection', () => {
  expect(formatTimeline(['submitted', 'rejected'])).toBe('submitted rejected');
});

test('continues after a resubmission', () => {
  expect(formatTimeline(['submitted', 'rejected', 'submitted'])).toBe(
    'submitted rejected submitted (accepted) (approved) (refund_sent)',
  );
});

test('ends at accepted for a return without a refund', () => {
  expect(formatTimeline(['submitted'], 0)).toBe('submitted (accepted)');
});

test('does not list a skipped step as remaining', () => {
  expect(formatTimeline(['submitted', 'refund_sent'])).toBe('submitted refund_sent');
});
