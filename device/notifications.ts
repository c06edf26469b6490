import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

export interface LocalNotification {
  timeMs: number;
  title: string;
  body: string;
  /** Passed to the listener of `subscribeToPress`. */
  data: Record<string, string>;
}

export interface NotificationSchedule {
  /** The name of the channel in Android's settings. */
  channelName: string;
  notifications: LocalNotification[];
}

/** Notifications that the device schedules and delivers by itself. No push token is requested. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces every pending notification. Calls must not overlap. */
  replaceSchedule(schedule: NotificationSchedule): Promise<void>;
  /** Removes the pending and the delivered notifications, and a press that is not handled yet. */
  removeAll(): Promise<void>;
  /** Reports each press once, including the last one before the subscription. */
  subscribeToPress(listener: (data: unknown) => void): () => void;
}

async function setChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is in the foreground is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await getPermissionsAsync()).granted,

    async requestPermission(channelName) {
      // Android 13 shows the prompt only after a channel exists.
      await setChannel(channelName);
      const ios = { allowAlert: true, allowSound: true };
      return (await requestPermissionsAsync({ ios })).granted;
    },

    async replaceSchedule({ channelName, notifications }) {
      await cancelAllScheduledNotificationsAsync();
      if (notifications.length > 0) await setChannel(channelName);
      for (const { timeMs, ...content } of notifications) {
        await scheduleNotificationAsync({
          content: { ...content, sound: true },
          trigger: { type: SchedulableTriggerInputTypes.DATE, date: timeMs, channelId: CHANNEL_ID },
        });
      }
    },

    async removeAll() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
      clearLastNotificationResponse();
    },

    subscribeToPress(listener) {
      function handleResponse(response: NotificationResponse | null): void {
        if (!response) return;
        clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }

      handleResponse(getLastNotificationResponse());
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
