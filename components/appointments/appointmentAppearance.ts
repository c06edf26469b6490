import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { Appointment } from '@/domain/appointments/appointment';

export const APPEARANCE_BY_APPOINTMENT_STATE: Record<
  Appointment['state'],
  { icon: IconName; tone: Tone }
> = {
  booked: { icon: 'event', tone: 'primary' },
  completed: { icon: 'event-available', tone: 'success' },
  cancelled: { icon: 'event-busy', tone: 'error' },
};
