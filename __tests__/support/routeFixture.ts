import { BACK_OFFICE_KEY } from '@/dev/emulatorSettings';
import { buildPaymentRequest, seedStatement } from '@/dev/seed/creditLines';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestEstimate } from '@/dev/seed/estimates';
import { createTestItem } from '@/dev/seed/items';
import { storeTestReturn } from '@/dev/seed/returns';

import { MONDAY_STARTS, startOfficeApi } from './locationApi';
import { createHttpClient, startTestApi } from './testApi';
import { createTestJpeg } from './testJpeg';
import { createTestPdfBytes } from './testPdfBytes';
import { buildReturnDetails } from './testReturns';
import { buildTransaction } from './testTransactions';

/** Creates a user who has one of every resource. `ids` holds them by path parameter name. */
export async function createRouteFixture(statementOverrides = {}) {
  const transactions = [buildTransaction({ pending: true, reference: 'RF1' })];
  const [api, user] = await Promise.all([startOfficeApi(), createLinkedTestUser({ transactions })]);
  const { customerId } = user;
  const client = api.createUserClient(user);
  const [item, estimate, booking, linkCodeResponse] = await Promise.all([
    createTestItem(user, {}, [createTestJpeg()]),
    createTestEstimate(user),
    api.bookSlotAs(client, MONDAY_STARTS[0]),
    api.backOffice.post(`/customers/${customerId}/link-code`),
    storeTestReturn(customerId, buildReturnDetails(), createTestPdfBytes()),
    seedStatement(user, statementOverrides),
  ]);
  const { payment } = (await client.post('/credit/payments', buildPaymentRequest(user))).body;
  const { id, lineId, amountCents, source, last4 } = payment;
  return {
    user,
    clock: api.clock,
    dataDirectory: api.dependencies.dataDirectory,
    linkCode: linkCodeResponse.body.code,
    paymentDetails: { id, lineId, amountCents, source, last4 },
    ids: {
      customerId,
      officeId: api.officeId,
      appointmentId: booking.body.id,
      estimateId: estimate.id,
      itemId: item.id,
      pageId: item.pageIds[0],
      paymentId: payment.id,
      returnId: 'federal-2026',
    },
  };
}

/** An array repeats its parameter. */
function encodeQuery(query = {}) {
  return new URLSearchParams(
    Object.entries(query).flatMap(([name, values]) =>
      [values].flat().map((value) => [name, value]),
    ),
  );
}

/** Hosts the API over `fixture`. `overrides` replace dependencies. */
export async function startRouteApi(fixture, overrides = {}) {
  const { clock, dataDirectory, user } = fixture;
  const api = await startTestApi({ clock, dataDirectory, ...overrides });
  const tokensByCaller = { user: user.idToken, backOffice: BACK_OFFICE_KEY };

  /** Sends the valid request of `route`. Each option replaces that part of it. */
  function callRoute(
    route,
    {
      token = tokensByCaller[route.caller],
      ids = {},
      query = route.query?.(fixture),
      json = route.json?.(fixture),
      file = route.file,
    } = {},
  ) {
    const path = route.path.replace(/:(\w+)/g, (_match, name) => ids[name] ?? fixture.ids[name]);
    const sendRequest = createHttpClient(api.url, token)[route.method.toLowerCase()];
    return sendRequest(`${path}?${encodeQuery(query)}`, file?.bytes ?? json, file?.contentType);
  }

  return { ...api, callRoute };
}
