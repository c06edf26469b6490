import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { EmailField } from '@/components/auth/EmailField';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useDependencies } from '@/contexts/DependenciesContext';
import { normalizeEmail, validateEmail } from '@/domain/credentials';
import { useForm } from '@/hooks/useForm';
import type { AuthScreenProps } from '@/navigation/types';
import { requestPasswordReset } from '@/services/session/authService';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { auth } = useDependencies();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const form = useForm({
    initialValues: { email: route.params.email },
    validate: ({ email }) => ({ email: validateEmail(email) }),
    async onSubmit({ email }) {
      setRecipientEmail(null);
      await requestPasswordReset(auth, email, i18n.language);
      setRecipientEmail(normalizeEmail(email));
    },
  });

  return (
    <AuthLayout title={t('auth.forgotPassword.title')} message={t('auth.forgotPassword.message')}>
      <EmailField
        {...form.getTextFieldProps('email')}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <ErrorBanner error={form.submitError} />
      {recipientEmail !== null && (
        <Banner tone="success" message={t('auth.forgotPassword.sent', { email: recipientEmail })} />
      )}
      <Button
        label={t('auth.forgotPassword.submit')}
        onPress={form.submit}
        isLoading={form.isSubmitting}
      />
      <Button variant="text" label={t('auth.forgotPassword.back')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
