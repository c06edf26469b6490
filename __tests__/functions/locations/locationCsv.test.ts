import { buildLocationCsv } from '@/__tests__/support/locationCsv';
import { parseLocationCsv } from '@/functions/src/locations/csv/locationCsv';

const ATM_ROW = { kind: 'atm', fee_free: 'yes', hours: '', time_zone: '', phone: '' };
const ROWS = [{ hours: 'Mon 09:00-17:00' }, ATM_ROW];
const CSV_TEXT = buildLocationCsv(ROWS);

test('parses an office', () => {
  expect(parseLocationCsv(CSV_TEXT)[0]).toEqual({
    id: 'location-0',
    kind: 'office',
    name: 'Oficina Peña',
    address: '1 Sample St, New York, NY 10001',
    lat: 40.748,
    lng: -73.997,
    feeFree: false,
    hours: [{ weekday: 1, openMinute: 540, closeMinute: 1020 }],
    timeZone: 'America/New_York',
    phone: '+12125550100',
    isSample: false,
  });
});

test('parses an ATM without hours, time zone or phone', () => {
  expect(parseLocationCsv(CSV_TEXT)[1]).toMatchObject({
    feeFree: true,
    hours: null,
    timeZone: null,
    phone: null,
  });
});

test.each([
  ['a byte order mark', `\uFEFF${buildLocationCsv(ROWS, { quotes: true })}`],
  ['CRLF line endings', buildLocationCsv(ROWS, { newline: '\r\n' })],
  ['CR line endings', buildLocationCsv(ROWS, { newline: '\r' })],
  ['semicolons', buildLocationCsv(ROWS, { delimiter: ';' })],
  ['decimal commas', buildLocationCsv(ROWS, { delimiter: ';' }).replaceAll('.', ',')],
  ['tabs', buildLocationCsv(ROWS, { delimiter: '\t' })],
  ['an upper-case header', CSV_TEXT.replace(/.*/, (header) => header.toUpperCase())],
  ['spaces in column names', CSV_TEXT.replace('time_zone', ' Time Zone ')],
  ['empty rows', `\n${CSV_TEXT.replaceAll('\n', '\n\n,,,,,,,,,\n')}\n \n`],
  ['a title above the header', `Locations, January\n\n${CSV_TEXT}`],
  ['an unknown column', buildLocationCsv(ROWS.map((row) => ({ ...row, notes: 'checked' })))],
  ['omitted trailing cells', CSV_TEXT.replace(/,+$/, '')],
  ['spreadsheet booleans', CSV_TEXT.replace('yes', 'TRUE').replace('-73.997,,', '-73.997,FALSE,')],
  ['an upper-case kind', CSV_TEXT.replace(',atm,', ',ATM,')],
  ['non-breaking spaces', CSV_TEXT.replaceAll(' ', '\u00A0')],
  ['decomposed accents', CSV_TEXT.normalize('NFD')],
  ['scientific notation', CSV_TEXT.replaceAll('40.748', '4.0748E+01')],
  ['typographic minus signs', CSV_TEXT.replaceAll('-73', '−73')],
  ['a formatted phone number', CSV_TEXT.replace('212-555-0100', '+1 (212) 555-0100')],
])('loads the same locations from a file with %s', (_description, text) => {
  expect(parseLocationCsv(text)).toEqual(parseLocationCsv(CSV_TEXT));
});

test.each([
  [{ id: 'a/b' }, 'id (a/b) is not 1 to 128 letters'],
  [{ id: 'location-0' }, 'id (location-0) repeats line 2'],
  [{ kind: 'bank' }, 'kind (bank) is not one of atm, reload, office'],
  [{ name: '' }, 'name is empty'],
  [{ name: 'x'.repeat(201) }, `name (${'x'.repeat(201)}) exceeds 200 characters`],
  [{ name: 'Pe\uFFFDa' }, 'the text is not UTF-8'],
  [{ latitude: 'north' }, 'latitude (north) is not a decimal number'],
  [{ latitude: '-73.997', longitude: '40.748' }, 'latitude (-73.997) is outside the US'],
  [{ longitude: '73.997' }, 'longitude (73.997) is outside the US'],
  [{ fee_free: 'maybe' }, 'fee_free (maybe) is not yes or no'],
  [{ hours: '' }, 'hours is empty'],
  [{ hours: 'Mon 9-5' }, 'hours (Mon 9-5) does not close'],
  [{ time_zone: 'EST' }, 'time_zone (EST) is not an IANA time zone'],
  [{ time_zone: 'America/Boston' }, 'time_zone (America/Boston) is not an IANA time zone'],
  [{ phone: '2.13E+09' }, 'phone (2.13E+09) is not a 10-digit US number'],
])('reports the line and the cause of the row %j', (overrides, expectedCause) => {
  expect(() => parseLocationCsv(buildLocationCsv([{}, overrides]))).toThrow(
    `line 3: ${expectedCause}`,
  );
});

test('keeps the zero-width joiner of an emoji in a name', () => {
  const name = 'Market 👩\u200D🔧';

  expect(parseLocationCsv(buildLocationCsv([{ name }]))[0].name).toBe(name);
});

test('counts titles, empty rows and line breaks in cells in a line number', () => {
  const table = buildLocationCsv([{ address: '1 Sample St\r\nNew York' }, { name: '' }], {
    newline: '\r\n',
  });

  expect(() => parseLocationCsv(`Locations\r\n\r\n${table}`)).toThrow('line 6: name is empty');
});

test.each([
  ['no header', '', 'line 1: expected a header with id, kind'],
  ['no rows', CSV_TEXT.split('\n')[0], 'line 1: no row follows the header'],
  [
    'a missing column',
    CSV_TEXT.replace('fee_free', 'fee'),
    'line 1: the header lacks the column fee_free',
  ],
  [
    'a repeated column',
    CSV_TEXT.replace('phone', 'phone,Name'),
    'line 1: the header repeats the column name',
  ],
  [
    'unquoted delimiters',
    CSV_TEXT.replaceAll('"', ''),
    'line 2: the row has 12 cells and the header 10',
  ],
])('rejects a file with %s', (_description, text, expectedMessage) => {
  expect(() => parseLocationCsv(text)).toThrow(expectedMessage);
});

test('lists 20 invalid rows and counts the rest', () => {
  const text = buildLocationCsv(Array(25).fill({ name: '' }));

  expect(() => parseLocationCsv(text)).toThrow(/line 21: name is empty\nand 5 more$/);
});
