import { useCallback, useSyncExternalStore } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { SECOND_MS } from '@/domain/clock';

/** Returns the whole seconds until `deadlineMs`, or 0 if it is null or has passed. */
export function useCountdown(deadlineMs: number | null): number {
  const { clock } = useDependencies();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const interval = deadlineMs === null ? undefined : setInterval(onTick, SECOND_MS);
      return () => clearInterval(interval);
    },
    [deadlineMs],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil(((deadlineMs ?? 0) - clock.getTimeMs()) / SECOND_MS)),
  );
}
