import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildLocationCsv } from '@/__tests__/support/locationCsv';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'taxwren-csv-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runValidation(filePath) {
  const nodeArguments = ['--import', 'tsx', 'functions/scripts/validateLocations.ts', filePath];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

test('exits with 0 for the bundled directory', () => {
  expect(runValidation('functions/data/locations.csv').status).toBe(0);
});

test('exits with 1 and prints the line number and cause of an invalid row', () => {
  const filePath = path.join(temporaryDirectory, 'locations.csv');
  writeFileSync(filePath, buildLocationCsv([{}, { latitude: '' }]));

  expect(runValidation(filePath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('line 3: latitude is empty'),
  });
});
