import type { Persistence } from 'firebase/auth';

import type { DeviceAdapters } from '@/device/adapters';

/** What differs between development on a phone and in the browser preview. */
export interface DevPlatform {
  device: DeviceAdapters;
  authPersistence: Persistence;
  emulatorHost: string;
}
