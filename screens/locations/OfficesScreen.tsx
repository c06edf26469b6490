import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationFinder } from '@/components/locations/LocationFinder';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { LocationFilter } from '@/domain/locations/locationSearch';
import type { MainScreenProps } from '@/navigation/types';

export function OfficesScreen({ navigation }: MainScreenProps<'Offices'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LocationFilter>({
    kinds: ['office'],
    radiusMiles: 10,
    isFeeFreeOnly: false,
  });
  return (
    <Screen
      title={t('locations.offices.title')}
      headerActions={
        <IconButton
          icon="event"
          label={t('appointments.list.title')}
          onPress={() => navigation.navigate('Appointments')}
        />
      }
    >
      <LocationFinder
        filter={filter}
        onChangeFilter={setFilter}
        onOpenLocation={(office) => navigation.navigate('OfficeDetail', { office })}
      />
    </Screen>
  );
}
