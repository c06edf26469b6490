import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';

export const MAX_ANDROID_BYTECODE_BYTES = 5_000_000;

interface PlatformFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readPlatformFiles(platform: string): PlatformFiles {
  const metadataJson = readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8');
  return JSON.parse(metadataJson).fileMetadata[platform];
}

export function getAndroidBytecodeBytes(): number {
  return statSync(path.join(EXPORT_DIRECTORY, readPlatformFiles('android').bundle)).size;
}

/** Returns whether the export for `platform` has an asset with the content of `sourcePath`. */
export function hasAsset(platform: string, sourcePath: string): boolean {
  const sourceBytes = readFileSync(sourcePath);
  return readPlatformFiles(platform).assets.some((asset) =>
    readFileSync(path.join(EXPORT_DIRECTORY, asset.path)).equals(sourceBytes),
  );
}
