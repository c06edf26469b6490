import path from 'node:path';

import { defineSecret, defineString } from 'firebase-functions/params';

import { requireSetting } from '@/domain/settings';

import { createHttpCardProcessor } from './card/cardProcessor';
import { createFunctions } from './createFunctions';
import { createHttpPaymentProcessor } from './credit/paymentProcessor';
import { createPasswordVerifier } from './signIn/passwordVerifier';

// `firebase deploy` asks for each of these that has no value.
const webApiKey = defineString('WEB_API_KEY');
const cardProcessorUrl = defineString('CARD_PROCESSOR_URL');
const paymentProcessorUrl = defineString('PAYMENT_PROCESSOR_URL');
const backOfficeKey = defineSecret('BACK_OFFICE_KEY');
const cardProcessorSecret = defineSecret('CARD_PROCESSOR_SECRET');
const paymentProcessorSecret = defineSecret('PAYMENT_PROCESSOR_SECRET');

function readSetting(setting: { name: string; value(): string }): string {
  return requireSetting(setting.name, setting.value());
}

export const { api, refuseLockedSignIn } = createFunctions({
  secrets: [backOfficeKey, cardProcessorSecret, paymentProcessorSecret],
  createExternalDependencies: () => ({
    backOfficeKey: readSetting(backOfficeKey),
    dataDirectory: path.join(__dirname, '../data'),
    verifyPassword: createPasswordVerifier(
      'https://identitytoolkit.googleapis.com',
      readSetting(webApiKey),
    ),
    cardProcessor: createHttpCardProcessor({
      baseUrl: readSetting(cardProcessorUrl),
      secret: readSetting(cardProcessorSecret),
    }),
    paymentProcessor: createHttpPaymentProcessor({
      baseUrl: readSetting(paymentProcessorUrl),
      secret: readSetting(paymentProcessorSecret),
    }),
  }),
});
