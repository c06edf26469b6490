import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { useDependencies } from '@/contexts/DependenciesContext';
import { SECOND_MS } from '@/domain/clock';
import { SIGN_IN_LOCKED_CODE } from '@/domain/credentials';
import { useCountdown } from '@/hooks/useCountdown';
import { hasErrorCode } from '@/services/appError';
import { formatCountdown } from '@/utils/formatDate';

function LockoutBanner({ retryAfterSeconds }: { retryAfterSeconds: number }): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const [endsAtMs] = useState(() => clock.getTimeMs() + retryAfterSeconds * SECOND_MS);
  const remainingSeconds = useCountdown(endsAtMs);
  if (remainingSeconds === 0) return null;
  return (
    <Banner
      tone="error"
      icon="lock-clock"
      message={t('auth.signIn.locked', { time: formatCountdown(remainingSeconds) })}
    />
  );
}

/** Explains why a password was refused, and counts down a lockout. */
export function PasswordErrorBanner({ error }: { error: unknown }): ReactElement {
  return hasErrorCode(error, SIGN_IN_LOCKED_CODE) && error.details.retryAfterSeconds ? (
    <LockoutBanner retryAfterSeconds={error.details.retryAfterSeconds} />
  ) : (
    <ErrorBanner error={error} />
  );
}
