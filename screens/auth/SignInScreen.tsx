import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { EmailField } from '@/components/auth/EmailField';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { SECOND_MS } from '@/domain/clock';
import {
  type Credentials,
  normalizeEmail,
  SIGN_IN_LOCKED_CODE,
  validateCredentials,
} from '@/domain/credentials';
import { useCountdown } from '@/hooks/useCountdown';
import { useForm } from '@/hooks/useForm';
import type { AuthScreenProps } from '@/navigation/types';
import { hasErrorCode } from '@/services/appError';
import { formatCountdown } from '@/utils/formatDate';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const session = useSession();
  const passwordInputRef = useRef<TextInput>(null);
  const [lockout, setLockout] = useState<{ email: string; endsAtMs: number } | null>(null);

  async function submitCredentials(credentials: Credentials): Promise<void> {
    setLockout(null);
    try {
      await session.signIn(credentials);
    } catch (error) {
      if (!hasErrorCode(error, SIGN_IN_LOCKED_CODE) || !error.details.retryAfterSeconds)
        throw error;
      const endsAtMs = clock.getTimeMs() + error.details.retryAfterSeconds * SECOND_MS;
      setLockout({ email: normalizeEmail(credentials.email), endsAtMs });
    }
  }

  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: validateCredentials,
    onSubmit: submitCredentials,
  });
  const lockoutSeconds = useCountdown(
    lockout?.email === normalizeEmail(form.values.email) ? lockout.endsAtMs : null,
  );

  return (
    <AuthLayout title={t('auth.signIn.title')}>
      <EmailField
        {...form.getTextFieldProps('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <PasswordField
        {...form.getTextFieldProps('password')}
        ref={passwordInputRef}
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <ErrorBanner error={form.submitError} />
      {lockoutSeconds > 0 && (
        <Banner
          tone="error"
          icon="lock-clock"
          message={t('auth.signIn.locked', { time: formatCountdown(lockoutSeconds) })}
        />
      )}
      {/* Enabled during a lockout, because a password reset ends the lockout early. */}
      <Button label={t('auth.signIn.submit')} onPress={form.submit} isLoading={form.isSubmitting} />
      <Button
        variant="text"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
      />
    </AuthLayout>
  );
}
