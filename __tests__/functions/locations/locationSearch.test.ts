import { startLocationApi } from '@/__tests__/support/locationApi';
import { expectApiError } from '@/__tests__/support/testApi';

const ORIGIN = { lat: 40, lng: -74 };
const MILES_PER_DEGREE_OF_LATITUDE = 69.093;
const DEFAULT_SEARCH = { origin: ORIGIN, kinds: ['atm', 'reload'], radiusMiles: 5 };

function buildAtmRow(distanceMiles, overrides = {}) {
  const latitude = ORIGIN.lat + distanceMiles / MILES_PER_DEGREE_OF_LATITUDE;
  return { kind: 'atm', latitude, longitude: ORIGIN.lng, ...overrides };
}

async function searchRows(rows, searchOverrides = {}) {
  const { client } = await startLocationApi(rows);
  return client.post('/locations/search', { ...DEFAULT_SEARCH, ...searchOverrides });
}

function listDistances({ body }) {
  return body.locations.map((location) => Number(location.distanceMiles.toFixed(1)));
}

test.each([
  [5, [1, 4.9]],
  [10, [1, 4.9, 5.1]],
  [25, [1, 4.9, 5.1, 24]],
])(
  'returns the locations within %i miles, nearest first',
  async (radiusMiles, expectedDistances) => {
    const rows = [24, 4.9, 26, 1, 5.1].map((distanceMiles) => buildAtmRow(distanceMiles));

    expect(listDistances(await searchRows(rows, { radiusMiles }))).toEqual(expectedDistances);
  },
);

test.each([
  [{ isFeeFreeOnly: true }, [2, 4]],
  [{ kinds: ['reload'] }, [3, 4]],
  [{ kinds: ['reload'], isFeeFreeOnly: true }, [4]],
  [{ kinds: ['office'] }, [0.5]],
])('applies the filter %j', async (filter, expectedDistances) => {
  const rows = [
    buildAtmRow(0.5, { kind: 'office' }),
    buildAtmRow(1),
    buildAtmRow(2, { fee_free: 'yes' }),
    buildAtmRow(3, { kind: 'reload' }),
    buildAtmRow(4, { kind: 'reload', fee_free: 'yes' }),
  ];

  expect(listDistances(await searchRows(rows, filter))).toEqual(expectedDistances);
});

test('returns the nearest five locations when none is within the radius', async () => {
  const response = await searchRows([90, 30, 40, 50, 60, 900].map((miles) => buildAtmRow(miles)));

  expect(response.body.coverage).toBe('outside_radius');
  expect(listDistances(response)).toEqual([30, 40, 50, 60, 90]);
});

test.each([
  [50, 'complete'],
  [51, 'truncated'],
])('returns 50 of %i matches with the coverage %s', async (rowCount, expectedCoverage) => {
  const { body } = await searchRows(Array(rowCount).fill(buildAtmRow(1)));

  expect(body.locations).toHaveLength(50);
  expect(body.coverage).toBe(expectedCoverage);
});

test("gives each location its time zone's current offset", async () => {
  const { body } = await searchRows([buildAtmRow(1), buildAtmRow(2, { time_zone: '' })]);

  expect(body.locations.map((location) => location.utcOffsetMinutes)).toEqual([-300, null]);
});

test.each([
  ['06520', 'New Haven, CT 06520', { lat: 41.308, lng: -72.928 }],
  ['00901', 'San Juan, PR 00901', { lat: 18.467, lng: -66.108 }],
  ['02108-1234', 'Boston, MA 02108', { lat: 42.358, lng: -71.068 }],
])('resolves the ZIP code %s to %s', async (zipCode, areaName, center) => {
  const { body } = await searchRows([buildAtmRow(1)], { origin: { zipCode } });

  expect(body).toMatchObject({ areaName, center });
});

test.each([
  [{ origin: { zipCode: '6520' } }, 400, 'zip_too_short'],
  [{ origin: { zipCode: '00000' } }, 404, 'zip_unknown'],
  [{ origin: { lat: 91, lng: 0 } }, 400, 'invalid_request'],
  [{ radiusMiles: 500 }, 400, 'invalid_request'],
  [{ kinds: [] }, 400, 'invalid_request'],
])('answers %j with %i %s', async (search, expectedStatus, expectedCode) => {
  expectApiError(await searchRows([buildAtmRow(1)], search), expectedStatus, expectedCode);
});
