import { generateSampleLocationCsv } from '@/dev/seed/sampleLocations';
import { LOCATION_KINDS } from '@/domain/locations/location';
import { parseLocationCsv } from '@/functions/src/locations/csv/locationCsv';

const locations = parseLocationCsv(generateSampleLocationCsv('functions/data'));

test.each(LOCATION_KINDS)('the sample has the kind %s in 50 states, DC and Puerto Rico', (kind) => {
  const stateCodes = locations
    .filter((location) => location.kind === kind)
    .map((location) => /([A-Z]{2}) \d{5}$/.exec(location.address)[1]);

  expect(new Set(stateCodes).size).toBe(52);
});

test('every generated location is marked as a sample', () => {
  expect(locations.filter((location) => !location.isSample)).toEqual([]);
});

test('every sample phone number is in the fictional range', () => {
  expect(locations.filter(({ phone }) => phone && !/55501\d\d$/.test(phone))).toEqual([]);
});
