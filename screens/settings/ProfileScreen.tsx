import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameField } from '@/components/auth/NameField';
import { DetailRow } from '@/components/ui/DetailRow';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Panel } from '@/components/ui/Panel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SubmitFooter } from '@/components/ui/SubmitFooter';
import { TextField } from '@/components/ui/TextField';
import { useShowToast } from '@/contexts/ToastContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { parseProfileForm, type Profile, validateProfileForm } from '@/domain/profile';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import { useForm } from '@/hooks/useForm';
import { useProfile, useSaveProfile } from '@/hooks/useProfile';

function ProfileForm({ profile }: { profile: Profile | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { user } = useUserServices();
  const saveProfile = useSaveProfile(profile);
  const form = useForm({
    initialValues: { displayName: profile?.displayName ?? '', homeZip: profile?.homeZip ?? '' },
    validate: validateProfileForm,
    async onSubmit(values): Promise<void> {
      await saveProfile(parseProfileForm(values));
      showToast({ tone: 'success', message: t('settings.profile.saved') });
      exitConfirmation.allowExit();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const exitConfirmation = useExitConfirmation(form.isDirty);

  return (
    <Screen
      title={t('settings.profile.title')}
      footer={<SubmitFooter form={form} label={t('common.save')} />}
    >
      <ScrollContent>
        <Panel>
          <NameField {...form.getTextFieldProps('displayName')} />
          <TextField
            {...form.getTextFieldProps('homeZip')}
            label={t('settings.profile.homeZip')}
            hint={t('settings.profile.homeZipHint')}
            icon="place"
            inputMode="numeric"
            returnKeyType="done"
            autoComplete="postal-code"
          />
        </Panel>
        <Panel>
          <DetailRow label={t('auth.email')} value={user.email} />
        </Panel>
      </ScrollContent>
      <DiscardDialog exitConfirmation={exitConfirmation} />
    </Screen>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  if (profileQuery.data !== undefined) return <ProfileForm profile={profileQuery.data} />;
  return (
    <Screen title={t('settings.profile.title')}>
      <QueryFallback query={profileQuery} />
    </Screen>
  );
}
