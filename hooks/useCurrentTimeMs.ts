import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { SECOND_MS } from '@/domain/clock';

const UPDATE_INTERVAL_MS = 20 * SECOND_MS;

/** Returns the clock's time. It updates at an interval, and when the app state changes. */
export function useCurrentTimeMs(): number {
  const { clock, device } = useDependencies();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const updateTime = (): void => setTimeMs(clock.getTimeMs());
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = device.appState.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, device]);
  return timeMs;
}
