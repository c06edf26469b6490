import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  notifySuccess(): void;
}

export const haptics: Haptics = {
  notifySuccess() {
    // A phone without a vibrator rejects, which must not fail the action that succeeded.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  },
};
