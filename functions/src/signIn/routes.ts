import { credentialsSchema } from '@/domain/credentials';
import { parseRequest } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { verifyCredentials } from './signInLockout';

export const registerSignInRoutes: RouteRegistrar = ({ publicRouter }, dependencies) => {
  publicRouter.post('/sign-in-attempts', async (request, response) => {
    await verifyCredentials(dependencies, parseRequest(credentialsSchema, request.body));
    response.status(204).end();
  });
};
