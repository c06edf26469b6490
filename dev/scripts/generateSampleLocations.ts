// Rewrites functions/data/locations.csv. Run from the repository root:
// npx tsx dev/scripts/generateSampleLocations.ts
import { writeFileSync } from 'node:fs';

import { generateSampleLocationCsv } from '@/dev/seed/sampleLocations';

const DATA_DIRECTORY = 'functions/data';

writeFileSync(`${DATA_DIRECTORY}/locations.csv`, generateSampleLocationCsv(DATA_DIRECTORY));
