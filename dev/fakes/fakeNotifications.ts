import type { LocalNotification, Notifications } from '@/device/notifications';
import { createStore } from '@/utils/store';

export interface FakeNotifications extends Notifications {
  /** A request changes `undetermined` to `granted`. */
  permission: 'undetermined' | 'granted' | 'denied';
  scheduled: LocalNotification[];
  pressNotification(notification: LocalNotification): void;
}

export function createFakeNotifications(): FakeNotifications {
  const unhandledPress = createStore<LocalNotification | null>(null);
  const fake: FakeNotifications = {
    permission: 'undetermined',
    scheduled: [],
    pressNotification: unhandledPress.setState,
    hasPermission: async () => fake.permission === 'granted',
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = 'granted';
      return fake.hasPermission();
    },
    async replaceSchedule({ notifications }) {
      fake.scheduled = notifications;
    },
    async removeAll() {
      fake.scheduled = [];
      unhandledPress.setState(null);
    },
    subscribeToPress(listener) {
      function handlePress(notification: LocalNotification | null): void {
        if (!notification) return;
        unhandledPress.setState(null);
        listener(notification.data);
      }

      handlePress(unhandledPress.getState());
      return unhandledPress.subscribe(handlePress);
    },
  };
  return fake;
}
