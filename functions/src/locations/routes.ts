import { locationSearchSchema } from '@/domain/locations/locationSearch';
import { parseRequest } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { searchLocations } from './locationSearch';

export const registerLocationRoutes: RouteRegistrar = ({ userRouter }, dependencies) => {
  // A POST keeps the user's position out of the URL, which request logs record.
  userRouter.post('/locations/search', (request, response) => {
    response.json(searchLocations(dependencies, parseRequest(locationSearchSchema, request.body)));
  });
};
