import {
  type LocationSearch,
  type LocationSearchResult,
  locationSearchResultSchema,
} from '@/domain/locations/locationSearch';

import type { ApiClient } from './apiClient';

export function searchLocations(
  apiClient: ApiClient,
  search: LocationSearch,
): Promise<LocationSearchResult> {
  return apiClient.requestJson(
    { method: 'POST', path: '/locations/search', json: search },
    locationSearchResultSchema,
  );
}
