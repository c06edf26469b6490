import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';

import { createEmulatedFirebase } from '@/dev/emulatedFirebase';
import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { createFakeDevice } from '@/dev/fakes/fakeDevice';
import { restoreSession } from '@/services/session/session';

import { createTestDependencies } from './testDependencies';

/** Starts the session service on `device`, without any screen. */
export async function restoreTestSession(device = createFakeDevice(randomUUID)) {
  const dependencies = {
    ...createTestDependencies(device),
    ...createEmulatedFirebase(LOOPBACK_HOST, inMemoryPersistence, randomUUID()),
  };
  return { ...dependencies, session: await restoreSession(dependencies) };
}
