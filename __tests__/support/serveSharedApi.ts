import { createDevDependencies } from '@/dev/functions/devDependencies';
import { createApi } from '@/functions/src/createApi';
import { createFirebaseDependencies } from '@/functions/src/dependencies';

import { startLoopbackServer } from './loopbackServer';

const firebase = createFirebaseDependencies();
void startLoopbackServer(createApi({ ...firebase, ...createDevDependencies(firebase) })).then(
  ({ url }) => process.send(url),
);
process.on('disconnect', () => process.exit());
