import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { type ReminderTarget, reminderTargetSchema } from '@/domain/reminders';

/** Opens the screen of a pressed reminder. A press while the app is locked waits for the unlock. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { notifications } = useDependencies().device;
  // The state defers the navigation by one render. A navigator that is mounting would discard it.
  const [target, setTarget] = useState<ReminderTarget>();

  useEffect(
    () =>
      notifications.subscribeToPress((data) =>
        setTarget(reminderTargetSchema.safeParse(data).data),
      ),
    [notifications],
  );

  useEffect(() => {
    if (!target) return;
    if (target.kind === 'appointment') {
      navigation.navigate('AppointmentDetail', { appointmentId: target.appointmentId });
    } else {
      const screen = target.kind === 'payment' ? 'Credit' : 'Taxes';
      navigation.navigate('Tabs', { screen }, { pop: true });
    }
  }, [navigation, target]);
}
