import { createRouteFixture, startRouteApi } from '@/__tests__/support/routeFixture';
import { listRoutes, ROUTES } from '@/__tests__/support/routeTable';
import { expectApiError } from '@/__tests__/support/testApi';
import { BACK_OFFICE_KEY } from '@/dev/emulatorSettings';
import { createBorrower } from '@/dev/seed/creditLines';
import { createTestItemRepository } from '@/dev/seed/items';

// No request in this file may change the fixture, so the tests share one.
let fixture;
let api;

beforeAll(async () => {
  fixture = await createRouteFixture();
});
beforeEach(async () => {
  api = await startRouteApi(fixture);
});
afterEach(() => jest.restoreAllMocks());

const isUserRoute = ({ caller }) => caller === 'user';
const isRead = ({ method, path }) => method === 'GET' || path === '/locations/search';
const isUserRead = (route) => isUserRoute(route) && isRead(route);
const isUserWrite = (route) => isUserRoute(route) && !isRead(route);

/** Sends the owner's request, with the owner's user and customer ids added, as another borrower. */
async function callRouteAsOtherUser(route) {
  const ownerIds = { userId: fixture.user.id, customerId: fixture.user.customerId };
  const response = await api.callRoute(route, {
    token: (await createBorrower()).idToken,
    query: { ...route.query?.(fixture), ...ownerIds },
    json: route.json && { ...route.json(fixture), ...ownerIds },
  });
  expect(response.status).toBe(route.otherUserStatus ?? route.status);
  return response;
}

function readOwnerData() {
  return Promise.all([
    createTestItemRepository(fixture.user).listItems(),
    ...ROUTES.filter(isUserRead).map(async (route) => (await api.callRoute(route)).body),
  ]);
}

test.each(listRoutes(({ caller }) => caller !== 'anonymous'))(
  "%s returns 401 for no token, a malformed token and the other caller's token",
  async (_name, route) => {
    const otherCallerToken = isUserRoute(route) ? BACK_OFFICE_KEY : fixture.user.idToken;

    for (const token of [null, 'malformed', otherCallerToken]) {
      expectApiError(await api.callRoute(route, { token }), 401, 'unauthenticated');
    }
  },
);

test.each(listRoutes((route) => isUserWrite(route) || route.name === 'GET /returns/:returnId/pdf'))(
  '%s returns 401 for a revoked token',
  async (_name, route) => {
    // Against the emulator, firebase-admin checks revocation even without `checkRevoked`.
    jest
      .spyOn(api.dependencies.auth, 'verifyIdToken')
      .mockImplementation(async (_token, checkRevoked) =>
        checkRevoked ? Promise.reject({ code: 'auth/id-token-revoked' }) : { uid: fixture.user.id },
      );

    expectApiError(await api.callRoute(route), 401, 'unauthenticated');
  },
);

test.each(listRoutes(isUserRead))(
  "%s returns none of the owner's data to another user",
  async (_name, route) => {
    const { officeId, ...privateIds } = fixture.ids;

    const { error, ...data } = (await callRouteAsOtherUser(route)).body;

    for (const id of [...Object.values(privateIds), fixture.user.id, fixture.user.cardAccountId]) {
      expect(JSON.stringify(data)).not.toContain(id);
    }
  },
);

test.each(listRoutes(isUserWrite))(
  "%s changes none of the owner's data for another user",
  async (_name, route) => {
    const expectedData = await readOwnerData();

    await callRouteAsOtherUser(route);

    expect(await readOwnerData()).toEqual(expectedData);
  },
);
