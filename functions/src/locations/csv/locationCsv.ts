import type { Location } from '@/domain/locations/location';
import { memoize } from '@/functions/src/locations/memoize';

import {
  parseBoolean,
  parseId,
  parseKind,
  parseLatitude,
  parseLongitude,
  parsePhone,
  parseText,
  parseTimeZone,
} from './cells';
import { type CsvRow, parseCsvTable } from './csvTable';
import { parseHours } from './hoursCell';

const REQUIRED_COLUMNS = [
  'id',
  'kind',
  'name',
  'address',
  'latitude',
  'longitude',
  'fee_free',
  'hours',
  'time_zone',
  'phone',
] as const;
export type LocationColumn = (typeof REQUIRED_COLUMNS)[number] | 'sample';

// A network repeats a few schedules and time zones in thousands of rows.
const parseHoursCached = memoize(parseHours);
const parseTimeZoneCached = memoize(parseTimeZone);

function parseLocationRow({ getCell }: CsvRow<LocationColumn>): Location {
  function readOptional<Value>(
    column: LocationColumn,
    parseCell: (text: string) => Value,
  ): Value | null {
    const text = getCell(column);
    try {
      return text === '' ? null : parseCell(text);
    } catch (error) {
      throw new Error(`${column} (${text}) ${(error as Error).message}`);
    }
  }

  function readRequired<Value>(column: LocationColumn, parseCell: (text: string) => Value): Value {
    const value = readOptional(column, parseCell);
    if (value === null) throw new Error(`${column} is empty`);
    return value;
  }

  const kind = readRequired('kind', parseKind);
  const readRequiredForOffice = kind === 'office' ? readRequired : readOptional;
  return {
    id: readRequired('id', parseId),
    kind,
    name: readRequired('name', parseText),
    address: readRequired('address', parseText),
    lat: readRequired('latitude', parseLatitude),
    lng: readRequired('longitude', parseLongitude),
    feeFree: readOptional('fee_free', parseBoolean) ?? false,
    hours: readRequiredForOffice('hours', parseHoursCached),
    timeZone: readRequiredForOffice('time_zone', parseTimeZoneCached),
    phone: readRequiredForOffice('phone', parsePhone),
    isSample: readOptional('sample', parseBoolean) ?? false,
  };
}

/** Throws an error that gives the line number and the cause of each invalid row. */
export function parseLocationCsv(text: string): Location[] {
  const lineNumbersById = new Map<string, number>();
  return parseCsvTable<LocationColumn, Location>(text, {
    requiredColumns: REQUIRED_COLUMNS,
    optionalColumns: ['sample'],
    parseRow(row) {
      const location = parseLocationRow(row);
      if (lineNumbersById.has(location.id)) {
        throw new Error(`id (${location.id}) repeats line ${lineNumbersById.get(location.id)}`);
      }
      lineNumbersById.set(location.id, row.lineNumber);
      return location;
    },
  });
}
