import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HoursPanel } from '@/components/locations/HoursPanel';
import { OfficeContactRows } from '@/components/locations/OfficeContactRows';
import { SampleBanner } from '@/components/locations/SampleBanner';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import type { MainScreenProps } from '@/navigation/types';
import { formatMiles } from '@/utils/formatLocation';

export function OfficeDetailScreen({
  navigation,
  route,
}: MainScreenProps<'OfficeDetail'>): ReactElement {
  const { t } = useTranslation();
  const { office } = route.params;
  return (
    <Screen
      title={t('locations.offices.detailTitle')}
      footer={
        <Button
          icon="event"
          label={t('locations.offices.book')}
          onPress={() => navigation.navigate('BookAppointment', { office })}
        />
      }
    >
      <ScrollContent>
        <SampleBanner locations={[office]} />
        <DetailHeader
          icon="storefront"
          tone="primary"
          title={office.name}
          message={t('locations.distance.away', { miles: formatMiles(office.distanceMiles) })}
        />
        <OfficeContactRows office={office} />
        <HoursPanel schedule={office} />
      </ScrollContent>
    </Screen>
  );
}
