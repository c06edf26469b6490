import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider } from '@/components/ui/Panel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type {
  LocationFilter,
  NearbyLocation,
  SearchOrigin,
} from '@/domain/locations/locationSearch';
import { useLocationSearch } from '@/hooks/locations/useLocationSearch';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';

import { LocationRow } from './LocationRow';
import { SampleBanner } from './SampleBanner';
import { SearchControls } from './SearchControls';

const MAP_HEIGHT_FRACTION = 0.25;

export interface LocationFinderProps {
  filter: LocationFilter;
  /** Shown below the radius control. */
  filterControls?: ReactNode;
  onChangeFilter(filter: LocationFilter): void;
  onOpenLocation(location: NearbyLocation): void;
}

interface LocationResultsProps extends LocationFinderProps {
  origin: SearchOrigin;
  isApproximate: boolean;
  onChangeOrigin(): void;
}

/** The map and the list, which show the same locations and share one selection. */
export function LocationResults({
  origin,
  isApproximate,
  filter,
  filterControls,
  onChangeOrigin,
  onChangeFilter,
  onOpenLocation,
}: LocationResultsProps): ReactElement {
  const { t } = useTranslation();
  const { LocationMap } = useDependencies().device;
  const { colorScheme } = useTheme();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const timeMs = useCurrentTimeMs();
  const listRef = useRef<FlashListRef<NearbyLocation>>(null);
  const [selection, setSelection] = useState<{ filter: LocationFilter; id: string } | null>(null);
  const selectedId = selection?.filter === filter ? selection.id : null;

  const query = useLocationSearch({ ...filter, origin });
  // The previous filter's result keeps the map mounted during a fetch, but is never listed.
  const result = query.isPlaceholderData ? undefined : query.data;
  const mapResult = query.isFetching ? query.data : result;
  const locations = result?.locations ?? [];
  const originLabel =
    'zipCode' in origin ? (query.data?.areaName ?? origin.zipCode) : t('locations.origin.position');

  function selectPin(id: string): void {
    const index = locations.findIndex((location) => location.id === id);
    if (index === -1) return;
    setSelection({ filter, id });
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  function openPin(id: string): void {
    const location = locations.find((candidate) => candidate.id === id);
    if (location) onOpenLocation(location);
  }

  return (
    <>
      {LocationMap && mapResult && (
        <View style={{ height: mapHeight }}>
          <LocationMap
            center={mapResult.center}
            centerLabel={originLabel}
            locations={mapResult.locations}
            selectedId={selectedId}
            colorScheme={colorScheme}
            onSelect={selectPin}
            onOpen={openPin}
          />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={locations}
        keyExtractor={(location) => location.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: location }) => (
          <LocationRow
            location={location}
            timeMs={timeMs}
            isApproximate={isApproximate}
            isSelected={location.id === selectedId}
            onPress={() => onOpenLocation(location)}
            onShowOnMap={LocationMap ? () => setSelection({ filter, id: location.id }) : undefined}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <SearchControls
              originLabel={originLabel}
              radiusMiles={filter.radiusMiles}
              onChangeOrigin={onChangeOrigin}
              onChangeRadius={(radiusMiles) => onChangeFilter({ ...filter, radiusMiles })}
            >
              {filterControls}
              <AsOfLabel query={query} />
              <SampleBanner locations={locations} />
            </SearchControls>
            {result && locations.length > 0 && (
              <SectionHeader
                title={t(`locations.coverage.${result.coverage}`, {
                  locationCount: locations.length,
                  miles: filter.radiusMiles,
                })}
              />
            )}
          </>
        }
        ListEmptyComponent={
          result ? (
            <EmptyState
              icon="wrong-location"
              title={t('locations.empty.title')}
              message={t('locations.empty.message')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </>
  );
}
