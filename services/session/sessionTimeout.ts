import type { AppStateMonitor } from '@/device/appState';
import type { Clock } from '@/domain/clock';
import { hasSessionTimedOut } from '@/domain/sessionLock';

/**
 * Calls `onTimeout` when the app returns from too long in the background. It compares timestamps,
 * because timers stop in the background. Returns a function that unsubscribes.
 */
export function subscribeToSessionTimeout(
  appState: AppStateMonitor,
  clock: Clock,
  onTimeout: () => void,
): () => void {
  let backgroundedAtMs: number | null = null;
  return appState.subscribe((status) => {
    const nowMs = clock.getTimeMs();
    if (backgroundedAtMs !== null && hasSessionTimedOut(backgroundedAtMs, nowMs)) onTimeout();
    // Only `active` ends the interval, so `inactive` or a repeated `background` cannot restart it.
    backgroundedAtMs = status === 'active' ? null : (backgroundedAtMs ?? nowMs);
  });
}
