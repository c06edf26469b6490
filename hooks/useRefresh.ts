import { useAction } from './useAction';
import { useIsOnline } from './useIsOnline';

/** The pull-to-refresh props of `RefreshControl` and `FlashList`. */
export interface RefreshProps {
  refreshing: boolean;
  onRefresh(): void;
}

/** Shows the spinner only for a refetch that the user started. */
export function useRefresh(refetch: () => Promise<unknown>): RefreshProps {
  const { run, isRunning } = useAction(refetch);
  // An offline refetch stays paused until the connection returns.
  return { refreshing: useIsOnline() && isRunning, onRefresh: () => run() };
}
