import { useEffect } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { reportError } from '@/services/appError';

/** Protects the window in the app switcher, and applies the chosen appearance to it. */
export function useNativeWindow(): void {
  const { nativeControls, screenPrivacy } = useDependencies().device;
  const { appearance } = usePreferences().preferences;
  useEffect(() => void screenPrivacy.protectAppSwitcher().catch(reportError), [screenPrivacy]);
  useEffect(() => nativeControls.setAppearance(appearance), [nativeControls, appearance]);
}
