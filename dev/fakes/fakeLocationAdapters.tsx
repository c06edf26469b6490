import type { DeviceAdapters } from '@/device/adapters';

export type FakeLocationAdapters = Pick<DeviceAdapters, 'geolocation' | 'calendar' | 'LocationMap'>;

export function createFakeLocationAdapters(): FakeLocationAdapters {
  return {
    geolocation: { getPosition: async () => ({ status: 'denied' }) },
    calendar: { openEventEditor: async () => undefined },
    LocationMap: null,
  };
}
