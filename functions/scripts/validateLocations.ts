import { readFileSync } from 'node:fs';

import { parseLocationCsv } from '@/functions/src/locations/csv/locationCsv';

const filePath = process.argv[2] ?? 'data/locations.csv';

try {
  const locations = parseLocationCsv(readFileSync(filePath, 'utf8'));
  const sampleCount = locations.filter((location) => location.isSample).length;
  process.stdout.write(
    `${filePath}: ${locations.length} locations, ${sampleCount} of them samples\n`,
  );
} catch (error) {
  console.error(`${filePath} is invalid:\n${(error as Error).message}`);
  process.exitCode = 1;
}
