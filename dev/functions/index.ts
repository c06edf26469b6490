import { createFunctions } from '@/functions/src/createFunctions';

import { createDevDependencies } from './devDependencies';

export const { api, refuseLockedSignIn } = createFunctions({
  secretNames: [],
  createExternalDependencies: createDevDependencies,
});
