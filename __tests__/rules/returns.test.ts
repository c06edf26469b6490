import { expectServerOnly } from '@/__tests__/support/serverOnlyRules';

test.each([
  'customers/{userId}/returns/federal-2026',
  'blobs/return.{userId}.federal-2026/chunks/0',
])('no client can read or write %s', (path) => expectServerOnly(path));
