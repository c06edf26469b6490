import { printToFileAsync } from 'expo-print';

import { bytesByUri } from '@/__tests__/support/inMemoryFileSystem';
import { printer } from '@/device/printer';

jest.mock('expo-file-system', () => jest.requireActual('@/__tests__/support/inMemoryFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('returns the PDF and leaves no copy in the cache directory', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    bytesByUri.set('file:///cache/print.pdf', Buffer.from(html));
    return { uri: 'file:///cache/print.pdf' };
  });

  expect(String(await printer.renderPdf('<p>Receipt</p>'))).toBe('<p>Receipt</p>');
  expect(bytesByUri.size).toBe(0);
});
