import { credentialsSchema } from '@/domain/credentials';
import { z } from '@/domain/zod';
import { getUserId } from '@/functions/src/http/authentication';
import { parseRequest } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { assertAccountDeletable, deleteAccount } from './accountDeletion';

const deletionRequestSchema = z.pick(credentialsSchema, { password: true });

export const registerAccountRoutes: RouteRegistrar = ({ userRouter }, dependencies) => {
  userRouter.post('/account/deletion-check', async (request, response) => {
    const { password } = parseRequest(deletionRequestSchema, request.body);
    await assertAccountDeletable(dependencies, getUserId(response), password);
    response.status(204).end();
  });

  userRouter.post('/account/deletion', async (request, response) => {
    const { password } = parseRequest(deletionRequestSchema, request.body);
    await deleteAccount(dependencies, getUserId(response), password);
    response.status(204).end();
  });
};
