import fc from 'fast-check';

import { INITIAL_SESSION_STATE, reduceSessionState } from '@/services/session/sessionState';

const services = {};
const RESTORED = { type: 'restored', services, isBiometricEnabled: true };

function createPromptEvents(...results) {
  return results.flatMap((result) => [{ type: 'promptStarted' }, { type: 'promptEnded', result }]);
}

function reduceEvents(...events) {
  return events.reduce(reduceSessionState, INITIAL_SESSION_STATE);
}

test.each([
  [['failed', 'failed'], false],
  [['failed', 'failed', 'failed'], true],
  [['unavailable'], true],
])('after the prompt results %j, isPasswordRequired is %s', (results, isPasswordRequired) => {
  expect(reduceEvents(RESTORED, ...createPromptEvents(...results))).toMatchObject({
    status: 'locked',
    isPasswordRequired,
  });
});

test('a success at the third prompt unlocks', () => {
  const events = createPromptEvents('failed', 'failed', 'success');

  expect(reduceEvents(RESTORED, ...events).status).toBe('active');
});

test('a prompt that succeeds after a revocation does not sign in', () => {
  const revocation = { type: 'signedOut', cause: 'revoked' };

  expect(reduceEvents(RESTORED, revocation, ...createPromptEvents('success'))).toEqual({
    status: 'signedOut',
    cause: 'revoked',
  });
});

test('no event sequence unlocks without a successful prompt or password', () => {
  const event = fc.constantFrom(
    RESTORED,
    { type: 'signedIn', services },
    { type: 'timedOut' },
    { type: 'biometricOfferClosed' },
    { type: 'biometricFlagChanged', isBiometricEnabled: true },
    ...createPromptEvents('failed', 'unavailable'),
  );

  fc.assert(
    fc.property(fc.array(event), (events) => {
      expect(reduceEvents(RESTORED, ...events).status).toBe('locked');
    }),
    { seed: 1 },
  );
});
