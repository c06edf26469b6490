import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';

import { SettingsSection } from './SettingsSection';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('settings.dataTitle')}>
      <RowGroup>
        <ListRow
          icon="delete-sweep"
          tone="error"
          title={t('capture.deleteAll.title')}
          onPress={() => navigation.navigate('DeleteCapturedData')}
        />
        <ListRow
          icon="person-remove"
          tone="error"
          title={t('settings.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </SettingsSection>
  );
}
