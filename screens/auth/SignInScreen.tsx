import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { EmailField } from '@/components/auth/EmailField';
import { PasswordErrorBanner } from '@/components/auth/PasswordErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { useSession, useSessionState } from '@/contexts/SessionContext';
import { validateCredentials } from '@/domain/credentials';
import { useForm } from '@/hooks/useForm';
import type { AuthScreenProps } from '@/navigation/types';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const state = useSessionState();
  const signOutCause = state.status === 'signedOut' ? state.cause : null;
  const passwordInputRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    validate: validateCredentials,
    onSubmit: session.signIn,
  });

  return (
    <AuthLayout
      title={t('auth.signIn.title')}
      onBack={state.status === 'locked' ? navigation.goBack : undefined}
      footer={
        <Button
          variant="secondary"
          label={t('auth.signIn.signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
      {signOutCause === 'accountDeleted' && (
        <Banner tone="success" message={t('settings.deleteAccount.done')} />
      )}
      {signOutCause === 'revoked' && <Banner tone="warning" message={t('auth.signIn.revoked')} />}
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
      <PasswordErrorBanner error={form.submitError} />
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
