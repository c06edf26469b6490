import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

import { groupBy } from '@/domain/collections';
import type { Coordinates, Location, LocationKind } from '@/domain/locations/location';

const KILOMETERS_PER_MILE = 1.609344;
const ROUNDING_TOLERANCE_MILES = 1e-9;

export interface NearestQuery {
  center: Coordinates;
  kinds: readonly LocationKind[];
  isFeeFreeOnly: boolean;
  radiusMiles: number;
  maxCount: number;
}

export interface LocationMatch {
  location: Location;
  distanceMiles: number;
}

export interface LocationIndex {
  /** Returns the matches by great-circle distance, nearest first. */
  findNearest(query: NearestQuery): LocationMatch[];
}

/** The locations of one kind. A tree per kind keeps an office search from visiting every ATM. */
interface Partition {
  kind: LocationKind;
  locations: Location[];
  tree: KDBush;
}

function createPartition(kind: LocationKind, locations: Location[]): Partition {
  const tree = new KDBush(locations.length);
  for (const { lng, lat } of locations) tree.add(lng, lat);
  return { kind, locations, tree: tree.finish() };
}

function searchPartition(
  { locations, tree }: Partition,
  { center, isFeeFreeOnly, radiusMiles, maxCount }: NearestQuery,
): LocationMatch[] {
  const locationIndexes = around(
    tree,
    center.lng,
    center.lat,
    maxCount,
    radiusMiles * KILOMETERS_PER_MILE,
    (locationIndex) => !isFeeFreeOnly || locations[locationIndex]!.feeFree,
  );
  return locationIndexes.map((locationIndex) => {
    const location = locations[locationIndex]!;
    const distanceKilometers = distance(center.lng, center.lat, location.lng, location.lat);
    return { location, distanceMiles: distanceKilometers / KILOMETERS_PER_MILE };
  });
}

/** Also returns every location at the last match's distance, of which the tree would pick any. */
function searchPartitionWithTies(partition: Partition, query: NearestQuery): LocationMatch[] {
  const matches = searchPartition(partition, { ...query, maxCount: query.maxCount + 1 });
  const [lastMatch, nextMatch] = matches.slice(query.maxCount - 1);
  if (!nextMatch || nextMatch.distanceMiles !== lastMatch?.distanceMiles) return matches;
  const radiusMiles = nextMatch.distanceMiles + ROUNDING_TOLERANCE_MILES;
  return searchPartition(partition, { ...query, radiusMiles, maxCount: Infinity });
}

/** Orders by distance, then by id, because several ATMs often share one address. */
export function compareMatches(first: LocationMatch, second: LocationMatch): number {
  return (
    first.distanceMiles - second.distanceMiles || (first.location.id < second.location.id ? -1 : 1)
  );
}

export function createLocationIndex(locations: readonly Location[]): LocationIndex {
  const partitions = [...groupBy(locations, (location) => location.kind)].map(
    ([kind, kindLocations]) => createPartition(kind, kindLocations),
  );
  return {
    findNearest: (query) =>
      partitions
        .filter((partition) => query.kinds.includes(partition.kind))
        .flatMap((partition) => searchPartitionWithTies(partition, query))
        .sort(compareMatches)
        .slice(0, query.maxCount),
  };
}
