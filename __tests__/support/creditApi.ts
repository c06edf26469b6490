import { buildPaymentRequest, buildStatement, createBorrower } from '@/dev/seed/creditLines';

import { startTestApi } from './testApi';

/** Starts an API and creates a user with a credit line. `createPayment` is a spy on the processor. */
export async function startCreditApi(borrowerOptions = {}, apiOverrides = {}) {
  const [api, user] = await Promise.all([
    startTestApi(apiOverrides),
    createBorrower(borrowerOptions),
  ]);
  const client = api.createUserClient(user);
  const { paymentProcessor } = api.dependencies;
  const customerPath = `/customers/${user.customerId}`;
  return {
    api,
    user,
    client,
    fakeProcessor: { ...paymentProcessor },
    createPayment: jest.spyOn(paymentProcessor, 'createPayment'),
    getPayment: jest.spyOn(paymentProcessor, 'getPayment'),
    postPayment: (overrides?) =>
      client.post('/credit/payments', buildPaymentRequest(user, overrides)),
    postRecovery(id) {
      const { lineId, amountCents, source } = buildPaymentRequest(user);
      const details = { id, lineId, amountCents, source: source.type, last4: source.last4 };
      return client.post('/credit/recoveries', details);
    },
    getLine: async () => (await client.get('/credit')).body.line,
    putStatement: (overrides?) =>
      api.backOffice.put(`${customerPath}/credit-statement`, buildStatement(user, overrides)),
    listPayments: async () => (await api.backOffice.get(`${customerPath}/payments`)).body.payments,
  };
}
