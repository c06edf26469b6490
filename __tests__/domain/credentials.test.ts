import { validatePasswordChange } from '@/domain/credentials';

test.each([
  ['7 characters', 'x'.repeat(7), 'password_too_short'],
  ['8 characters', 'x'.repeat(8), undefined],
  ['4,097 characters', 'x'.repeat(4097), 'text_too_long'],
  ['the current value', 'current password', 'password_unchanged'],
])('validates a new password of %s', (_description, newPassword, expectedCode) => {
  const errors = validatePasswordChange({ currentPassword: 'current password', newPassword });

  expect(errors.newPassword).toBe(expectedCode);
});
