import { createDevDependencies } from '@/dev/functions/devDependencies';
import { createApi } from '@/functions/src/createApi';
import { createFirebaseDependencies } from '@/functions/src/dependencies';

import { startLoopbackServer } from './loopbackServer';

// The tests provoke processor faults on purpose, so only unexpected errors are printed.
const logger = { warn: () => undefined, error: console.error };
const firebase = { ...createFirebaseDependencies(), logger };
void startLoopbackServer(createApi({ ...firebase, ...createDevDependencies(firebase) })).then(
  ({ url }) => process.send(url),
);
process.on('disconnect', () => process.exit());
