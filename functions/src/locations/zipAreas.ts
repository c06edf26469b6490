import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import type { Coordinates } from '@/domain/locations/location';
import { parseZipCode, validateZipCode } from '@/domain/zipCode';
import { HttpError } from '@/functions/src/http/httpError';

import { memoize } from './memoize';

export interface ZipArea {
  zipCode: string;
  /** Such as "New Haven, CT". */
  cityName: string;
  center: Coordinates;
}

type ZipRow = Record<'zip' | 'latitude' | 'longitude' | 'city' | 'state', string>;

export const loadZipAreas = memoize((dataDirectory): Map<string, ZipArea> => {
  const bytes = readFileSync(path.join(dataDirectory, 'zip-coordinates.csv'));
  const areas = parse<ZipRow>(bytes, { columns: true }).map((row) => ({
    zipCode: row.zip,
    cityName: `${row.city}, ${row.state}`,
    center: { lat: Number(row.latitude), lng: Number(row.longitude) },
  }));
  return new Map(areas.map((area) => [area.zipCode, area]));
});

export function getZipArea(dataDirectory: string, zipText: string): ZipArea {
  const area = loadZipAreas(dataDirectory).get(parseZipCode(zipText) ?? '');
  if (area) return area;
  const errorCode = validateZipCode(zipText);
  throw errorCode
    ? new HttpError(400, errorCode, `zipCode (${zipText}) is not a ZIP or ZIP+4 code`)
    : new HttpError(404, 'zip_unknown', `zipCode (${zipText}) is not in the ZIP code table`);
}
