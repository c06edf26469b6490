import { context } from 'esbuild';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';

import { DEV_FUNCTIONS_BUILD_OPTIONS, runWithEmulators } from './emulators';

async function startDevelopment(): Promise<void> {
  const isLan = process.argv.includes('--lan');
  const clientFlag = process.argv.includes('--dev-client') ? '--dev-client' : '--go';
  const functionsBuild = await context(DEV_FUNCTIONS_BUILD_OPTIONS);
  await functionsBuild.rebuild();
  await functionsBuild.watch();
  process.exitCode = await runWithEmulators(
    ['auth', 'firestore', 'functions'],
    `tsx dev/scripts/seedEmulators.ts && expo start dev ${clientFlag} ${isLan ? '--lan' : '--localhost'}`,
    isLan ? '0.0.0.0' : LOOPBACK_HOST,
  );
  await functionsBuild.dispose();
}

void startDevelopment();
