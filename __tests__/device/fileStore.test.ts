import { bytesByUri, Directory } from '@/__tests__/support/inMemoryFileSystem';
import { createFileStore } from '@/device/fileStore';

jest.mock('expo-file-system', () => jest.requireActual('@/__tests__/support/inMemoryFileSystem'));

const files = createFileStore(new Directory('file:///documents'));

beforeEach(async () => {
  bytesByUri.clear();
  await files.writeBytes('pages/a.jpg', Uint8Array.of(1));
});

test('resolves a path against the root directory', () => {
  expect(files.getUri('pages/a.jpg')).toBe('file:///documents/pages/a.jpg');
});

test('replaces a file and leaves no temporary file', async () => {
  await files.writeBytes('pages/a.jpg', Uint8Array.of(2));

  expect(await files.readBytes('pages/a.jpg')).toEqual(Uint8Array.of(2));
  expect(await files.listFileNames('pages')).toEqual(['a.jpg']);
});

test('appends to a file', async () => {
  await files.appendBytes('pages/a.jpg', Uint8Array.of(2));

  expect(await files.readBytes('pages/a.jpg')).toEqual(Uint8Array.of(1, 2));
});

test('lists no names for a missing directory', async () => {
  expect(await files.listFileNames('missing')).toEqual([]);
});

test.each([
  ['deleteFile', 'pages/a.jpg'],
  ['deleteDirectory', 'pages'],
])('%s is idempotent', async (methodName, path) => {
  await files[methodName](path);
  await files[methodName](path);

  expect(await files.hasFile('pages/a.jpg')).toBe(false);
});
