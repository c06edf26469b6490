import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { restartSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import {
  openReturnPdf,
  openReturnStatus,
  renderReturnApp,
} from '@/__tests__/support/renderReturnApp';
import { createPdfBytes } from '@/__tests__/support/testReturns';

const EXPECTED_FILE = {
  uri: expect.stringMatching(/^file:.*\/tax-return-2026\.pdf$/),
  mimeType: 'application/pdf',
};

async function renderReturnPdf(options = {}) {
  const { app } = await renderReturnApp(options);
  await openReturnPdf();
  await screen.findByLabelText('PDF view');
  return app;
}

test('shows the file that the office stored', async () => {
  const pdfBytes = createPdfBytes('Form 1040');

  const { cacheFiles } = (await renderReturnPdf({ pdfBytes })).device;

  const [[path, cachedBytes]] = cacheFiles.bytesByPath;
  expect(pdfBytes.equals(cachedBytes)).toBe(true);
  expect(screen.getByLabelText('PDF view')).toHaveTextContent(cacheFiles.getUri(path));
});

test('opens the PDF from Return status', async () => {
  await renderReturnApp();
  await openReturnStatus();

  await pressButton(/^Open your return/);

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

test('zooms in and out by one step', async () => {
  await renderReturnPdf();

  await pressButton('Zoom in');
  await pressButton('Zoom in');
  await pressButton('Zoom out');

  expect(screen.getByLabelText('PDF view')).toHaveAccessibilityValue({ now: 2 });
});

test('shares the PDF under a name with its tax year', async () => {
  const app = await renderReturnPdf();

  await pressButton('Share');

  expect(app.device.sharing.sharedFiles).toEqual([EXPECTED_FILE]);
});

test('opens one share sheet for a double tap', async () => {
  const app = await renderReturnPdf();
  const shareButton = screen.getByRole('button', { name: 'Share' });

  fireEvent.press(shareButton);
  fireEvent.press(shareButton);

  expect(app.device.sharing.sharedFiles).toHaveLength(1);
});

test('confirms a download', async () => {
  const app = await renderReturnPdf();

  await pressButton('Download');

  expect(await screen.findByText(/^Your return is saved/)).toBeOnTheScreen();
  expect(app.device.sharing.savedFiles).toEqual([EXPECTED_FILE]);
});

test('reports a failed download', async () => {
  const app = await renderReturnPdf();
  jest.spyOn(app.device.sharing, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Download');

  expect(await screen.findByText(/^We couldn't save it there/)).toBeOnTheScreen();
});

test.each([
  ['pdf_damaged', /^The file looks damaged/],
  ['pdf_password_protected', /^The file is protected with a password/],
  ['pdf_viewer_failed', /^This phone couldn't display the file/],
])('explains %s and still shares the file', async (errorCode, expectedText) => {
  const app = await renderReturnPdf();

  fireEvent(screen.getByLabelText('PDF view'), 'error', errorCode);
  await pressButton('Share');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(app.device.sharing.sharedFiles).toEqual([EXPECTED_FILE]);
});

test('opens a cached PDF after an offline restart', async () => {
  const app = await renderReturnPdf();
  await setNetworkState(app, false);

  await restartSignedInApp(app);
  await openReturnPdf();

  expect(await screen.findByLabelText('PDF view')).toBeOnTheScreen();
});

test('loads an uncached PDF when the connection returns', async () => {
  const { app } = await renderReturnApp();
  await screen.findByText('2026 tax return');
  await setNetworkState(app, false);
  await openReturnPdf();
  await screen.findByRole('heading', { name: "You're offline" });

  await setNetworkState(app, true);

  expect(await screen.findByLabelText('PDF view')).toBeOnTheScreen();
});

test('says that the office has not added the PDF', async () => {
  await renderReturnApp({ pdfBytes: null });

  await openReturnPdf();

  expect(await screen.findByText("Your copy isn't ready yet")).toBeOnTheScreen();
});
