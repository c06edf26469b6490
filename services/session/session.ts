import { onAuthStateChanged, signOut } from 'firebase/auth';

import type { BiometricLabels } from '@/device/biometrics';
import type { NotificationSchedule } from '@/device/notifications';
import type { Credentials } from '@/domain/credentials';
import { reportError } from '@/services/appError';
import type { AppDependencies } from '@/services/dependencies';
import { discardUnsentData, eraseUserData } from '@/services/storage/userData';
import {
  clearUserCaches,
  type SessionUser,
  startUserServices,
  type UserServices,
} from '@/services/userServices';
import { createStore, type ReadonlyStore } from '@/utils/store';
import { createTaskQueue } from '@/utils/taskQueue';

import { signInWithPassword } from './authService';
import {
  INITIAL_SESSION_STATE,
  reduceSessionState,
  type SessionEvent,
  type SessionState,
  type SignOutCause,
} from './sessionState';
import { createSessionStorage } from './sessionStorage';
import { subscribeToSessionTimeout } from './sessionTimeout';
import { registerUser, type SignUpRequest } from './signUpService';

export interface Session extends ReadonlyStore<SessionState> {
  /** Unlocks a locked session of the same user, and replaces that of another user. */
  signIn(credentials: Credentials): Promise<void>;
  signUp(request: SignUpRequest): Promise<void>;
  /** Shows one prompt, unless the password is required. Needs no network. */
  unlockWithBiometrics(labels: BiometricLabels): Promise<void>;
  setBiometricEnabled(isBiometricEnabled: boolean): Promise<void>;
  closeBiometricOffer(): void;
  /** Does nothing once `userId` has signed out, so no reminder outlives its session. */
  replaceReminders(userId: string, schedule: NotificationSchedule): Promise<void>;
  /** Clears the caches, reminders and biometric flag. Pending uploads stay for the next sign-in. */
  signOut(): Promise<void>;
  signOutAndDiscardUploads(userId: string): Promise<void>;
  /** Leaves nothing of `userId` on the device, even if the session has ended already. */
  signOutAndEraseUser(userId: string): Promise<void>;
  /** Stops background work and keeps the stored session. */
  dispose(): Promise<void>;
}

/** Runs the effects around the state machine. A stored session always starts locked. */
export async function restoreSession(dependencies: AppDependencies): Promise<Session> {
  const { auth, clock, device } = dependencies;
  const storage = createSessionStorage(device);
  const store = createStore(INITIAL_SESSION_STATE);
  // Everything that writes the stored session or the reminders runs in this queue.
  // A lock is synchronous.
  const enqueueTask = createTaskQueue();

  function dispatchEvent(event: SessionEvent): void {
    store.setState(reduceSessionState(store.getState(), event));
  }

  function getServices(): UserServices | null {
    const state = store.getState();
    return state.status === 'signedOut' ? null : state.services;
  }

  function startServices(user: SessionUser): Promise<UserServices> {
    return startUserServices(dependencies, user, () => {
      enqueueTask(async () => {
        if (getServices()?.user === user) await endSession('revoked');
      }).catch(reportError);
    });
  }

  async function releaseCurrentUser(): Promise<void> {
    const services = getServices();
    if (!services) return;
    await storage.removeSession();
    await device.notifications.removeAll().catch(reportError);
    await services.stop();
    await clearUserCaches(device, services.user.id).catch(reportError);
  }

  async function startSession(user: SessionUser): Promise<void> {
    if (getServices()?.user.id === user.id) return dispatchEvent({ type: 'passwordAccepted' });
    await releaseCurrentUser();
    dispatchEvent({ type: 'signedOut', cause: null });
    await storage.writeSession({ user, isBiometricEnabled: false });
    dispatchEvent({ type: 'signedIn', services: await startServices(user) });
  }

  async function endSession(cause: SignOutCause = null): Promise<void> {
    await releaseCurrentUser();
    // Not awaited: on a poor connection it waits up to 60 s for Firebase Auth to start.
    signOut(auth).catch(reportError);
    dispatchEvent({ type: 'signedOut', cause });
  }

  /** Firebase Auth drops a revoked user, and restores one that a previous install left. */
  async function reconcileFirebaseUser(): Promise<void> {
    const userId = getServices()?.user.id;
    if (auth.currentUser?.uid === userId) return;
    await (userId ? endSession('revoked') : signOut(auth));
  }

  const storedSession = await storage.readSession();
  if (storedSession) {
    const { user, isBiometricEnabled } = storedSession;
    dispatchEvent({ type: 'restored', services: await startServices(user), isBiometricEnabled });
  } else {
    // The process can end between the removal of a session and that of its reminders.
    enqueueTask(() => device.notifications.removeAll()).catch(reportError);
  }
  const unsubscribers = [
    subscribeToSessionTimeout(device.appState, clock, () => dispatchEvent({ type: 'timedOut' })),
    onAuthStateChanged(auth, () => void enqueueTask(reconcileFirebaseUser).catch(reportError)),
  ];

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    signIn: (credentials) =>
      enqueueTask(async () => startSession(await signInWithPassword(dependencies, credentials))),

    signUp: (request) =>
      enqueueTask(async () => startSession(await registerUser(dependencies, request))),

    async unlockWithBiometrics(labels) {
      const state = store.getState();
      if (state.status !== 'locked' || state.isPasswordRequired) return;
      dispatchEvent({ type: 'promptStarted' });
      const result = await device.biometrics.authenticate(labels);
      if (getServices() === state.services) dispatchEvent({ type: 'promptEnded', result });
    },

    setBiometricEnabled: (isBiometricEnabled) =>
      enqueueTask(async () => {
        const state = store.getState();
        if (state.status !== 'active') return;
        await storage.writeSession({ user: state.services.user, isBiometricEnabled });
        dispatchEvent({ type: 'biometricFlagChanged', isBiometricEnabled });
      }),

    closeBiometricOffer: () => dispatchEvent({ type: 'biometricOfferClosed' }),

    replaceReminders: (userId, schedule) =>
      enqueueTask(async () => {
        if (getServices()?.user.id === userId) await device.notifications.replaceSchedule(schedule);
      }),

    signOut: () => enqueueTask(() => endSession()),

    signOutAndDiscardUploads: (userId) =>
      enqueueTask(async () => {
        await endSession();
        await discardUnsentData(device, userId);
      }),

    signOutAndEraseUser: (userId) =>
      enqueueTask(async () => {
        await endSession('accountDeleted');
        await eraseUserData(device, userId);
      }),

    async dispose() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      await getServices()?.stop();
    },
  };
}
