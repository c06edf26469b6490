import { statementSchema } from '@/domain/credit/creditLine';
import {
  paymentDetailsSchema,
  paymentIdSchema,
  paymentRequestSchema,
} from '@/domain/credit/payment';
import { z } from '@/domain/zod';
import { getUserId } from '@/functions/src/http/authentication';
import { parseIdParameter, parseRequest } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { storeStatement } from './ledgers';
import {
  getCredit,
  getPaymentResult,
  listCustomerPayments,
  recoverPayment,
  submitPayment,
} from './payments';

const paymentParamsSchema = z.object({ paymentId: paymentIdSchema });

export const registerCreditRoutes: RouteRegistrar = (
  { userRouter, backOfficeRouter },
  dependencies,
) => {
  const { firestore } = dependencies;

  userRouter.get('/credit', async (_request, response) => {
    response.json(await getCredit(dependencies, getUserId(response)));
  });

  userRouter.post('/credit/payments', async (request, response) => {
    const paymentRequest = parseRequest(paymentRequestSchema, request.body);
    response.json(await submitPayment(dependencies, getUserId(response), paymentRequest));
  });

  userRouter.post('/credit/recoveries', async (request, response) => {
    const details = parseRequest(paymentDetailsSchema, request.body);
    response.json(await recoverPayment(dependencies, getUserId(response), details));
  });

  userRouter.get('/credit/payments/:paymentId', async (request, response) => {
    const { paymentId } = parseRequest(paymentParamsSchema, request.params);
    response.json(await getPaymentResult(dependencies, getUserId(response), paymentId));
  });

  backOfficeRouter.put('/customers/:customerId/credit-statement', async (request, response) => {
    const customerId = parseIdParameter(request, 'customerId');
    await storeStatement(firestore, customerId, parseRequest(statementSchema, request.body));
    response.status(204).end();
  });

  backOfficeRouter.get('/customers/:customerId/payments', async (request, response) => {
    const customerId = parseIdParameter(request, 'customerId');
    response.json({ payments: await listCustomerPayments(dependencies, customerId) });
  });
};
