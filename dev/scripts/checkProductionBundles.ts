import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getAndroidBytecodeBytes, hasAsset, MAX_ANDROID_BYTECODE_BYTES } from './exportedApp';

const PDF_VIEWER_PATH = 'assets/pdf-viewer.html';
const DEV_SOURCE_PATTERN = /^[./]*(dev|__tests__|benchmarks)\//;

function listAppSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources as string[],
    );
}

/** esbuild precedes each bundled module with a comment that holds its path. */
function listFunctionSources(): string[] {
  return readFileSync('functions/lib/index.js', 'utf8').match(/(?<=^\/\/ )\S+$/gm) ?? [];
}

const sourcesByBundle = {
  ios: listAppSources('ios'),
  android: listAppSources('android'),
  functions: listFunctionSources(),
};

for (const [bundleName, sources] of Object.entries(sourcesByBundle)) {
  if (!sources.some((source) => /^[./]*domain\//.test(source))) {
    throw new Error(
      `The ${bundleName} bundle lists no source under domain/, so its paths cannot be checked`,
    );
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${bundleName} bundle holds ${devSources.join(', ')}`);
  console.log(`${bundleName}: ${sources.length} modules, none from dev/`);
}

for (const platform of ['ios', 'android']) {
  if (!hasAsset(platform, PDF_VIEWER_PATH)) {
    throw new Error(`The ${platform} export lacks the asset ${PDF_VIEWER_PATH}`);
  }
  console.log(`${platform}: ${PDF_VIEWER_PATH} is an asset`);
}

const bytecodeBytes = getAndroidBytecodeBytes();
if (bytecodeBytes > MAX_ANDROID_BYTECODE_BYTES) {
  throw new Error(
    `The Android bytecode (${bytecodeBytes} bytes) exceeds ${MAX_ANDROID_BYTECODE_BYTES} bytes`,
  );
}
console.log(`android: ${bytecodeBytes} of ${MAX_ANDROID_BYTECODE_BYTES} bytes of bytecode`);
