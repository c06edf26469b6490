import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { PasswordField } from '@/components/ui/PasswordField';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SubmitFooter } from '@/components/ui/SubmitFooter';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { validatePasswordChange } from '@/domain/credentials';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import type { MainScreenProps } from '@/navigation/types';
import { changePassword, requestPasswordReset } from '@/services/session/authService';

export function ChangePasswordScreen({
  navigation,
}: MainScreenProps<'ChangePassword'>): ReactElement {
  const { t, i18n } = useTranslation();
  const dependencies = useDependencies();
  const { user } = useUserServices();
  const showToast = useShowToast();
  const newPasswordInputRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validate: validatePasswordChange,
    async onSubmit(values) {
      await changePassword(dependencies, user, values);
      showToast({ tone: 'success', message: t('settings.password.changed') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const sendResetLink = useAction(async () => {
    await requestPasswordReset(dependencies.auth, user.email, i18n.language);
    showToast({ tone: 'success', message: t('settings.linkSent', { email: user.email }) });
  }, useShowErrorToast());

  return (
    <Screen
      title={t('settings.password.title')}
      footer={<SubmitFooter form={form} label={t('settings.password.submit')} />}
    >
      <ScrollContent>
        <Panel>
          <PasswordField
            {...form.getTextFieldProps('currentPassword')}
            label={t('settings.password.current')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => newPasswordInputRef.current?.focus()}
          />
          <NewPasswordField
            {...form.getTextFieldProps('newPassword')}
            ref={newPasswordInputRef}
            label={t('settings.password.new')}
            returnKeyType="done"
            onSubmitEditing={form.submit}
          />
        </Panel>
        <Banner tone="primary" message={t('settings.password.otherPhones')} />
        <Button
          variant="text"
          label={t('settings.password.sendResetLink')}
          isLoading={sendResetLink.isRunning}
          onPress={sendResetLink.run}
        />
      </ScrollContent>
    </Screen>
  );
}
