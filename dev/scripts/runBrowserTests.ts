import { build } from 'esbuild';

import { DEV_FUNCTIONS_BUILD_OPTIONS, runWithEmulators } from './emulators';

async function runBrowserTests(): Promise<void> {
  await build(DEV_FUNCTIONS_BUILD_OPTIONS);
  process.exitCode = await runWithEmulators(
    ['auth', 'firestore', 'functions'],
    '(cd dev && expo export --clear --platform web --no-minify) && playwright test',
  );
}

void runBrowserTests();
