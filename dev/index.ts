import { Platform } from 'react-native';

import { registerApp } from '@/app/registerApp';
import { systemClock } from '@/domain/clock';
import { createApiMediaStore } from '@/services/items/mediaStore';

import type { DevPlatform } from './devPlatform';
import { createEmulatedFirebase } from './emulatedFirebase';
import { getDevApiUrl } from './emulatorSettings';
import { fakeCardTokenizer } from './fakeCardTokenizer';
import { createFakeMediaStore } from './fakeMediaStore';

// Some native modules throw when a browser imports them, so only one platform module is loaded.
const { createDevPlatform }: { createDevPlatform(): DevPlatform } =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === 'web' ? require('./preview/previewPlatform') : require('./phonePlatform');

const { device, authPersistence, emulatorHost } = createDevPlatform();

registerApp({
  ...createEmulatedFirebase(emulatorHost, authPersistence),
  apiUrl: getDevApiUrl(emulatorHost),
  fetch,
  clock: systemClock,
  device,
  cardTokenizer: fakeCardTokenizer,
  createMediaStore:
    process.env.EXPO_PUBLIC_MEDIA_STORE === 'fake' ? createFakeMediaStore : createApiMediaStore,
});
