import { createFunctions } from '@/functions/src/createFunctions';

import { createDevDependencies } from './devDependencies';

export const { api, refuseLockedSignIn } = createFunctions({
  createExternalDependencies: createDevDependencies,
});
