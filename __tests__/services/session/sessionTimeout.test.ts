import { createFakeClock } from '@/dev/fakes/fakeClock';
import { MINUTE_MS } from '@/domain/clock';
import { subscribeToSessionTimeout } from '@/services/session/sessionTimeout';

/** Each step is an app status to report, or minutes to add to the clock. */
function simulateSteps(steps) {
  const clock = createFakeClock();
  const subscribe = jest.fn();
  const onTimeout = jest.fn();
  subscribeToSessionTimeout({ subscribe }, clock, onTimeout);
  const [reportStatus] = subscribe.mock.calls[0];
  for (const step of steps) {
    if (typeof step === 'number') clock.advanceTime(step * MINUTE_MS);
    else reportStatus(step);
  }
  return onTimeout;
}

test.each([
  ['exactly 15 minutes', ['background', 15, 'active']],
  ['a clock that was set back', ['background', -1, 'active']],
  ['a repeated background event', ['background', 10, 'background', 10, 'active']],
  ['a return through inactive', ['inactive', 'background', 16, 'inactive', 'active']],
])('times out after %s', (_description, steps) => {
  expect(simulateSteps(steps)).toHaveBeenCalled();
});

test.each([
  ['14.99 minutes', ['background', 14.99, 'active']],
  ['two separate intervals', ['background', 10, 'active', 'background', 10, 'active']],
  ['an hour in the foreground', ['active', 60, 'inactive', 'active']],
])('does not time out after %s', (_description, steps) => {
  expect(simulateSteps(steps)).not.toHaveBeenCalled();
});
