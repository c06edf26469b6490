import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DeviceAdapters } from '@/device/adapters';

/** Connects React Query to the phone's network and app state. Its defaults are browser events. */
export function useQueryManagers({ network, appState }: DeviceAdapters): void {
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      setOnline(network.isOnline());
      return network.subscribe(setOnline);
    });
    focusManager.setEventListener((setFocused) => {
      setFocused(appState.getStatus() !== 'background');
      return appState.subscribe((status) => setFocused(status !== 'background'));
    });
  }, [network, appState]);
}
