import { expectServerOnly } from '@/__tests__/support/serverOnlyRules';

test.each([
  'users/{userId}/appointments/appointment-1',
  'users/{userId}/locks/booking',
  'offices/office-{userId}/reservations/2027-03-15T13:00:00.000Z',
])('no client can read or write %s', (path) => expectServerOnly(path));
