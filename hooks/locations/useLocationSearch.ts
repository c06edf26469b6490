import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import type { PositionFailure, PositionResult } from '@/device/geolocation';
import {
  type LocationFilter,
  type LocationSearch,
  type LocationSearchResult,
  roundCoordinates,
  type SearchOrigin,
} from '@/domain/locations/locationSearch';
import { searchLocations } from '@/services/locationService';

type OriginChoice = 'position' | 'zipEntry' | { zipCode: string };

type OriginState =
  | { status: 'locating' }
  /** `failure` is null if the user chose ZIP search and the position did not fail. */
  | { status: 'zipEntry'; failure: PositionFailure | null }
  | { status: 'ready'; origin: SearchOrigin; isApproximate: boolean };

interface OriginSelection {
  state: OriginState;
  selectPosition(): void;
  startZipEntry(): void;
  /** Rejects, and leaves `state` unchanged, if the search around `zipCode` fails. */
  selectZipCode(zipCode: string): Promise<void>;
}

/** The key is not persisted, so the phone's storage keeps no history of positions. */
function createSearchKey(search: LocationSearch): QueryKey {
  return ['locationSearch', search];
}

function getOriginState(choice: OriginChoice, position: PositionResult | undefined): OriginState {
  if (typeof choice === 'object') return { status: 'ready', origin: choice, isApproximate: false };
  if (position && position.status !== 'located')
    return { status: 'zipEntry', failure: position.status };
  if (choice === 'zipEntry') return { status: 'zipEntry', failure: null };
  if (!position) return { status: 'locating' };
  const { coordinates, isApproximate } = position;
  return { status: 'ready', origin: roundCoordinates(coordinates), isApproximate };
}

/** Starts with the phone's position, and falls back to a ZIP code. */
export function useOriginSelection(filter: LocationFilter): OriginSelection {
  const { geolocation } = useDependencies().device;
  const { apiClient, queryClient } = useUserServices();
  const [choice, setChoice] = useState<OriginChoice>('position');
  const positionQuery = useQuery({
    queryKey: ['position'],
    queryFn: () => geolocation.getPosition(),
    networkMode: 'always',
    // Android's permission dialog backgrounds the app, so a refetch on focus would prompt again.
    staleTime: 'static',
    gcTime: 0,
  });

  return {
    state: getOriginState(choice, positionQuery.isFetching ? undefined : positionQuery.data),
    selectPosition() {
      void positionQuery.refetch();
      setChoice('position');
    },
    startZipEntry: () => setChoice('zipEntry'),
    async selectZipCode(zipCode) {
      const search = { ...filter, origin: { zipCode } };
      queryClient.setQueryData(createSearchKey(search), await searchLocations(apiClient, search));
      setChoice({ zipCode });
    },
  };
}

/** While a changed search loads, the previous result is the placeholder data. */
export function useLocationSearch(search: LocationSearch): UseQueryResult<LocationSearchResult> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: createSearchKey(search),
    queryFn: () => searchLocations(apiClient, search),
    placeholderData: keepPreviousData,
  });
}
