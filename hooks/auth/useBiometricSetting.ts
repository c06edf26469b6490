import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useIsBiometricEnabled, useSession } from '@/contexts/SessionContext';
import { type Action, useAction } from '@/hooks/useAction';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import { AppError } from '@/services/appError';

interface BiometricSetting {
  isEnabled: boolean;
  /** Undefined until the device answers. */
  isEnrolled: boolean | undefined;
  /** Enabling requires a successful prompt. */
  change: Action<[shouldEnable: boolean]>;
}

export function useBiometricSetting(): BiometricSetting {
  const { t } = useTranslation();
  const { biometrics } = useDependencies().device;
  const session = useSession();
  // Always stale, so it is read again when the user returns from the device's settings.
  const enrollmentQuery = useQuery({
    queryKey: ['biometricEnrollment'],
    queryFn: () => biometrics.isEnrolled(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function confirmBiometrics(): Promise<void> {
    const result = await biometrics.authenticate({
      promptMessage: t('auth.biometrics.prompt'),
      cancelLabel: t('common.cancel'),
    });
    if (result !== 'success') {
      throw new AppError('biometrics_not_confirmed', `The prompt's result is ${result}`);
    }
  }

  const change = useAction(async (shouldEnable: boolean) => {
    if (shouldEnable) await confirmBiometrics();
    await session.setBiometricEnabled(shouldEnable);
  }, useShowErrorToast());
  return { isEnabled: useIsBiometricEnabled(), isEnrolled: enrollmentQuery.data, change };
}
