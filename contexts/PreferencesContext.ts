import { createContext, useSyncExternalStore } from 'react';

import type { Preferences } from '@/services/preferences';
import type { Store } from '@/utils/store';

import { useRequiredContext } from './useRequiredContext';

export const PreferencesContext = createContext<Store<Preferences> | null>(null);

export function usePreferences(): {
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): void;
} {
  const store = useRequiredContext(PreferencesContext, 'PreferencesContext');
  return {
    preferences: useSyncExternalStore(store.subscribe, store.getState),
    updatePreferences: (changes) => store.setState({ ...store.getState(), ...changes }),
  };
}
