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
          <ListRow
            icon="calculate"
            title={t('home.taxes.estimator.title')}
            subtitle={t('home.taxes.estimator.subtitle')}
            onPress={() => navigation.navigate('Estimator')}
          />
        </RowGroup>
        <SectionTitle title={t('home.taxes.follow')} />
        <RowGroup>
          <ListRow
            icon="description"
            title={t('home.taxes.returns.title')}
            subtitle={t('home.taxes.returns.subtitle')}
            onPress={() => navigation.navigate('Returns')}
          />
        </RowGroup>
        <SectionTitle title={t('home.taxes.help')} />
        <RowGroup>
          <ListRow
            icon="storefront"
            title={t('home.taxes.offices.title')}
            subtitle={t('home.taxes.offices.subtitle')}
            onPress={() => navigation.navigate('Offices')}
          />
          <ListRow
            icon="event"
            title={t('home.taxes.appointments.title')}
            subtitle={t('home.taxes.appointments.subtitle')}
            onPress={() => navigation.navigate('Appointments')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
