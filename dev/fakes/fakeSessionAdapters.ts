import type { DeviceAdapters } from '@/device/adapters';

export type FakeSessionAdapters = Pick<DeviceAdapters, 'biometrics' | 'screenPrivacy'>;

export function createFakeSessionAdapters(): FakeSessionAdapters {
  return {
    biometrics: { isEnrolled: async () => false, authenticate: async () => 'unavailable' },
    screenPrivacy: { protectAppSwitcher: async () => undefined },
  };
}
