import { expectServerOnly } from '@/__tests__/support/serverOnlyRules';

test('no client can read or write a credit line or its payments', () =>
  expectServerOnly('creditLedgers/{userId}'));
