import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocationFinder } from '@/components/locations/LocationFinder';
import { FilterChip } from '@/components/ui/FilterChip';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import type { LocationKind } from '@/domain/locations/location';
import type { LocationFilter } from '@/domain/locations/locationSearch';
import { useLocationLinks } from '@/hooks/locations/useLocationLinks';
import type { MainScreenProps } from '@/navigation/types';

const CARD_LOCATION_KINDS: LocationKind[] = ['atm', 'reload'];

export function LocationsScreen({ route }: MainScreenProps<'Locations'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LocationFilter>({
    kinds: CARD_LOCATION_KINDS,
    radiusMiles: 5,
    isFeeFreeOnly: route.params?.isFeeFreeOnly ?? false,
  });
  const { openDirections } = useLocationLinks();
  return (
    <Screen title={t('locations.title')}>
      <LocationFinder
        filter={filter}
        onChangeFilter={setFilter}
        onOpenLocation={openDirections}
        filterControls={
          <View style={styles.chips}>
            <FilterChip
              icon="money-off"
              label={t('locations.feeFree')}
              isChecked={filter.isFeeFreeOnly}
              onChange={(isFeeFreeOnly) => setFilter({ ...filter, isFeeFreeOnly })}
            />
            <FilterChip
              icon="add-card"
              label={t('locations.kinds.reload')}
              isChecked={!filter.kinds.includes('atm')}
              onChange={(isReloadOnly) =>
                setFilter({ ...filter, kinds: isReloadOnly ? ['reload'] : CARD_LOCATION_KINDS })
              }
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
