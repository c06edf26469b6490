import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { bytesByUri } from '@/__tests__/support/inMemoryFileSystem';
import { createDocumentPicker } from '@/device/documentPicker';
import { consumeTemporaryFile } from '@/device/fileStore';
import { gallery } from '@/device/gallery';

jest.mock('expo-file-system', () => jest.requireActual('@/__tests__/support/inMemoryFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };

function selectThreeByteDocument(reportedSize) {
  bytesByUri.set('file:///cache/w2.pdf', Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/w2.pdf', size: reportedSize }],
  });
}

test('pickPdf returns a file of exactly maxByteCount', async () => {
  selectThreeByteDocument(3);

  expect(await createDocumentPicker(consumeTemporaryFile).pickPdf(3)).toEqual({
    status: 'picked',
    bytes: Uint8Array.of(1, 2, 3),
  });
});

test.each([3, undefined])(
  'pickPdf deletes an oversized file of reported size %s without reading it',
  async (reportedSize) => {
    selectThreeByteDocument(reportedSize);
    const consumeFile = jest.fn();

    expect(await createDocumentPicker(consumeFile).pickPdf(2)).toEqual({ status: 'too_large' });
    expect(consumeFile).not.toHaveBeenCalled();
    expect(bytesByUri.size).toBe(0);
  },
);

test('pickPdf reports a cancelled selection', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await createDocumentPicker(jest.fn()).pickPdf(3)).toEqual({ status: 'cancelled' });
});

test.each([
  [['a', 'b'], { assets: [{ uri: 'a' }, { uri: 'b' }] }],
  [[], CANCELLED_RESULT],
])('pickImages returns %j for the result %j', async (expectedUris, result) => {
  launchImageLibraryAsync.mockResolvedValue(result);

  expect(await gallery.pickImages(5)).toEqual(expectedUris);
});

test.each([
  [['a'], { assets: [{ uri: 'a' }] }],
  [[], { code: 'ERR_PICKER', message: 'The picker failed' }],
  [[], null],
])('takePendingImages returns %j for the result %j', async (expectedUris, result) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await gallery.takePendingImages()).toEqual(expectedUris);
});
