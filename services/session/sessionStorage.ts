import type { DeviceAdapters } from '@/device/adapters';
import { reportError } from '@/services/appError';
import type { SessionUser } from '@/services/userServices';

const SESSION_KEY = 'session';
const INSTALL_MARKER_KEY = 'installMarker';

/** The biometric flag is part of the session, so it cannot outlive it or apply to another user. */
export interface StoredSession {
  user: SessionUser;
  isBiometricEnabled: boolean;
}

/** The app's own record of the user. Offline, Firebase Auth takes up to 60 s to provide its own. */
export interface SessionStorage {
  readSession(): Promise<StoredSession | null>;
  writeSession(session: StoredSession): Promise<void>;
  removeSession(): Promise<void>;
}

export function createSessionStorage({
  secureStore,
  keyValueStore,
}: Pick<DeviceAdapters, 'secureStore' | 'keyValueStore'>): SessionStorage {
  return {
    async readSession() {
      // The iOS keychain survives a reinstall, and keyValueStore does not.
      if ((await keyValueStore.getItem(INSTALL_MARKER_KEY)) === null) {
        await secureStore.removeItem(SESSION_KEY);
        await keyValueStore.setItem(INSTALL_MARKER_KEY, 'true');
      }
      // An entry that the keystore cannot decrypt must lead to Sign in, not to an error screen.
      const json = await secureStore.getItem(SESSION_KEY).catch(reportError);
      return json ? (JSON.parse(json) as StoredSession) : null;
    },
    writeSession: (session) => secureStore.setItem(SESSION_KEY, JSON.stringify(session)),
    removeSession: () => secureStore.removeItem(SESSION_KEY),
  };
}
