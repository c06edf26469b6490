import { type AccountLink, linkRequestSchema } from '@/domain/accountLink';
import { getUserId } from '@/functions/src/http/authentication';
import { parseIdParameter, parseRequest } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { customerDetailsSchema, findLinkedCustomer, storeCustomer, unlinkCard } from './customers';
import { issueLinkCode, linkUser, revokeLink } from './linkCodes';

export const registerCustomerRoutes: RouteRegistrar = (
  { userRouter, backOfficeRouter },
  dependencies,
) => {
  const { firestore } = dependencies;

  userRouter.get('/link', async (_request, response) => {
    const customer = await findLinkedCustomer(firestore, getUserId(response));
    response.json({ role: customer?.link?.role ?? null } satisfies AccountLink);
  });

  userRouter.post('/link', async (request, response) => {
    const { code } = parseRequest(linkRequestSchema, request.body);
    await linkUser(dependencies, getUserId(response), code);
    response.status(204).end();
  });

  userRouter.delete('/link/card', async (_request, response) => {
    response.json({ role: await unlinkCard(firestore, getUserId(response)) } satisfies AccountLink);
  });

  backOfficeRouter.put('/customers/:customerId', async (request, response) => {
    const customerId = parseIdParameter(request, 'customerId');
    await storeCustomer(firestore, customerId, parseRequest(customerDetailsSchema, request.body));
    response.status(204).end();
  });

  backOfficeRouter.post('/customers/:customerId/link-code', async (request, response) => {
    const customerId = parseIdParameter(request, 'customerId');
    response.status(201).json(await issueLinkCode(dependencies, customerId));
  });

  backOfficeRouter.delete('/customers/:customerId/link', async (request, response) => {
    const customerId = parseIdParameter(request, 'customerId');
    await revokeLink(firestore, customerId);
    response.status(204).end();
  });
};
