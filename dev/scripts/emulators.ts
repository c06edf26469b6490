import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';

import type { BuildOptions } from 'esbuild';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulatorSettings';
import firebaseConfig from '@/firebase.json';

/** In the repository root, because the Firebase CLI reads no file outside its config's directory. */
const CONFIG_PATH = 'firebase.emulators.json';

/** Keeps the Firebase tools from probing the cloud metadata server and checking for updates. */
const TOOL_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  EXPO_NO_TELEMETRY: '1',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // The Functions emulator otherwise starts one process for every concurrent request.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
};

export const DEV_FUNCTIONS_BUILD_OPTIONS: BuildOptions = {
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/lib/index.js',
  bundle: true,
  platform: 'node',
  packages: 'external',
};

/** Resolves to the exit code. Ctrl-C reaches the child directly, and this process waits for it. */
export async function runCommand(command: string, commandArguments: string[]): Promise<number> {
  process.on('SIGINT', () => undefined);
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...TOOL_ENVIRONMENT },
  });
  const [exitCode] = await once(child, 'exit').catch((error: Error) => {
    throw new Error(`Cannot start ${command}. See the prerequisites in README.md.`, {
      cause: error,
    });
  });
  return exitCode ?? 1;
}

/** Starts the emulators, runs `shellCommand`, stops them, and resolves to the exit code. */
export function runWithEmulators(
  emulatorNames: (keyof typeof EMULATOR_PORTS)[],
  shellCommand: string,
  host = LOOPBACK_HOST,
): Promise<number> {
  const emulators = Object.fromEntries(
    emulatorNames.map((name) => [name, { host, port: EMULATOR_PORTS[name] }]),
  );
  const config = {
    firestore: firebaseConfig.firestore,
    functions: { source: 'dev/functions', runtime: firebaseConfig.functions.runtime },
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  };
  writeFileSync(CONFIG_PATH, JSON.stringify(config));
  return runCommand('firebase', [
    'emulators:exec',
    '--log-verbosity=QUIET',
    `--config=${CONFIG_PATH}`,
    `--project=${PROJECT_ID}`,
    `--only=${emulatorNames.join(',')}`,
    shellCommand,
  ]);
}
