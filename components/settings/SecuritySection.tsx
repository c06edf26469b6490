import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BiometricSwitch } from '@/components/auth/BiometricSwitch';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';

import { SettingsSection } from './SettingsSection';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('settings.security')}>
      <RowGroup>
        <BiometricSwitch />
        <ListRow
          icon="lock-outline"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
    </SettingsSection>
  );
}
