import type { DeviceAdapters } from '@/device/adapters';
import type { Clock } from '@/domain/clock';

import type { Fetch } from './apiClient';
import type { CardTokenizer } from './credit/cardTokenizer';
import type { FirebaseServices } from './firebase';
import type { MediaStoreFactory } from './items/mediaStore';

/** Everything that an entry point supplies to `App`. */
export interface AppDependencies extends FirebaseServices {
  apiUrl: string;
  fetch: Fetch;
  clock: Clock;
  device: DeviceAdapters;
  cardTokenizer: CardTokenizer;
  createMediaStore: MediaStoreFactory;
}
