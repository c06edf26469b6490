import { createContext, useSyncExternalStore } from 'react';

import type { Session } from '@/services/session/session';
import type { SessionState } from '@/services/session/sessionState';

import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}

export function useIsBiometricEnabled(): boolean {
  const state = useSessionState();
  return state.status !== 'signedOut' && state.isBiometricEnabled;
}
