import { isBuiltin } from 'node:module';

import { build } from 'esbuild';

import { dependencies } from '@/functions/package.json';

// Only functions/ is deployed, so a package that the workspace root supplies would be missing.
test('functions/package.json declares exactly the packages that the bundle imports', async () => {
  const { metafile } = await build({
    entryPoints: ['functions/src/index.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
  });

  const packageNames = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);

  expect([...new Set(packageNames)].sort()).toEqual(Object.keys(dependencies).sort());
});
