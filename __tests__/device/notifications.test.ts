import { createNotifications } from '@/device/notifications';

let mockSystem;

jest.mock('expo-notifications', () => {
  const isAndroid = jest.requireActual('react-native').Platform.OS === 'android';
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: (handler) => (mockSystem.handler = handler),
    async setNotificationChannelAsync(channelId, { name }) {
      if (!isAndroid) throw new Error('Channels exist only on Android');
      mockSystem.channelNames.set(channelId, name);
    },
    getPermissionsAsync: async () => ({ granted: mockSystem.isGranted }),
    async requestPermissionsAsync() {
      mockSystem.isGranted = !isAndroid || mockSystem.channelNames.size > 0;
      return { granted: mockSystem.isGranted };
    },
    async scheduleNotificationAsync(request) {
      const { channelId } = request.trigger;
      if (isAndroid && !mockSystem.channelNames.has(channelId)) {
        throw new Error(`channelId (${channelId}) does not exist`);
      }
      mockSystem.pending.push(request);
    },
    cancelAllScheduledNotificationsAsync: async () => (mockSystem.pending = []),
    dismissAllNotificationsAsync: async () => (mockSystem.delivered = []),
    getLastNotificationResponse: () => mockSystem.lastResponse,
    clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      mockSystem.listener = listener;
      return { remove: () => (mockSystem.listener = null) };
    },
  };
});

const CONTENT = { title: 'Title', body: 'Body', data: { kind: 'payment' } };

let notifications;

beforeEach(() => {
  mockSystem = { channelNames: new Map(), isGranted: false, pending: [], lastResponse: null };
  notifications = createNotifications();
});

function scheduleNotification(timeMs) {
  return notifications.replaceSchedule({
    channelName: 'Reminders',
    notifications: [{ ...CONTENT, timeMs }],
  });
}

function pressNotification() {
  mockSystem.lastResponse = { notification: { request: { content: CONTENT } } };
  mockSystem.listener?.(mockSystem.lastResponse);
}

test('has no permission before a request', async () => {
  expect(await notifications.hasPermission()).toBe(false);
});

test('obtains the permission, which on Android needs a channel', async () => {
  expect(await notifications.requestPermission('Reminders')).toBe(true);
});

test('replaces the pending notifications', async () => {
  await scheduleNotification(1000);

  await scheduleNotification(2000);

  expect(mockSystem.pending).toMatchObject([
    { content: CONTENT, trigger: { type: 'date', date: 2000 } },
  ]);
});

test('removes pending notifications, delivered notifications and the last press', async () => {
  await scheduleNotification(1000);
  mockSystem.delivered = [CONTENT];
  pressNotification();

  await notifications.removeAll();

  expect(mockSystem).toMatchObject({ pending: [], delivered: [], lastResponse: null });
});

test('shows a notification while the app is in the foreground', async () => {
  expect(await mockSystem.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('reports a press to the subscriber', () => {
  const listener = jest.fn();
  notifications.subscribeToPress(listener);

  pressNotification();

  expect(listener.mock.calls).toEqual([[CONTENT.data]]);
});

test('reports an earlier press to the first subscription only', () => {
  const listener = jest.fn();
  pressNotification();

  const unsubscribe = notifications.subscribeToPress(listener);
  unsubscribe();
  notifications.subscribeToPress(listener);

  expect(listener.mock.calls).toEqual([[CONTENT.data]]);
});
