import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';

export function FindLocationsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="local-atm"
        title={t('locations.title')}
        subtitle={t('locations.subtitle')}
        onPress={() => navigation.navigate('Locations')}
      />
    </RowGroup>
  );
}
