import { readdirSync, readFileSync } from 'node:fs';

import {
  createRulesClients,
  expectDenied,
  writeServerDocument,
} from '@/__tests__/support/rulesEnvironment';

/** profile.test.ts and items.test.ts cover these. */
const OWNER_COLLECTION_IDS = ['users', 'items'];

/** `{userId}` is the id of the client that would own the document. */
const SERVER_ONLY_PATHS = [
  'blobs/page-{userId}/chunks/0',
  'blobs/{userId}',
  'creditLedgers/{userId}',
  'customers/{userId}',
  'customers/{userId}/returns/federal-2026',
  'linkAttempts/{userId}',
  'linkCodes/{userId}',
  'offices/{userId}',
  'offices/{userId}/reservations/2027-03-15T13:00:00.000Z',
  'signInAttempts/{userId}',
  'users/{userId}/appointments/appointment-1',
  'users/{userId}/estimates/estimate-1',
  'users/{userId}/itemTombstones/item-1',
  'users/{userId}/locks/booking',
  'users/{userId}/pages/page-1',
];

/** Captures a path literal. Any other argument is captured as source text, and matches no id. */
const FIRESTORE_PATH_PATTERN = /(?:\.collection|firestore\s*\.doc)\(\s*['`]?([^'`)]+)/g;

function listServerCollectionIds() {
  return readdirSync('functions/src', { recursive: true })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(`functions/src/${fileName}`, 'utf8'))
    .flatMap((source) => [...source.matchAll(FIRESTORE_PATH_PATTERN)])
    .flatMap(([, path]) => path.split('/').filter((_segment, index) => index % 2 === 0));
}

test('the rules tests cover every collection that the functions use', () => {
  const serverOnlyIds = SERVER_ONLY_PATHS.map((path) => path.split('/').at(-2));

  expect(new Set(listServerCollectionIds())).toEqual(
    new Set([...OWNER_COLLECTION_IDS, ...serverOnlyIds]),
  );
});

test('the rules tests cover every collection that the rules match', () => {
  const matchedPaths = readFileSync('firestore.rules', 'utf8').match(/(?<=match \/)\S+/g);

  expect(matchedPaths.map((path) => path.replace(/\/\{\w+\}$/, ''))).toEqual([
    'databases/{database}/documents',
    ...OWNER_COLLECTION_IDS,
  ]);
});

test.each(SERVER_ONLY_PATHS)('no client can read, list or write %s', async (pathTemplate) => {
  const { userId, ...clients } = createRulesClients();
  const path = pathTemplate.replace('{userId}', userId);
  const data = { userId, link: { userId, role: 'cardholder' } };
  await writeServerDocument(path, data);

  for (const client of Object.values(clients)) {
    const reference = client.doc(path);
    await expectDenied(reference.get());
    await expectDenied(reference.parent.where('userId', '==', userId).get());
    await expectDenied(reference.parent.add(data));
    await expectDenied(reference.update(data));
    await expectDenied(reference.delete());
  }
});

test.each(OWNER_COLLECTION_IDS)('no user can query the collection group %s', (collectionId) =>
  expectDenied(createRulesClients().owner.collectionGroup(collectionId).get()),
);
