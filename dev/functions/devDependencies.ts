import path from 'node:path';

import { API_KEY, BACK_OFFICE_KEY, IDENTITY_TOOLKIT_URL } from '@/dev/emulatorSettings';
import type { ExternalDependencies, FirebaseDependencies } from '@/functions/src/dependencies';
import { createPasswordVerifier } from '@/functions/src/signIn/passwordVerifier';

import { createFakeCardProcessor } from './fakeCardProcessor';
import { createFakePaymentProcessor } from './fakePaymentProcessor';

export function createDevDependencies(firebase: FirebaseDependencies): ExternalDependencies {
  return {
    backOfficeKey: BACK_OFFICE_KEY,
    dataDirectory: path.join(
      path.dirname(require.resolve('taxwren-functions/package.json')),
      'data',
    ),
    verifyPassword: createPasswordVerifier(IDENTITY_TOOLKIT_URL, API_KEY),
    cardProcessor: createFakeCardProcessor(firebase),
    paymentProcessor: createFakePaymentProcessor(firebase),
  };
}
