import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionHeader';

export function TaxesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('home.tabs.Taxes')}>
      <ScrollContent>
        <SectionTitle title={t('home.taxes.prepare')} />
        <RowGroup>
          <ListRow
            icon="receipt-long"
            title={t('capture.list.title')}
            subtitle={t('home.taxes.capturedItems')}
            onPress={() => navigation.navigate('CaptureList')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
