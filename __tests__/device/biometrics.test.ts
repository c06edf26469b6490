import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { biometrics } from '@/device/biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const LABELS = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

test.each([
  ['SECRET', false],
  ['BIOMETRIC_WEAK', false],
  ['BIOMETRIC_STRONG', true],
])('at the level %s, isEnrolled is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await biometrics.isEnrolled()).toBe(expected);
});

test('accepts neither the device passcode nor weak biometrics', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate(LABELS)).toBe('success');
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    ...LABELS,
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
});

test.each([
  ['authentication_failed', 'failed'],
  ['user_cancel', 'failed'],
  ['lockout', 'unavailable'],
  ['user_fallback', 'unavailable'],
  ['not_enrolled', 'unavailable'],
  ['missing_usage_description', 'unavailable'],
])('maps the error %s to %s', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.authenticate(LABELS)).toBe(expectedResult);
});

test('maps a native exception to unavailable', async () => {
  authenticateAsync.mockRejectedValue(new Error('The activity is missing'));

  expect(await biometrics.authenticate(LABELS)).toBe('unavailable');
});
