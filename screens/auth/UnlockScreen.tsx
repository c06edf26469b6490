import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { PasswordErrorBanner } from '@/components/auth/PasswordErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { useSession } from '@/contexts/SessionContext';
import { validatePassword } from '@/domain/credentials';
import { useBiometricUnlock } from '@/hooks/auth/useBiometricUnlock';
import { useForm } from '@/hooks/useForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AuthScreenProps } from '@/navigation/types';
import { rethrowAsPasswordError } from '@/services/session/authService';
import type { LockedState } from '@/services/session/sessionState';

export function UnlockScreen({
  navigation,
  state,
}: AuthScreenProps<'Unlock'> & { state: LockedState }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const biometricUnlock = useBiometricUnlock(state);
  const { email } = state.services.user;
  const form = useForm({
    initialValues: { password: '' },
    validate: ({ password }) => ({ password: validatePassword(password) }),
    onSubmit: ({ password }) => session.signIn({ email, password }).catch(rethrowAsPasswordError),
  });

  return (
    <AuthLayout
      title={t('auth.unlock.title')}
      message={t('auth.unlock.message')}
      footer={
        <Button
          variant="text"
          label={t('auth.unlock.otherAccount')}
          onPress={() => navigation.navigate('SignIn')}
        />
      }
    >
      {!state.isPasswordRequired && (
        <Button
          icon="fingerprint"
          label={t('auth.unlock.biometrics')}
          onPress={biometricUnlock.run}
        />
      )}
      {state.isPasswordRequired && state.isBiometricEnabled && (
        <Banner tone="warning" message={t('auth.unlock.passwordRequired')} />
      )}
      <PasswordField
        {...form.getTextFieldProps('password')}
        label={t('auth.password')}
        hint={isOnline ? undefined : t('auth.unlock.offline')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <PasswordErrorBanner error={form.submitError} />
      <Button
        variant={state.isPasswordRequired ? 'primary' : 'secondary'}
        label={t('auth.unlock.submit')}
        onPress={form.submit}
        isLoading={form.isSubmitting}
      />
      {/* The e-mail is not passed on, because the next screen would reveal it. */}
      <Button
        variant="text"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: '' })}
      />
    </AuthLayout>
  );
}
