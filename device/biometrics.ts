import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** `unavailable` means that another prompt cannot succeed, so the password is required. */
export type BiometricResult = 'success' | 'failed' | 'unavailable';

export interface BiometricLabels {
  promptMessage: string;
  cancelLabel: string;
}

export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  /** Shows the system prompt. Never rejects. */
  authenticate(labels: BiometricLabels): Promise<BiometricResult>;
}

const RETRYABLE_ERRORS = [
  'authentication_failed',
  'user_cancel',
  'system_cancel',
  'app_cancel',
  'timeout',
];

export const biometrics: Biometrics = {
  // isEnrolledAsync also counts weak face unlock, which a photograph can pass.
  isEnrolled: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,

  async authenticate(labels) {
    const result = await authenticateAsync({
      ...labels,
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    }).catch(() => null);
    if (!result) return 'unavailable';
    if (result.success) return 'success';
    return RETRYABLE_ERRORS.includes(result.error) ? 'failed' : 'unavailable';
  },
};
