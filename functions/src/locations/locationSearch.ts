import { tzOffset } from '@date-fns/tz';

import type { Coordinates } from '@/domain/locations/location';
import {
  type LocationFilter,
  type LocationSearch,
  type LocationSearchResult,
  MAX_RESULT_COUNT,
  type SearchOrigin,
} from '@/domain/locations/locationSearch';
import type { ServerDependencies } from '@/functions/src/dependencies';

import { loadLocationDirectory } from './locationDirectory';
import type { LocationIndex, LocationMatch } from './locationIndex';
import { getZipArea } from './zipAreas';

const OUTSIDE_RADIUS_RESULT_COUNT = 5;

function resolveOrigin(
  dataDirectory: string,
  origin: SearchOrigin,
): Pick<LocationSearchResult, 'center' | 'areaName'> {
  if (!('zipCode' in origin)) return { center: origin, areaName: null };
  const { center, cityName, zipCode } = getZipArea(dataDirectory, origin.zipCode);
  return { center, areaName: `${cityName} ${zipCode}` };
}

export function findMatches(
  index: LocationIndex,
  center: Coordinates,
  filter: LocationFilter,
): { matches: LocationMatch[]; coverage: LocationSearchResult['coverage'] } {
  // One match beyond the limit shows whether the result is truncated.
  const matches = index.findNearest({ ...filter, center, maxCount: MAX_RESULT_COUNT + 1 });
  if (matches.length > MAX_RESULT_COUNT) {
    return { coverage: 'truncated', matches: matches.slice(0, MAX_RESULT_COUNT) };
  }
  if (matches.length > 0) return { coverage: 'complete', matches };
  return {
    coverage: 'outside_radius',
    matches: index.findNearest({
      ...filter,
      center,
      radiusMiles: Infinity,
      maxCount: OUTSIDE_RADIUS_RESULT_COUNT,
    }),
  };
}

export function searchLocations(
  { dataDirectory, clock }: ServerDependencies,
  { origin, ...filter }: LocationSearch,
): LocationSearchResult {
  const { center, areaName } = resolveOrigin(dataDirectory, origin);
  const { index } = loadLocationDirectory(dataDirectory);
  const { matches, coverage } = findMatches(index, center, filter);
  const currentTime = new Date(clock.getTimeMs());
  const locations = matches.map(({ location, distanceMiles }) => ({
    ...location,
    distanceMiles,
    utcOffsetMinutes: location.timeZone === null ? null : tzOffset(location.timeZone, currentTime),
  }));
  return { center, areaName, coverage, locations };
}
