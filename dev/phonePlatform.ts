import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createDeviceAdapters } from '@/device/adapters';
import { requireSetting } from '@/domain/settings';

import type { DevPlatform } from './devPlatform';

export function createDevPlatform(): DevPlatform {
  const device = createDeviceAdapters();
  // On a phone, localhost is the phone. The emulators run on the computer that serves the bundle.
  const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return {
    device,
    authPersistence: getReactNativePersistence(device.secureStore),
    emulatorHost: requireSetting(
      'EXPO_PUBLIC_EMULATOR_HOST',
      process.env.EXPO_PUBLIC_EMULATOR_HOST || bundleHost,
    ),
  };
}
