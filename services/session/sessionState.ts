import type { BiometricResult } from '@/device/biometrics';
import { MAX_BIOMETRIC_PROMPT_COUNT } from '@/domain/sessionLock';
import type { UserServices } from '@/services/userServices';

/** Why the previous session ended. Null after an ordinary sign-out. */
export type SignOutCause = 'revoked' | 'accountDeleted' | null;

export interface SignedOutState {
  status: 'signedOut';
  cause: SignOutCause;
}

/** `services` keep running, so queued items upload behind the lock. */
export interface LockedState {
  status: 'locked';
  services: UserServices;
  isBiometricEnabled: boolean;
  /** The biometric prompts started during this lock. */
  promptCount: number;
  isPasswordRequired: boolean;
}

export interface ActiveState {
  status: 'active';
  services: UserServices;
  isBiometricEnabled: boolean;
  isBiometricOfferOpen: boolean;
}

export type SessionState = SignedOutState | LockedState | ActiveState;

export type SessionEvent =
  | { type: 'signedIn'; services: UserServices }
  | { type: 'restored'; services: UserServices; isBiometricEnabled: boolean }
  | { type: 'promptStarted' }
  | { type: 'promptEnded'; result: BiometricResult }
  | { type: 'passwordAccepted' }
  | { type: 'timedOut' }
  | { type: 'biometricFlagChanged'; isBiometricEnabled: boolean }
  | { type: 'biometricOfferClosed' }
  | { type: 'signedOut'; cause: SignOutCause };

export const INITIAL_SESSION_STATE: SessionState = { status: 'signedOut', cause: null };

function createLockedState(services: UserServices, isBiometricEnabled: boolean): LockedState {
  const isPasswordRequired = !isBiometricEnabled;
  return { status: 'locked', services, isBiometricEnabled, promptCount: 0, isPasswordRequired };
}

function createActiveState(services: UserServices, isBiometricEnabled: boolean): ActiveState {
  return { status: 'active', services, isBiometricEnabled, isBiometricOfferOpen: false };
}

function reduceSignedOutState(state: SignedOutState, event: SessionEvent): SessionState {
  switch (event.type) {
    case 'signedIn':
      return { ...createActiveState(event.services, false), isBiometricOfferOpen: true };
    case 'restored':
      return createLockedState(event.services, event.isBiometricEnabled);
    default:
      return state;
  }
}

function reduceLockedState(state: LockedState, event: SessionEvent): SessionState {
  const { services, isBiometricEnabled, promptCount } = state;
  switch (event.type) {
    case 'promptStarted':
      return { ...state, promptCount: promptCount + 1 };
    case 'promptEnded':
      if (event.result === 'success') return createActiveState(services, isBiometricEnabled);
      if (event.result === 'failed' && promptCount < MAX_BIOMETRIC_PROMPT_COUNT) return state;
      return { ...state, isPasswordRequired: true };
    case 'passwordAccepted':
      return createActiveState(services, isBiometricEnabled);
    default:
      return state;
  }
}

function reduceActiveState(state: ActiveState, event: SessionEvent): SessionState {
  switch (event.type) {
    case 'timedOut':
      return createLockedState(state.services, state.isBiometricEnabled);
    case 'biometricFlagChanged':
      return { ...state, isBiometricEnabled: event.isBiometricEnabled };
    case 'biometricOfferClosed':
      return { ...state, isBiometricOfferOpen: false };
    default:
      return state;
  }
}

/** The session's state machine. An event that does not apply to `state` leaves it unchanged. */
export function reduceSessionState(state: SessionState, event: SessionEvent): SessionState {
  if (event.type === 'signedOut') return { status: 'signedOut', cause: event.cause };
  switch (state.status) {
    case 'signedOut':
      return reduceSignedOutState(state, event);
    case 'locked':
      return reduceLockedState(state, event);
    case 'active':
      return reduceActiveState(state, event);
  }
}
