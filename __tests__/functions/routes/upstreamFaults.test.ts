import { createRouteFixture, startRouteApi } from '@/__tests__/support/routeFixture';
import { listRoutes } from '@/__tests__/support/routeTable';
import { expectApiError, startTestServer } from '@/__tests__/support/testApi';
import { buildPaymentRequest } from '@/dev/seed/creditLines';
import { TEST_NONCES } from '@/dev/testNonces';
import { createHttpCardProcessor } from '@/functions/src/card/cardProcessor';
import { createHttpPaymentProcessor } from '@/functions/src/credit/paymentProcessor';
import { UNKNOWN_KEY_DEADLINE_MS } from '@/functions/src/credit/paymentResolution';
import { createPasswordVerifier } from '@/functions/src/signIn/passwordVerifier';

const CARD_NUMBER = '4111111111111111';
const SETTINGS = { secret: 'upstream-secret', timeoutMs: 300 };

const closeConnection = (request) => request.socket.destroy();
const createResponder = (status, body) => (_request, response) =>
  response.writeHead(status).end(body);

const FAULTS = [
  ['closes the connection', closeConnection],
  ['never responds', () => undefined],
  ['stalls in the body', (_request, response) => response.write('{')],
  ['returns 404', createResponder(404, '{"payment":null}')],
  ['returns 500', createResponder(500, CARD_NUMBER)],
  ['returns HTML', createResponder(200, `<p>${CARD_NUMBER}`)],
  ['returns null', createResponder(200, 'null')],
  ['returns other JSON', createResponder(200, `{"last4":"${CARD_NUMBER}"}`)],
];

const DEPENDENCY_FACTORIES = {
  cardProcessor: (baseUrl) => ({
    cardProcessor: createHttpCardProcessor({ ...SETTINGS, baseUrl }),
  }),
  paymentProcessor: (baseUrl) => ({
    paymentProcessor: createHttpPaymentProcessor({ ...SETTINGS, baseUrl }),
  }),
  identityToolkit: (baseUrl) => ({
    verifyPassword: createPasswordVerifier(baseUrl, SETTINGS.secret, SETTINGS.timeoutMs),
  }),
};

const listDependentRoutes = (upstream) =>
  listRoutes(({ upstreams }) => upstreams.includes(upstream));

/** Has a pending payment that is old enough to fail if a fault were read as an unknown key. */
let fixture;

beforeAll(async () => {
  fixture = await createRouteFixture({ balanceCents: 10_000_00 });
  const client = (await startRouteApi(fixture)).createUserClient(fixture.user);
  await client.post(
    '/credit/payments',
    buildPaymentRequest(fixture.user, { nonce: TEST_NONCES.delayed }),
  );
  fixture.clock.advanceTime(UNKNOWN_KEY_DEADLINE_MS);
});

describe.each(FAULTS)('when the upstream %s', (_description, requestListener) => {
  async function startFaultyApi(upstream) {
    return startRouteApi(
      fixture,
      DEPENDENCY_FACTORIES[upstream](await startTestServer(requestListener)),
    );
  }

  describe.each([
    ['cardProcessor', 502, 'processor_unavailable'],
    ['identityToolkit', 503, 'auth_unavailable'],
  ])('%s', (upstream, expectedStatus, expectedCode) => {
    test.each(listDependentRoutes(upstream))(
      `%s returns ${expectedStatus}, and logs it without a secret`,
      async (_name, route) => {
        const { callRoute, dependencies } = await startFaultyApi(upstream);

        const response = await callRoute(route);

        expectApiError(response, expectedStatus, expectedCode);
        const { message } = response.body.error;
        expect(dependencies.logger.warn.mock.calls).toEqual([[`${expectedCode}: ${message}`]]);
        for (const secret of [CARD_NUMBER, SETTINGS.secret, fixture.user.password]) {
          expect(message).not.toContain(secret);
        }
      },
    );
  });

  test.each(listDependentRoutes('paymentProcessor'))(
    'paymentProcessor: %s leaves the payment pending',
    async (_name, route) => {
      const { callRoute, dependencies } = await startFaultyApi('paymentProcessor');

      const { status } = await callRoute(route);

      const ledger = await dependencies.firestore
        .doc(`creditLedgers/${fixture.ids.customerId}`)
        .get();
      const newPayments = ledger.get('payments').filter(({ id }) => id !== fixture.ids.paymentId);
      expect(status).toBe(route.path.startsWith('/account/') ? 409 : route.status);
      expect(new Set(newPayments.map(({ state }) => state))).toEqual(new Set(['pending']));
      expect(dependencies.logger.warn).toHaveBeenCalledWith(
        expect.stringContaining('stays pending'),
      );
    },
  );
});

test.each(listRoutes(({ method, upstreams }) => method === 'GET' && upstreams.length === 0))(
  '%s works while every upstream is down',
  async (_name, route) => {
    const baseUrl = await startTestServer(closeConnection);
    const overrides = Object.values(DEPENDENCY_FACTORIES).map((createDependency) =>
      createDependency(baseUrl),
    );
    const { callRoute } = await startRouteApi(fixture, Object.assign({}, ...overrides));

    expect((await callRoute(route)).status).toBe(route.status);
  },
);
