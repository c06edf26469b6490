import { runCommand, runWithEmulators } from './emulators';

function quoteShellArgument(argument: string): string {
  return `'${argument.replaceAll("'", `'\\''`)}'`;
}

/** With FIRESTORE_EMULATOR_HOST set, uses the emulators that are already running. */
async function runTests(): Promise<void> {
  const jestArguments = process.argv.slice(2);
  process.exitCode = process.env.FIRESTORE_EMULATOR_HOST
    ? await runCommand('jest', jestArguments)
    : await runWithEmulators(
        ['auth', 'firestore'],
        `jest ${jestArguments.map(quoteShellArgument).join(' ')}`,
      );
}

void runTests();
