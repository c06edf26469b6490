import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { registerApp } from '@/app/registerApp';
import { createDeviceAdapters } from '@/device/adapters';
import { systemClock } from '@/domain/clock';
import { requireSetting } from '@/domain/settings';
import { createHttpCardTokenizer } from '@/services/credit/cardTokenizer';
import { createFirebaseServices } from '@/services/firebase';
import { createApiMediaStore } from '@/services/items/mediaStore';

const device = createDeviceAdapters();

// Expo inlines a setting only where `process.env.<name>` is written in full.
const firebaseApp = initializeApp({
  apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
  projectId: requireSetting(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  ),
});

registerApp({
  ...createFirebaseServices(firebaseApp, getReactNativePersistence(device.secureStore)),
  apiUrl: requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
  fetch,
  clock: systemClock,
  device,
  cardTokenizer: createHttpCardTokenizer({
    baseUrl: requireSetting('EXPO_PUBLIC_TOKENIZER_URL', process.env.EXPO_PUBLIC_TOKENIZER_URL),
    publishableKey: requireSetting(
      'EXPO_PUBLIC_TOKENIZER_KEY',
      process.env.EXPO_PUBLIC_TOKENIZER_KEY,
    ),
    fetch,
  }),
  createMediaStore: createApiMediaStore,
});
