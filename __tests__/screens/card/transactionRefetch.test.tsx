import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton } from '@/__tests__/support/interactions';
import { waitForHome } from '@/__tests__/support/renderApp';
import { renderAppWithBiometrics, suspendApp } from '@/__tests__/support/sessionInteractions';
import { buildTransactions } from '@/__tests__/support/testTransactions';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { MINUTE_MS } from '@/domain/clock';

const LOAD_MORE_LABEL = 'Show older transactions';

afterEach(() => jest.restoreAllMocks());

/** React Query takes the age of its data from `Date.now`, not from the app's clock. */
function advanceSystemTime(durationMs) {
  const getSystemTimeMs = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getSystemTimeMs() + durationMs);
}

test('after a lock, Card does not request the later pages again', async () => {
  const fetchSpy = jest.fn(fetch);
  const countRequests = (pattern) =>
    fetchSpy.mock.calls.filter(([url]) => pattern.test(url)).length;
  const user = await createLinkedTestUser({ transactions: buildTransactions(31) });
  const app = await renderAppWithBiometrics(user, { fetch: fetchSpy });
  await openTab('Card');
  await pressButton(LOAD_MORE_LABEL);
  await waitFor(() => expect(screen.queryAllByLabelText(LOAD_MORE_LABEL).length).toBe(0));
  fetchSpy.mockClear();
  advanceSystemTime(20 * MINUTE_MS);

  await suspendApp(app, 20);
  await waitForHome();
  await openTab('Card');

  await waitFor(() => expect(countRequests(/\/card\/transactions/)).toBeGreaterThan(0));
  await Promise.allSettled(fetchSpy.mock.results.map(({ value }) => value));
  expect(await screen.findByRole('button', { name: LOAD_MORE_LABEL })).toBeOnTheScreen();
  expect(countRequests(/cursor=/)).toBe(0);
});
