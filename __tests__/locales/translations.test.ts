import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildTranslation } from '@/locales/i18n';

/** Returns each key's path, followed by the placeholders in its text. */
function listKeySignatures(node, prefix = '') {
  if (typeof node === 'string') return [`${prefix} ${[...new Set(node.match(/{{\w+}}/g))].sort()}`];
  return Object.entries(node)
    .flatMap(([key, child]) => listKeySignatures(child, `${prefix}.${key}`))
    .sort();
}

function listThrownErrorCodes(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(/new (?:HttpError\(\s*\d+,|AppError\()\s*'(\w+)'/g)])
    .map((match) => match[1]);
}

test('English and Spanish have the same keys and placeholders', () => {
  expect(listKeySignatures(buildTranslation('es'))).toEqual(
    listKeySignatures(buildTranslation('en')),
  );
});

test.each(['functions/src', 'services', 'hooks'])(
  'every error code thrown in %s has a translation',
  (directory) => {
    const { errors } = buildTranslation('en');

    expect(listThrownErrorCodes(directory).filter((code) => !(code in errors))).toEqual([]);
  },
);
