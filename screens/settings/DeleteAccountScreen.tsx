import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportOffer } from '@/components/capture/ExportOffer';
import { Banner } from '@/components/ui/Banner';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Panel } from '@/components/ui/Panel';
import { PasswordField } from '@/components/ui/PasswordField';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SubmitFooter } from '@/components/ui/SubmitFooter';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { validatePassword } from '@/domain/credentials';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useFileExport } from '@/hooks/capture/useFileExport';
import { useForm } from '@/hooks/useForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { deleteAccount } from '@/services/accountDeletionService';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useDependencies();
  const session = useSession();
  const services = useUserServices();
  const isOnline = useIsOnline();
  const fileExport = useFileExport();
  const { items = [], isComplete, query } = useCapturedItems();
  const form = useForm({
    initialValues: { password: '' },
    validate: ({ password }) => ({ password: validatePassword(password) }),
    async onSubmit({ password }) {
      await deleteAccount(auth, services, password);
      await session.signOutAndEraseUser(services.user.id);
    },
  });
  // The export must include what another phone has added.
  const { refetch } = query;
  useEffect(() => void refetch(), [refetch]);

  return (
    <Screen
      title={t('settings.deleteAccount.title')}
      footer={
        <SubmitFooter
          form={form}
          variant="destructive"
          label={t('settings.deleteAccount.submit')}
          isDisabled={!isOnline || fileExport.isRunning}
        />
      }
    >
      <ScrollContent>
        {!isOnline && (
          <Banner tone="warning" icon="cloud-off" message={t('settings.deleteAccount.offline')} />
        )}
        <DetailHeader
          icon="person-remove"
          tone="error"
          title={t('settings.deleteAccount.heading')}
          message={t('settings.deleteAccount.removed')}
        />
        <Banner
          tone="primary"
          title={t('settings.deleteAccount.retainedTitle')}
          message={t('settings.deleteAccount.retained')}
        />
        {isComplete && !form.isSubmitting && <ExportOffer items={items} fileExport={fileExport} />}
        <Panel>
          <PasswordField
            {...form.getTextFieldProps('password')}
            label={t('auth.password')}
            hint={t('settings.deleteAccount.passwordHint')}
          />
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
