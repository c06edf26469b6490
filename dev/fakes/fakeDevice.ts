import type { AppStateStatus } from 'react-native';

import type { DeviceAdapters } from '@/device/adapters';
import { createStore } from '@/utils/store';

import { createFakeCaptureAdapters, type FakeCaptureAdapters } from './fakeCaptureAdapters';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLocationAdapters, type FakeLocationAdapters } from './fakeLocationAdapters';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { FakePdfView } from './FakePdfView';
import { createFakeSessionAdapters, type FakeSessionAdapters } from './fakeSessionAdapters';
import { createFakeSharing, type FakeSharing } from './fakeSharing';

/** An in-memory phone, with the controls that tests use. */
export type FakeDevice = DeviceAdapters &
  FakeCaptureAdapters &
  FakeLocationAdapters &
  FakeSessionAdapters & {
    notifications: FakeNotifications;
    sharing: FakeSharing;
    appState: { setStatus(status: AppStateStatus): void };
    network: { setOnline(isOnline: boolean): void };
    linking: { openedUrls: string[] };
    keyValueStore: FakeKeyValueStore;
    secureStore: FakeKeyValueStore;
    cacheFiles: FakeFileStore;
    documentFiles: FakeFileStore;
  };

export function createFakeDevice(generateUuid: () => string): FakeDevice {
  const appStatus = createStore<AppStateStatus>('active');
  const isOnline = createStore(true);
  const openedUrls: string[] = [];
  return {
    ...createFakeCaptureAdapters(),
    ...createFakeLocationAdapters(),
    ...createFakeSessionAdapters(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    PdfView: FakePdfView,
    appState: {
      getStatus: appStatus.getState,
      subscribe: appStatus.subscribe,
      setStatus: appStatus.setState,
    },
    network: {
      isOnline: isOnline.getState,
      subscribe: isOnline.subscribe,
      setOnline: isOnline.setState,
    },
    linking: {
      openedUrls,
      openUrl: async (url) => void openedUrls.push(url),
      openAppSettings: async () => void openedUrls.push('app-settings:'),
    },
    keyValueStore: createFakeKeyValueStore(),
    secureStore: createFakeKeyValueStore(),
    cacheFiles: createFakeFileStore('cache'),
    documentFiles: createFakeFileStore('documents'),
    haptics: { notifySuccess: () => undefined },
    generateUuid,
    getLanguageCode: () => 'en',
  };
}
