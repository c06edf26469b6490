import { transactionQuerySchema } from '@/domain/card';
import { getUserId } from '@/functions/src/http/authentication';
import { parseRequest } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { findCardAccountId, getCardAccountId } from './cardAccounts';

export const registerCardRoutes: RouteRegistrar = (
  { userRouter },
  { firestore, cardProcessor },
) => {
  userRouter.get('/card', async (_request, response) => {
    const accountId = await findCardAccountId(firestore, getUserId(response));
    response.json({ account: accountId ? await cardProcessor.getAccount(accountId) : null });
  });

  userRouter.get('/card/transactions', async (request, response) => {
    const query = parseRequest(transactionQuerySchema, request.query);
    const accountId = await getCardAccountId(firestore, getUserId(response));
    response.json(await cardProcessor.listTransactions(accountId, query));
  });
};
