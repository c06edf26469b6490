import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sharing } from '@/device/sharing';

const PDF_URI = 'file:///cache/tax-return-2026.pdf';
const MIME_TYPE = 'application/pdf';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// A file's content is its URI.
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: function createFile(uri) {
    return { name: uri.split('/').at(-1), bytes: async () => Buffer.from(uri) };
  },
}));

beforeEach(() => {
  shareAsync.mockReset().mockImplementation(async (uri) => {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  });
});
afterEach(() => jest.restoreAllMocks());

test('shares a file with its MIME type', async () => {
  await sharing.shareFile(PDF_URI, MIME_TYPE);

  expect(shareAsync).toHaveBeenCalledWith(PDF_URI, { mimeType: MIME_TYPE });
});

test('shares text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Receipt');

  expect(share).toHaveBeenCalledWith({ message: 'Receipt' });
});

test('saves through the share sheet on iOS, with an unknown outcome', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await sharing.saveFile(PDF_URI, MIME_TYPE)).toBe(false);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

describe('saveFile on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  function mockPickedDirectory() {
    const outputFile = { write: jest.fn(), delete: jest.fn() };
    const createFile = jest.fn(() => outputFile);
    Directory.pickDirectoryAsync.mockResolvedValue({ createFile });
    return { createFile, outputFile };
  }

  test('copies the file to the picked directory', async () => {
    const { createFile, outputFile } = mockPickedDirectory();

    expect(await sharing.saveFile(PDF_URI, MIME_TYPE)).toBe(true);
    expect(createFile).toHaveBeenCalledWith('tax-return-2026.pdf', MIME_TYPE);
    expect(outputFile.write).toHaveBeenCalledWith(Buffer.from(PDF_URI));
  });

  test('deletes the output file after a failed write', async () => {
    const { outputFile } = mockPickedDirectory();
    outputFile.write.mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(sharing.saveFile(PDF_URI, MIME_TYPE)).rejects.toThrow('ENOSPC');
    expect(outputFile.delete).toHaveBeenCalledTimes(1);
  });

  test('resolves to false when the picker is cancelled', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

    expect(await sharing.saveFile(PDF_URI, MIME_TYPE)).toBe(false);
  });

  test('rejects when the picker fails', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity found'));

    await expect(sharing.saveFile(PDF_URI, MIME_TYPE)).rejects.toThrow('No activity found');
  });
});
