import { expectServerOnly } from '@/__tests__/support/serverOnlyRules';

test('no client can read or write a saved estimate', () =>
  expectServerOnly('users/{userId}/estimates/estimate-1'));
