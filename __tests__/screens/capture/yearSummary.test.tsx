import { act, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { openItemList, waitForSharedFile } from '@/__tests__/support/captureInteractions';
import { pressButton } from '@/__tests__/support/interactions';
import { setNetworkState } from '@/__tests__/support/renderApp';

async function openSummary() {
  const date = '2026-06-01';
  const { app } = await openItemList([
    { date, kind: 'donation', category: 'goods', charityName: 'Thrift', amountCents: 600_00 },
    { date, kind: 'receipt', category: 'medical', amountCents: 200_00 },
    { date, kind: 'document', category: 'w2' },
  ]);
  await pressButton('2026 summary');
  return app;
}

test('shows the totals by kind, category and charity', async () => {
  await openSummary();

  expect(await screen.findByRole('img', { name: /^Chart of \$800\.00/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Donations in 2026: $600.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Medical · 25%, $200.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Thrift, $600.00')).toBeOnTheScreen();
});

test('shows the records that $600 in goods requires', async () => {
  await openSummary();

  expect(await screen.findByText("1 gift needs the charity's letter")).toBeOnTheScreen();
  expect(screen.getByText('Form 8283')).toBeOnTheScreen();
});

test('shares the year as one ZIP', async () => {
  const app = await openSummary();

  await pressButton('Export 2026');

  const { bytes, ...file } = await waitForSharedFile(app);
  expect(file).toEqual({ name: 'Taxwren-2026.zip', mimeType: 'application/zip' });
  expect(Object.keys(unzipSync(bytes))).toHaveLength(5);
});

test('shares nothing when a page cannot be downloaded', async () => {
  const app = await openSummary();
  await setNetworkState(app, false);

  await pressButton('Export 2026');

  expect(await screen.findByText(/We couldn't connect/)).toBeOnTheScreen();
  expect(app.device.sharing.sharedFiles).toEqual([]);
});

test('shares nothing after the user cancels the export', async () => {
  const app = await openSummary();
  let finishRendering;
  app.device.printer.renderPdf = () => new Promise((resolve) => (finishRendering = resolve));
  await pressButton('Export 2026');
  await waitFor(() => expect(finishRendering).toBeDefined());

  await pressButton('Cancel');
  await act(async () => finishRendering(new Uint8Array(1)));

  expect(await screen.findByRole('button', { name: 'Export 2026' })).toBeOnTheScreen();
  expect(app.device.sharing.sharedFiles).toEqual([]);
});
