import { AppState, type AppStateStatus } from 'react-native';

export interface AppStateMonitor {
  getStatus(): AppStateStatus;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (status: AppStateStatus) => void): () => void;
}

export const appState: AppStateMonitor = {
  getStatus: () => AppState.currentState,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
