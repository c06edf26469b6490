import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { EmailField } from '@/components/auth/EmailField';
import { NameField } from '@/components/auth/NameField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { useSession } from '@/contexts/SessionContext';
import { validateSignUp } from '@/domain/credentials';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { useForm } from '@/hooks/useForm';
import type { AuthScreenProps } from '@/navigation/types';

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>): ReactElement {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const emailInputRef = useRef<TextInput>(null);
  const passwordInputRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { displayName: '', email: '', password: '' },
    validate: validateSignUp,
    onSubmit: (values) => session.signUp({ ...values, language: i18n.language }),
  });
  const exitConfirmation = useExitConfirmation(form.isDirty);

  return (
    <AuthLayout
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}
      onBack={navigation.goBack}
    >
      <NameField
        {...form.getTextFieldProps('displayName')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailInputRef.current?.focus()}
      />
      <EmailField
        {...form.getTextFieldProps('email')}
        ref={emailInputRef}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <NewPasswordField
        {...form.getTextFieldProps('password')}
        ref={passwordInputRef}
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <ErrorBanner error={form.submitError} />
      <Button label={t('auth.signUp.submit')} onPress={form.submit} isLoading={form.isSubmitting} />
      <DiscardDialog exitConfirmation={exitConfirmation} />
    </AuthLayout>
  );
}
