import Papa from 'papaparse';

const OFFICE_ROW = {
  kind: 'office',
  name: 'Oficina Peña',
  address: '1 Sample St, New York, NY 10001',
  latitude: '40.748',
  longitude: '-73.997',
  fee_free: '',
  hours: 'Mon-Fri 09:00-17:00',
  time_zone: 'America/New_York',
  phone: '212-555-0100',
};

/** Each element of `rowOverrides` replaces cells of a valid office in New York. */
export function buildLocationCsv(rowOverrides, unparseOptions = {}) {
  const rows = rowOverrides.map((overrides, rowIndex) => ({
    ...OFFICE_ROW,
    id: `location-${rowIndex}`,
    ...overrides,
  }));
  return Papa.unparse(rows, { newline: '\n', ...unparseOptions });
}
