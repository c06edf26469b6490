import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import { createFirebaseServices, type FirebaseServices } from '@/services/firebase';

import { API_KEY, EMULATOR_PORTS, PROJECT_ID } from './emulatorSettings';

export function createEmulatedFirebase(
  host: string,
  persistence: Persistence,
  appName?: string,
): FirebaseServices {
  const app = initializeApp({ apiKey: API_KEY, projectId: PROJECT_ID }, appName);
  const services = createFirebaseServices(app, persistence);
  connectAuthEmulator(services.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(services.firestore, host, EMULATOR_PORTS.firestore);
  return services;
}
