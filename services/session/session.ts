import { signOut } from 'firebase/auth';

import type { Credentials } from '@/domain/credentials';
import type { AppDependencies } from '@/services/dependencies';
import {
  clearUserCaches,
  type SessionUser,
  startUserServices,
  type UserServices,
} from '@/services/userServices';
import { createStore, type ReadonlyStore } from '@/utils/store';

import { signInWithPassword } from './authService';

const SESSION_USER_KEY = 'sessionUser';

export type SessionState = { status: 'signedOut' } | { status: 'active'; services: UserServices };

export interface Session extends ReadonlyStore<SessionState> {
  signIn(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  /** Stops background work and keeps the stored session. */
  dispose(): Promise<void>;
}

/** Restores the user from the app's own record: offline, Firebase Auth takes up to 60 s to start. */
export async function restoreSession(dependencies: AppDependencies): Promise<Session> {
  const { auth, device } = dependencies;
  const store = createStore<SessionState>({ status: 'signedOut' });

  async function activateSession(user: SessionUser): Promise<void> {
    store.setState({ status: 'active', services: await startUserServices(dependencies, user) });
  }

  const storedUser = await device.secureStore.getItem(SESSION_USER_KEY);
  if (storedUser) await activateSession(JSON.parse(storedUser) as SessionUser);

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async signIn(credentials) {
      const { uid, email } = await signInWithPassword(dependencies, credentials);
      const user = { id: uid, email: email ?? credentials.email };
      await device.secureStore.setItem(SESSION_USER_KEY, JSON.stringify(user));
      await activateSession(user);
    },

    async signOut() {
      const state = store.getState();
      if (state.status !== 'active') return;
      await state.services.stop();
      await device.secureStore.removeItem(SESSION_USER_KEY);
      await Promise.all([signOut(auth), clearUserCaches(device, state.services.user.id)]);
      store.setState({ status: 'signedOut' });
    },

    async dispose() {
      const state = store.getState();
      if (state.status === 'active') await state.services.stop();
    },
  };
}
