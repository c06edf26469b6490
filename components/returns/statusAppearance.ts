import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { ReturnStatus } from '@/domain/returns/taxReturn';

export const APPEARANCE_BY_RETURN_STATUS: Record<ReturnStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'edit-note', tone: 'warning' },
  submitted: { icon: 'send', tone: 'primary' },
  accepted: { icon: 'task-alt', tone: 'success' },
  approved: { icon: 'verified', tone: 'success' },
  refund_sent: { icon: 'payments', tone: 'success' },
  rejected: { icon: 'error-outline', tone: 'error' },
};
