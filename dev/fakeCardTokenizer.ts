import type { CardTokenizer } from '@/services/credit/cardTokenizer';

import { TEST_NONCES } from './testNonces';

export const TEST_CARD_NUMBERS = {
  valid: '4242424242424242',
  declined: '4000000000000002',
  insufficientFunds: '4000000000009995',
  delayed: '4000000000000259',
  lostResponse: '4000000000000119',
} as const;

const NONCES_BY_CARD_NUMBER: Record<string, string> = {
  [TEST_CARD_NUMBERS.declined]: TEST_NONCES.declined,
  [TEST_CARD_NUMBERS.insufficientFunds]: TEST_NONCES.insufficientFunds,
  [TEST_CARD_NUMBERS.delayed]: TEST_NONCES.delayed,
  [TEST_CARD_NUMBERS.lostResponse]: TEST_NONCES.lostResponse,
};

export const fakeCardTokenizer: CardTokenizer = {
  tokenizeCard: async ({ number }) => NONCES_BY_CARD_NUMBER[number] ?? TEST_NONCES.valid,
};
