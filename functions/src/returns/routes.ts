import { PDF_MIME_TYPE } from '@/domain/items/page';
import { idSchema } from '@/domain/validation';
import { z } from '@/domain/zod';
import { getUserId, requireUnrevokedToken } from '@/functions/src/http/authentication';
import { parseIdParameter, parseRequest } from '@/functions/src/http/parseRequest';
import { getBinaryBody } from '@/functions/src/http/requestBody';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { deleteReturn, storeReturn, storeReturnPdf } from './officeReturns';
import { parseReturnRequest } from './returnRequest';
import { listReturns, readReturn, readReturnPdf } from './userReturns';

const OFFICE_RETURN_PATH = '/customers/:customerId/returns/:returnId';

const returnKeySchema = z.object({ customerId: idSchema, returnId: idSchema });

export const registerReturnRoutes: RouteRegistrar = (
  { userRouter, backOfficeRouter },
  dependencies,
) => {
  const { auth, firestore } = dependencies;

  userRouter.get('/returns', async (_request, response) => {
    response.json({ returns: await listReturns(firestore, getUserId(response)) });
  });

  userRouter.get('/returns/:returnId', async (request, response) => {
    const returnId = parseIdParameter(request, 'returnId');
    response.json(await readReturn(firestore, getUserId(response), returnId));
  });

  userRouter.get(
    '/returns/:returnId/pdf',
    requireUnrevokedToken(auth),
    async (request, response) => {
      const returnId = parseIdParameter(request, 'returnId');
      const bytes = await readReturnPdf(dependencies, getUserId(response), returnId);
      response.type(PDF_MIME_TYPE).send(bytes);
    },
  );

  backOfficeRouter.put(OFFICE_RETURN_PATH, async (request, response) => {
    const key = parseRequest(returnKeySchema, request.params);
    await storeReturn(firestore, key, parseReturnRequest(request.body));
    response.status(204).end();
  });

  backOfficeRouter.put(`${OFFICE_RETURN_PATH}/pdf`, async (request, response) => {
    const key = parseRequest(returnKeySchema, request.params);
    await storeReturnPdf(dependencies, key, getBinaryBody(request));
    response.status(204).end();
  });

  backOfficeRouter.delete(OFFICE_RETURN_PATH, async (request, response) => {
    await deleteReturn(dependencies, parseRequest(returnKeySchema, request.params));
    response.status(204).end();
  });
};
