import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Location } from '@/domain/locations/location';
import type { OpeningPeriod } from '@/domain/locations/openingHours';
import { HttpError } from '@/functions/src/http/httpError';

import { parseLocationCsv } from './csv/locationCsv';
import { createLocationIndex, type LocationIndex } from './locationIndex';
import { memoize } from './memoize';

/** The CSV parser requires these fields of an office. */
export interface Office extends Location {
  hours: OpeningPeriod[];
  timeZone: string;
}

interface LocationDirectory {
  index: LocationIndex;
  officesById: Map<string, Office>;
}

function isOffice(location: Location): location is Office {
  return location.kind === 'office';
}

/** Reads the file on first use, so a cold start for any other route does not parse it. */
export const loadLocationDirectory = memoize((dataDirectory): LocationDirectory => {
  const locations = parseLocationCsv(
    readFileSync(path.join(dataDirectory, 'locations.csv'), 'utf8'),
  );
  return {
    index: createLocationIndex(locations),
    officesById: new Map(locations.filter(isOffice).map((office) => [office.id, office])),
  };
});

export function findOffice(dataDirectory: string, officeId: string): Office | undefined {
  return loadLocationDirectory(dataDirectory).officesById.get(officeId);
}

export function getOffice(dataDirectory: string, officeId: string): Office {
  const office = findOffice(dataDirectory, officeId);
  if (!office) {
    throw new HttpError(404, 'office_not_found', `officeId (${officeId}) is not in the directory`);
  }
  return office;
}
