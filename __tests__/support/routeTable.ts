import { buildPaymentRequest, buildStatement } from '@/dev/seed/creditLines';
import { buildEstimateInput } from '@/dev/seed/estimates';

import { MONDAY_STARTS } from './locationApi';
import { createTestJpeg } from './testJpeg';
import { createTestPdfBytes } from './testPdfBytes';
import { buildReturnDetails } from './testReturns';

const [FIRST_START, SECOND_START] = MONDAY_STARTS;
const CUSTOMER_PATH = '/back-office/customers/:customerId';

const buildPasswordBody = ({ user }) => ({ password: user.password });

/**
 * A valid request to every route. `createRouteFixture` supplies the path parameters.
 *
 * - `query`, `json`: functions of the fixture. `file`: a binary body.
 * - `status`: the status for the fixture's user or the back office. The default is 200.
 * - `otherUserStatus`: the status for another user who sends the same request, if it differs.
 * - `upstreams`: the external services that the route calls.
 */
const ROUTE_TABLE = {
  'POST /sign-in-attempts': {
    caller: 'anonymous',
    json: ({ user }) => ({ email: user.email, password: user.password }),
    status: 204,
    upstreams: ['identityToolkit'],
  },
  'POST /account/deletion-check': {
    json: buildPasswordBody,
    status: 204,
    upstreams: ['identityToolkit', 'paymentProcessor'],
  },
  'POST /account/deletion': {
    json: buildPasswordBody,
    status: 204,
    upstreams: ['identityToolkit', 'paymentProcessor'],
  },

  'GET /link': {},
  'POST /link': { json: ({ linkCode }) => ({ code: linkCode }), status: 204, otherUserStatus: 409 },
  'DELETE /link/card': {},

  'GET /card': { upstreams: ['cardProcessor'] },
  'GET /card/transactions': {
    query: () => ({ cursor: 'TX0', type: 'purchase', status: 'pending', reference: 'RF1' }),
    otherUserStatus: 502,
    upstreams: ['cardProcessor'],
  },
  'GET /card/fees': { query: () => ({ since: FIRST_START }), upstreams: ['cardProcessor'] },
  'PUT /card/lock': { json: () => ({ isLocked: true }), upstreams: ['cardProcessor'] },

  'GET /credit': { upstreams: ['paymentProcessor'] },
  'POST /credit/payments': {
    json: ({ user }) => buildPaymentRequest(user, { source: { type: 'card' } }),
    otherUserStatus: 404,
    upstreams: ['cardProcessor', 'paymentProcessor'],
  },
  'POST /credit/recoveries': {
    json: ({ paymentDetails }) => paymentDetails,
    otherUserStatus: 404,
    upstreams: ['paymentProcessor'],
  },
  'GET /credit/payments/:paymentId': { otherUserStatus: 404, upstreams: ['paymentProcessor'] },

  'POST /pages': {
    query: ({ ids }) => ({ itemId: ids.itemId }),
    file: { bytes: createTestJpeg('second page'), contentType: 'image/jpeg' },
    status: 201,
  },
  'GET /pages': { query: ({ ids }) => ({ itemId: ids.itemId }) },
  'GET /pages/:pageId': { otherUserStatus: 404 },
  'DELETE /pages/:pageId': { status: 204 },
  'GET /items/:itemId/status': {},
  'DELETE /items/:itemId': { status: 204 },
  'DELETE /captured-data': {},

  'GET /tax-parameters': {},
  'GET /estimates': {},
  'POST /estimates': { json: () => buildEstimateInput(), status: 201 },
  'DELETE /estimates/:estimateId': { status: 204 },

  'GET /returns': {},
  'GET /returns/:returnId': { otherUserStatus: 404 },
  'GET /returns/:returnId/pdf': { otherUserStatus: 404 },

  'POST /locations/search': {
    json: () => ({ origin: { zipCode: '10001' }, kinds: ['office'], radiusMiles: 5 }),
  },
  'GET /offices/:officeId/slots': {},
  'GET /appointments': {},
  'POST /appointments': {
    json: ({ ids }) => ({
      officeId: ids.officeId,
      service: 'prep',
      start: FIRST_START,
      note: 'W-2',
    }),
    otherUserStatus: 409,
  },
  'PUT /appointments/:appointmentId': {
    json: () => ({ service: 'prep', start: SECOND_START, note: 'W-2' }),
    otherUserStatus: 404,
  },
  'POST /appointments/:appointmentId/cancel': { otherUserStatus: 404 },

  [`PUT ${CUSTOMER_PATH}`]: { json: () => ({ name: 'Ana', cardAccountId: 'a1' }), status: 204 },
  [`POST ${CUSTOMER_PATH}/link-code`]: { status: 201 },
  [`DELETE ${CUSTOMER_PATH}/link`]: { status: 204 },
  [`PUT ${CUSTOMER_PATH}/credit-statement`]: {
    json: ({ user }) => buildStatement(user),
    status: 204,
  },
  [`GET ${CUSTOMER_PATH}/payments`]: { upstreams: ['paymentProcessor'] },
  [`PUT ${CUSTOMER_PATH}/returns/:returnId`]: {
    json: () => buildReturnDetails({ rejectReason: 'Wrong AGI', officePhone: '212-555-0142' }),
    status: 204,
  },
  [`PUT ${CUSTOMER_PATH}/returns/:returnId/pdf`]: {
    file: { bytes: createTestPdfBytes(), contentType: 'application/pdf' },
    status: 204,
  },
  [`DELETE ${CUSTOMER_PATH}/returns/:returnId`]: { status: 204 },
  'GET /back-office/offices/:officeId/appointments': {
    query: () => ({ from: FIRST_START, to: SECOND_START }),
  },
  // The fixture's appointment has not started.
  'POST /back-office/offices/:officeId/appointments/:appointmentId/complete': { status: 409 },
};

export const ROUTES = Object.entries(ROUTE_TABLE).map(([name, entry]) => {
  const [method, path] = name.split(' ');
  const caller = path.startsWith('/back-office/') ? 'backOffice' : 'user';
  const parameterNames = path.match(/(?<=:)\w+/g) ?? [];
  return { name, method, path, caller, parameterNames, status: 200, upstreams: [], ...entry };
});

/** Returns the `[name, route]` rows of `test.each`. */
export function listRoutes(isIncluded = (_route) => true) {
  return ROUTES.filter(isIncluded).map((route) => [route.name, route]);
}
