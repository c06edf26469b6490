import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';
import { useUserServices } from '@/contexts/UserServicesContext';
import { useProfile } from '@/hooks/useProfile';

import { SettingsSection } from './SettingsSection';

export function ProfileSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useUserServices();
  const profile = useProfile().data;
  return (
    <SettingsSection title={t('settings.profile.title')}>
      <RowGroup>
        <ListRow
          icon="person"
          title={profile?.displayName ?? t('settings.profile.edit')}
          subtitle={user.email}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
    </SettingsSection>
  );
}
