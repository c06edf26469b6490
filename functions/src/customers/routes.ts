import { type AccountLink, linkRequestSchema } from '@/domain/accountLink';
import { idSchema } from '@/domain/validation';
import { z } from '@/domain/zod';
import { getUserId, requireUnrevokedToken } from '@/functions/src/http/authentication';
import { parseRequest } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { customerDetailsSchema, findLinkedCustomer, storeCustomer, unlinkCard } from './customers';
import { issueLinkCode, linkUser, revokeLink } from './linkCodes';

export const customerParamsSchema = z.object({ customerId: idSchema });

export const registerCustomerRoutes: RouteRegistrar = (
  { userRouter, backOfficeRouter },
  dependencies,
) => {
  const { auth, firestore } = dependencies;

  userRouter.get('/link', async (_request, response) => {
    const customer = await findLinkedCustomer(firestore, getUserId(response));
    response.json({ role: customer?.link?.role ?? null } satisfies AccountLink);
  });

  userRouter.post('/link', requireUnrevokedToken(auth), async (request, response) => {
    const { code } = parseRequest(linkRequestSchema, request.body);
    await linkUser(dependencies, getUserId(response), code);
    response.status(204).end();
  });

  userRouter.delete('/link/card', requireUnrevokedToken(auth), async (_request, response) => {
    response.json({ role: await unlinkCard(firestore, getUserId(response)) } satisfies AccountLink);
  });

  backOfficeRouter.put('/customers/:customerId', async (request, response) => {
    const { customerId } = parseRequest(customerParamsSchema, request.params);
    await storeCustomer(firestore, customerId, parseRequest(customerDetailsSchema, request.body));
    response.status(204).end();
  });

  backOfficeRouter.post('/customers/:customerId/link-code', async (request, response) => {
    const { customerId } = parseRequest(customerParamsSchema, request.params);
    response.status(201).json(await issueLinkCode(dependencies, customerId));
  });

  backOfficeRouter.delete('/customers/:customerId/link', async (request, response) => {
    const { customerId } = parseRequest(customerParamsSchema, request.params);
    await revokeLink(firestore, customerId);
    response.status(204).end();
  });
};
