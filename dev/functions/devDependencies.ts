import { API_KEY, BACK_OFFICE_KEY, IDENTITY_TOOLKIT_URL } from '@/dev/emulatorSettings';
import type { ExternalDependencies, FirebaseDependencies } from '@/functions/src/dependencies';
import { createPasswordVerifier } from '@/functions/src/signIn/passwordVerifier';

import { createFakeCardProcessor } from './fakeCardProcessor';

export function createDevDependencies(firebase: FirebaseDependencies): ExternalDependencies {
  return {
    backOfficeKey: BACK_OFFICE_KEY,
    verifyPassword: createPasswordVerifier(IDENTITY_TOOLKIT_URL, API_KEY),
    cardProcessor: createFakeCardProcessor(firebase),
  };
}
