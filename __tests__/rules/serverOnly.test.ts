import { expectServerOnly } from '@/__tests__/support/serverOnlyRules';

test.each([
  'customers/{userId}',
  'linkCodes/{userId}',
  'linkAttempts/{userId}',
  'signInAttempts/{userId}',
  'users/{userId}/pages/page-1',
  'blobs/page-{userId}/chunks/0',
])('no client can read or write %s', (path) => expectServerOnly(path));
