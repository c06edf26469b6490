import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/contexts/SessionContext';
import { type Action, useAction } from '@/hooks/useAction';
import { useAppStatus } from '@/hooks/useAppStatus';
import type { LockedState } from '@/services/session/sessionState';

/** Starts the first prompt of a lock, and returns the action that starts another. */
export function useBiometricUnlock({ promptCount, isPasswordRequired }: LockedState): Action<[]> {
  const { t } = useTranslation();
  const session = useSession();
  const unlock = useAction(() =>
    session.unlockWithBiometrics({
      promptMessage: t('auth.unlock.prompt'),
      cancelLabel: t('auth.unlock.usePassword'),
    }),
  );

  // The prompt itself deactivates the app, so a prompt on every activation would loop.
  const shouldPrompt = useAppStatus() === 'active' && promptCount === 0 && !isPasswordRequired;
  const startPrompt = useEffectEvent(() => void unlock.run());
  useEffect(() => {
    if (shouldPrompt) startPrompt();
  }, [shouldPrompt]);

  return unlock;
}
