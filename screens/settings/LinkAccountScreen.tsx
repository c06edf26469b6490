import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailVerificationStep } from '@/components/settings/EmailVerificationStep';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Panel } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SubmitFooter } from '@/components/ui/SubmitFooter';
import { TextField } from '@/components/ui/TextField';
import { useShowToast } from '@/contexts/ToastContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { validateLinkCode } from '@/domain/accountLink';
import { useEmailVerification } from '@/hooks/auth/useEmailVerification';
import { useForm } from '@/hooks/useForm';
import type { MainScreenProps } from '@/navigation/types';
import { submitLinkCode } from '@/services/accountLinkService';

export function LinkAccountScreen({ navigation }: MainScreenProps<'LinkAccount'>): ReactElement {
  const { t } = useTranslation();
  const { apiClient, queryClient } = useUserServices();
  const showToast = useShowToast();
  const verificationQuery = useEmailVerification();
  const form = useForm({
    initialValues: { code: '' },
    validate: ({ code }) => ({ code: validateLinkCode(code) }),
    async onSubmit({ code }) {
      await submitLinkCode(apiClient, code);
      await queryClient.invalidateQueries();
      showToast({ tone: 'success', message: t('settings.link.linked') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  if (verificationQuery.data === false) {
    return (
      <Screen title={t('settings.link.title')}>
        <EmailVerificationStep query={verificationQuery} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('settings.link.title')}
      footer={<SubmitFooter form={form} label={t('settings.link.submit')} />}
    >
      <ScrollContent>
        <DetailHeader
          icon="link"
          tone="primary"
          title={t('settings.link.heading')}
          message={t('settings.link.message')}
        />
        <Panel>
          <TextField
            {...form.getTextFieldProps('code')}
            label={t('settings.link.code')}
            hint={t('settings.link.hint')}
            icon="vpn-key"
            placeholder="XXXX-XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onSubmitEditing={form.submit}
          />
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
