import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import {
  renderSignedInApp,
  restartSignedInApp,
  setNetworkState,
} from '@/__tests__/support/renderApp';
import { buildReturnDetails, createPdfBytes } from '@/__tests__/support/testReturns';
import { getDevApiUrl } from '@/dev/emulatorSettings';
import { createBorrower } from '@/dev/seed/creditLines';
import { storeTestReturn } from '@/dev/seed/returns';
import { createQueryStorage } from '@/services/storage/queryPersistence';

const CACHE_TIME_MS = Date.parse('2026-03-02T09:30');

afterEach(() => jest.restoreAllMocks());

function findFigures() {
  return waitFor(() => [
    screen.getByText('$843.10'),
    screen.getByRole('button', { name: '2026 tax return, Accepted' }),
    screen.getByRole('button', { name: /^Credit line, .*\$25\.00$/ }),
    screen.getByRole('button', { name: /^Captured items, 0 items/ }),
  ]);
}

async function createCustomer() {
  const user = await createBorrower({ availableCents: 843_10 });
  await storeTestReturn(user.customerId, buildReturnDetails(), createPdfBytes());
  return user;
}

/** Signs in, then dates the stored queries whose key includes `keyPart` at `CACHE_TIME_MS`. */
async function createStaleCache(keyPart) {
  const user = await createCustomer();
  const app = await renderSignedInApp(user);
  await findFigures();
  const storage = createQueryStorage(app.device, user.id).records;
  for (const query of await storage.readAllRecords()) {
    if (!query.queryKey.includes(keyPart)) continue;
    await storage.writeRecord(JSON.stringify(query.queryKey), {
      ...query,
      updatedAtMs: CACHE_TIME_MS,
    });
  }
  return app;
}

/** Records each request whose URL matches `urlPattern`, and delays it until `releaseRequests`. */
function suspendRequests(urlPattern) {
  const sendRequest = globalThis.fetch;
  const urls = [];
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    if (urlPattern.test(url)) {
      urls.push(url);
      await release;
    }
    return sendRequest(url, init);
  });
  return { urls, releaseRequests: () => act(async () => releaseRequests()) };
}

test('shows the cached figures after unlock while every request hangs', async () => {
  const app = await createStaleCache('persisted');
  const { releaseRequests } = suspendRequests(/./);

  await restartSignedInApp(app);

  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  expect(await findFigures()).toHaveLength(4);
  await releaseRequests();
});

test('issues every request before the first response when nothing is cached', async () => {
  const user = await createCustomer();
  const { urls, releaseRequests } = suspendRequests(/^(?!.*(identitytoolkit|sign-in-attempts))/);
  const expectedUrls = [
    ...['/appointments', '/card', '/credit', '/estimates', '/returns'].map(
      (path) => getDevApiUrl() + path,
    ),
    expect.stringContaining(':batchGet'),
    expect.stringContaining(':runQuery'),
  ];

  await renderSignedInApp(user);
  await waitFor(() => expect(urls).toEqual(expect.arrayContaining(expectedUrls)));
  await releaseRequests();
  await findFigures();

  expect(urls).toHaveLength(expectedUrls.length);
});

test.each(['account', 'returns', 'credit', 'items'])(
  'gives the time of the %s query when it is the oldest',
  async (keyPart) => {
    const app = await createStaleCache(keyPart);
    await setNetworkState(app, false);

    await restartSignedInApp(app);

    expect(await screen.findByText(/Shown as of Mar 2, 2026/)).toBeOnTheScreen();
  },
);

test('reports a failed refresh of a tile other than the card', async () => {
  let isCreditAvailable = true;
  await renderSignedInApp(await createCustomer(), {
    fetch: (url, init) =>
      url.endsWith('/credit') && !isCreditAvailable
        ? Promise.reject(new Error('ECONNRESET'))
        : fetch(url, init),
  });
  await findFigures();
  isCreditAvailable = false;

  await pressButton('Refresh');

  expect(await screen.findByText(/^We couldn't refresh/)).toBeOnTheScreen();
});
