import { readFileSync } from 'node:fs';
import path from 'node:path';

const fixtureBytes = readFileSync(path.join(__dirname, '../fixtures/page-60x80.jpg'));

/** Returns a valid JPEG. `suffix` follows the image data, so each suffix gives distinct bytes. */
export function createTestJpeg(suffix = '') {
  return new Uint8Array(Buffer.concat([fixtureBytes, Buffer.from(suffix)]));
}
