import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { CreditPayment } from '@/domain/credit/payment';

export const APPEARANCE_BY_PAYMENT_STATE: Record<
  CreditPayment['state'],
  { icon: IconName; tone: Tone }
> = {
  pending: { icon: 'schedule', tone: 'warning' },
  succeeded: { icon: 'check', tone: 'success' },
  failed: { icon: 'error-outline', tone: 'error' },
};
