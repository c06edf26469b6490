import path from 'node:path';

import { requireSetting } from '@/domain/settings';

import { createHttpCardProcessor } from './card/cardProcessor';
import { createFunctions } from './createFunctions';
import { createHttpPaymentProcessor } from './credit/paymentProcessor';
import { createPasswordVerifier } from './signIn/passwordVerifier';

function readSetting(name: string): string {
  return requireSetting(name, process.env[name]);
}

export const { api, refuseLockedSignIn } = createFunctions({
  secretNames: ['BACK_OFFICE_KEY', 'CARD_PROCESSOR_SECRET', 'PAYMENT_PROCESSOR_SECRET'],
  createExternalDependencies: () => ({
    backOfficeKey: readSetting('BACK_OFFICE_KEY'),
    dataDirectory: path.join(__dirname, '../data'),
    verifyPassword: createPasswordVerifier(
      'https://identitytoolkit.googleapis.com',
      readSetting('WEB_API_KEY'),
    ),
    cardProcessor: createHttpCardProcessor({
      baseUrl: readSetting('CARD_PROCESSOR_URL'),
      secret: readSetting('CARD_PROCESSOR_SECRET'),
    }),
    paymentProcessor: createHttpPaymentProcessor({
      baseUrl: readSetting('PAYMENT_PROCESSOR_URL'),
      secret: readSetting('PAYMENT_PROCESSOR_SECRET'),
    }),
  }),
});
