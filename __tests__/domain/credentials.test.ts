import { maskEmail, validatePasswordChange } from '@/domain/credentials';

test('masks all of the local part but its first character', () => {
  expect(maskEmail('maria.alvarez@example.com')).toBe('m•••@example.com');
});

test.each([
  ['7 characters', 'x'.repeat(7), 'password_too_short'],
  ['8 characters', 'x'.repeat(8), undefined],
  ['4,097 characters', 'x'.repeat(4097), 'text_too_long'],
  ['the current value', 'current password', 'password_unchanged'],
])('validates a new password of %s', (_description, newPassword, expectedCode) => {
  const errors = validatePasswordChange({ currentPassword: 'current password', newPassword });

  expect(errors.newPassword).toBe(expectedCode);
});
