import { cardLockRequestSchema, transactionQuerySchema } from '@/domain/card';
import { feeQuerySchema } from '@/domain/cardFees';
import { getUserId } from '@/functions/src/http/authentication';
import { parseRequest } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { findCardAccountId, getCardAccountId } from './cardAccounts';
import { getFeeSummary } from './feeSummary';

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

  userRouter.get('/card/fees', async (request, response) => {
    const { since } = parseRequest(feeQuerySchema, request.query);
    const accountId = await getCardAccountId(firestore, getUserId(response));
    response.json(await getFeeSummary(cardProcessor, accountId, since));
  });

  userRouter.put('/card/lock', async (request, response) => {
    const { isLocked } = parseRequest(cardLockRequestSchema, request.body);
    const accountId = await getCardAccountId(firestore, getUserId(response));
    response.json({ account: await cardProcessor.setLock(accountId, isLocked) });
  });
};
