import { screen } from '@testing-library/react-native';

import {
  openCaptureForm,
  openStoredItem,
  waitForSharedFile,
  waitForStoredItems,
} from '@/__tests__/support/captureInteractions';
import { enterText, pressButton, pressControl } from '@/__tests__/support/interactions';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestPdfBytes } from '@/__tests__/support/testPdfBytes';
import { MAX_PAGE_BYTES } from '@/domain/items/page';

test('saves a document with an imported PDF', async () => {
  const { app, user } = await openCaptureForm();
  app.device.documentPicker.file = createTestPdfBytes();

  await pressControl('radio', 'Document');
  await pressButton('PDF file');
  await pressButton('Save');

  await waitForStoredItems(user, [
    { pageMimeType: 'application/pdf', pageIds: [expect.any(String)] },
  ]);
});

test.each([
  ['an oversized PDF', /larger than 3 MB/, createTestPdfBytes(MAX_PAGE_BYTES + 1)],
  ['a JPEG named as a PDF', /isn't a PDF/, createTestJpeg()],
])('names the cause and keeps the form for %s', async (_description, expectedText, bytes) => {
  const { app } = await openCaptureForm();
  await enterText('Charity', 'Food Pantry');
  app.device.documentPicker.file = bytes;

  await pressButton('PDF file');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Food Pantry')).toBeOnTheScreen();
});

test('opens an imported PDF in the PDF viewer', async () => {
  const { item } = await openStoredItem({}, [createTestPdfBytes()]);

  await pressButton('PDF document');

  expect(await screen.findByLabelText('PDF view')).toHaveTextContent(new RegExp(item.pageIds[0]));
});

test('shares an imported PDF unchanged', async () => {
  const { app } = await openStoredItem({}, [createTestPdfBytes()]);

  await pressButton('Share as PDF');

  expect([...(await waitForSharedFile(app)).bytes]).toEqual([...createTestPdfBytes()]);
});
