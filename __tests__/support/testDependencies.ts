import { getDevApiUrl } from '@/dev/emulatorSettings';
import { fakeCardTokenizer } from '@/dev/fakeCardTokenizer';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createApiMediaStore } from '@/services/items/mediaStore';

/** Returns the default `AppDependencies` of a test, without the Firebase services. */
export function createTestDependencies(device) {
  return {
    apiUrl: getDevApiUrl(),
    fetch: (url, init) =>
      device.network.isOnline()
        ? fetch(url, init)
        : Promise.reject(new Error('The device is offline')),
    clock: createFakeClock(),
    cardTokenizer: fakeCardTokenizer,
    createMediaStore: createApiMediaStore,
    device,
  };
}
