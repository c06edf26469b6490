import Papa from 'papaparse';

import { groupBy } from '@/domain/collections';
import type { LocationKind } from '@/domain/locations/location';
import type { LocationColumn } from '@/functions/src/locations/csv/locationCsv';
import { loadZipAreas, type ZipArea } from '@/functions/src/locations/zipAreas';

import { createRandom, type Random } from './random';
import { SAMPLE_CITIES, type SampleCity } from './sampleCities';

/** Each city gets these kinds in turn. */
const KIND_CYCLE: LocationKind[] = [
  ...Array<LocationKind>(2).fill('office'),
  ...Array<LocationKind>(6).fill('atm'),
  ...Array<LocationKind>(4).fill('reload'),
];

const NAME_PREFIXES = [
  'Alderwick',
  'Bramblegate',
  'Copperfinch',
  'Dovehollow',
  'Fernmere',
  'Larkmoor',
  'Quillbrook',
  'Thistledown',
];
const STREET_NAMES = ['Example Ave', 'Sample St', 'Specimen Rd', 'Placeholder Blvd'];

const NAME_SUFFIXES_BY_KIND: Record<LocationKind, string[]> = {
  office: ['Tax Office', 'Tax Center', 'Tax Service'],
  atm: ['Bank ATM', 'Credit Union ATM', 'Plaza ATM', 'Fuel ATM'],
  reload: ['Market', 'Pharmacy', 'Grocery', 'Corner Store'],
};

const HOURS_BY_KIND: Record<LocationKind, string[]> = {
  office: ['Mon-Fri 09:00-18:00, Sat 10:00-14:00', 'Mon-Sat 09:00-19:00', 'Mon-Fri 09:00-17:00'],
  atm: ['24 hours', '24 hours', 'Daily 06:00-23:00'],
  reload: ['Daily 07:00-22:00', 'Mon-Sat 08:00-21:00, Sun 10:00-18:00', '24 hours'],
};

function generateRow(
  random: Random,
  rowIndex: number,
  kind: LocationKind,
  city: SampleCity,
  area: ZipArea,
): Record<LocationColumn, string> {
  const addJitter = (degrees: number): string =>
    (degrees + random.pickInteger(-40, 40) / 10_000).toFixed(4);
  const street = `${random.pickInteger(10, 999)} ${random.pickElement(STREET_NAMES)}`;
  return {
    id: `sample-${rowIndex + 1}`,
    kind,
    sample: 'yes',
    name: `${random.pickElement(NAME_PREFIXES)} ${random.pickElement(NAME_SUFFIXES_BY_KIND[kind])}`,
    address: `${street}, ${area.cityName} ${area.zipCode}`,
    latitude: addJitter(area.center.lat),
    longitude: addJitter(area.center.lng),
    fee_free: kind === 'office' ? '' : random.pickElement(['yes', 'no']),
    hours: random.pickElement(HOURS_BY_KIND[kind]),
    time_zone: city.timeZone,
    // The numbers 555-0100 to 555-0199 are reserved for fiction.
    phone: kind === 'atm' ? '' : `${city.areaCode}-555-0${random.pickInteger(100, 199)}`,
  };
}

/** Returns a location CSV of invented rows. The same `rowCount` gives the same text. */
export function generateSampleLocationCsv(
  dataDirectory: string,
  rowCount = SAMPLE_CITIES.length * KIND_CYCLE.length,
): string {
  const random = createRandom(2027);
  const areasByCity = groupBy([...loadZipAreas(dataDirectory).values()], (area) => area.cityName);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const kind = KIND_CYCLE[rowIndex % KIND_CYCLE.length]!;
    const city = SAMPLE_CITIES[Math.floor(rowIndex / KIND_CYCLE.length) % SAMPLE_CITIES.length]!;
    const areas = areasByCity.get(city.name);
    if (!areas) throw new Error(`The ZIP code table has no city named ${city.name}`);
    return generateRow(random, rowIndex, kind, city, random.pickElement(areas));
  });
  return `${Papa.unparse(rows, { newline: '\n' })}\n`;
}
