import NetInfo from '@react-native-community/netinfo';

import { createStore } from '@/utils/store';

export interface Network {
  isOnline(): boolean;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetwork(): Network {
  // The reachability check polls a Google host on iOS, which costs the user mobile data.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const store = createStore(true);
  // A null isConnected means unknown, so requests are attempted.
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected ?? true));
  return { isOnline: store.getState, subscribe: store.subscribe };
}
