import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { createUniqueId } from '@/dev/seed/seedClients';

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: createUniqueId('demo-rules'),
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});
afterAll(() => environment.cleanup());

/** Returns a new user id, and Firestore clients for that owner, another user and no user. */
export function createRulesClients() {
  const userId = createUniqueId('user');
  return {
    userId,
    owner: environment.authenticatedContext(userId, { email: 'owner@example.com' }).firestore(),
    otherUser: environment
      .authenticatedContext('other-user', { email: 'owner@example.com' })
      .firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
}

export function writeServerDocument(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(path).set(data),
  );
}

export function expectDenied(operation) {
  return expect(operation).rejects.toMatchObject({ code: 'permission-denied' });
}
