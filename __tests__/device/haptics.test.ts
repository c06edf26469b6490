import { notificationAsync } from 'expo-haptics';

import { haptics } from '@/device/haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn().mockRejectedValue(new Error('The device has no vibrator')),
}));

test('requests success feedback and ignores its rejection', async () => {
  await haptics.notifySuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
