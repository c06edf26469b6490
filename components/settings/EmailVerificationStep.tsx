import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { ScrollContent } from '@/components/ui/Screen';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { useAction } from '@/hooks/useAction';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import { AppError } from '@/services/appError';
import { sendVerificationEmail } from '@/services/session/authService';

/** `query` is the result of `useEmailVerification`. */
export function EmailVerificationStep({ query }: { query: UseQueryResult<boolean> }): ReactElement {
  const { t, i18n } = useTranslation();
  const { auth } = useDependencies();
  const { user } = useUserServices();
  const showToast = useShowToast();

  const checkVerification = useAction(async () => {
    const { data: isVerified } = await query.refetch({ throwOnError: true });
    if (!isVerified) {
      throw new AppError('email_not_verified', `userId (${user.id}) has no verified e-mail`);
    }
  });
  const resendEmail = useAction(async () => {
    await sendVerificationEmail(auth, user.id, i18n.language);
    showToast({ tone: 'success', message: t('settings.linkSent', { email: user.email }) });
  }, useShowErrorToast());

  return (
    <ScrollContent>
      <DetailHeader
        icon="mark-email-unread"
        tone="primary"
        title={t('settings.verification.title')}
        message={t('settings.verification.message', { email: user.email })}
      />
      <ErrorBanner error={checkVerification.error} />
      <Button
        label={t('settings.verification.check')}
        isLoading={checkVerification.isRunning}
        onPress={checkVerification.run}
      />
      <Button
        variant="secondary"
        label={t('settings.verification.resend')}
        isLoading={resendEmail.isRunning}
        onPress={resendEmail.run}
      />
    </ScrollContent>
  );
}
