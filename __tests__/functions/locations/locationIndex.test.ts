import fc from 'fast-check';

import { createLinearScan } from '@/benchmarks/linearLocationScan';
import { createRandom } from '@/dev/seed/random';
import { LOCATION_KINDS } from '@/domain/locations/location';
import { createLocationIndex } from '@/functions/src/locations/locationIndex';

function generateLocations(locationCount) {
  const random = createRandom(7);
  return Array.from({ length: locationCount }, (_, locationIndex) => ({
    id: `location-${locationIndex}`,
    kind: random.pickElement(LOCATION_KINDS),
    feeFree: random.pickElement([true, false]),
    lat: 40 + random.pickInteger(0, 200_000) / 100_000,
    lng: -75 + random.pickInteger(0, 200_000) / 100_000,
  }));
}

function formatMatches(matches) {
  return matches.map(({ location, distanceMiles }) => `${location.id} ${distanceMiles.toFixed(4)}`);
}

test('returns what a linear haversine scan returns', () => {
  const locations = generateLocations(2000);
  const index = createLocationIndex(locations);
  const linearScan = createLinearScan(locations);
  const queryArbitrary = fc.record({
    center: fc.record({
      lat: fc.double({ min: 39.5, max: 42.5, noNaN: true }),
      lng: fc.double({ min: -75.5, max: -72.5, noNaN: true }),
    }),
    kinds: fc.subarray([...LOCATION_KINDS], { minLength: 1 }),
    isFeeFreeOnly: fc.boolean(),
    radiusMiles: fc.constantFrom(5, 10, 25, Infinity),
    maxCount: fc.constantFrom(5, 51),
  });

  fc.assert(
    fc.property(queryArbitrary, (query) => {
      expect(formatMatches(index.findNearest(query))).toEqual(
        formatMatches(linearScan.findNearest(query)),
      );
    }),
    { seed: 1 },
  );
});

test('returns the lowest ids of locations that share their coordinates', () => {
  const locations = ['d', 'c', 'e', 'a', 'f', 'b'].map((id) => ({
    id,
    kind: 'atm',
    lat: 40.01,
    lng: -74,
  }));
  const query = { center: { lat: 40, lng: -74 }, kinds: ['atm'], radiusMiles: 5, maxCount: 2 };

  const matches = createLocationIndex(locations).findNearest(query);

  expect(matches.map(({ location }) => location.id)).toEqual(['a', 'b']);
});
