import { estimateInputSchema } from '@/domain/estimates/estimate';
import { BUNDLED_TAX_PARAMETERS } from '@/domain/tax';
import { getUserId } from '@/functions/src/http/authentication';
import { parseIdParameter, parseRequest } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { deleteEstimate, listEstimates, storeEstimate } from './estimates';

export const registerEstimateRoutes: RouteRegistrar = ({ userRouter }, dependencies) => {
  userRouter.get('/tax-parameters', (_request, response) => {
    response.json({ parameterSets: BUNDLED_TAX_PARAMETERS });
  });

  userRouter.get('/estimates', async (_request, response) => {
    response.json({ estimates: await listEstimates(dependencies, getUserId(response)) });
  });

  userRouter.post('/estimates', async (request, response) => {
    const input = parseRequest(estimateInputSchema, request.body);
    response.status(201).json(await storeEstimate(dependencies, getUserId(response), input));
  });

  userRouter.delete('/estimates/:estimateId', async (request, response) => {
    const estimateId = parseIdParameter(request, 'estimateId');
    await deleteEstimate(dependencies, getUserId(response), estimateId);
    response.status(204).end();
  });
};
