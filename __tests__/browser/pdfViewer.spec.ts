import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import {
  generateCheckMarkPdf,
  generateEmptyPdf,
  generateNumberedPdf,
  generatePasswordProtectedPdf,
  generateScannedPdf,
  generateTruncatedPdf,
} from '@/__tests__/support/generatedPdfs';

test.use({ offline: true, isMobile: true, hasTouch: true, deviceScaleFactor: 2 });

/** Loads the viewer as Android's WebView does. Returns the array that collects its events. */
async function loadViewer(page) {
  const events = [];
  await page.exposeFunction('recordEvent', (message) => events.push(JSON.parse(message)));
  await page.evaluate(() => {
    window.ReactNativeWebView = { postMessage: window.recordEvent };
  });
  await page.setContent(readFileSync('assets/pdf-viewer.html', 'utf8'));
  await expect.poll(() => events).toContainEqual({ type: 'ready' });
  return events;
}

function sendCommand(page, command) {
  return page.evaluate(
    (data) => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(command),
  );
}

async function openPdf(page, bytes) {
  const events = await loadViewer(page);
  await sendCommand(page, { type: 'open', base64: Buffer.from(bytes).toString('base64') });
  return events;
}

function countDarkPixels(canvasLocator) {
  return canvasLocator.evaluate((canvas) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((value, index) => index % 4 === 0 && value < 128).length;
  });
}

function getCanvasWidth(page) {
  return page.locator('canvas').evaluate((canvas) => canvas.width);
}

test('renders every page with its text for screen readers', async ({ page }) => {
  await openPdf(page, await generateNumberedPdf(5));

  for (const pageIndex of [0, 1, 2, 3, 4]) {
    const pageElement = page.locator('section').nth(pageIndex);
    await pageElement.scrollIntoViewIfNeeded();
    await expect(pageElement.locator('canvas')).toHaveText(`Page ${pageIndex + 1}`);
    expect(await countDarkPixels(pageElement.locator('canvas'))).toBeGreaterThan(1000);
  }
});

test('loads the check mark font without a network', async ({ page }) => {
  const consoleMessages = [];
  page.on('console', (message) => consoleMessages.push(message.text()));

  await openPdf(page, await generateCheckMarkPdf());

  expect(await countDarkPixels(page.locator('canvas'))).toBeGreaterThan(500);
  expect(consoleMessages).not.toContainEqual(expect.stringMatching(/font|not bundled/i));
});

test('decodes a scanned image without a network', async ({ page }) => {
  await openPdf(page, await generateScannedPdf());

  expect(await countDarkPixels(page.locator('canvas'))).toBeGreaterThan(100_000);
});

test('releases the canvases of distant pages', async ({ page }) => {
  await openPdf(page, await generateNumberedPdf(60));
  await expect(page.locator('canvas').first()).toHaveText('Page 1');

  await page.locator('section').last().scrollIntoViewIfNeeded();

  await expect(page.locator('canvas')).toHaveText(['Page 58', 'Page 59', 'Page 60']);
});

test('reports the last page at the end of the document', async ({ page }) => {
  const events = await openPdf(page, await generateNumberedPdf(4));

  await page.locator('section').nth(3).scrollIntoViewIfNeeded();

  await expect.poll(() => events.at(-1).position).toEqual({ pageNumber: 4, pageCount: 4 });
});

test('doubles the resolution at a zoom of 2', async ({ page }) => {
  await openPdf(page, await generateNumberedPdf(1));
  const initialWidth = await getCanvasWidth(page);

  await sendCommand(page, { type: 'zoom', zoom: 2 });

  await expect.poll(async () => (await getCanvasWidth(page)) / initialWidth).toBeCloseTo(2, 1);
});

test('raises the resolution after a pinch, up to the canvas limit', async ({ page, context }) => {
  await openPdf(page, await generateNumberedPdf(1));
  await expect(page.locator('canvas')).toBeVisible();
  const session = await context.newCDPSession(page);

  await session.send('Emulation.setPageScaleFactor', { pageScaleFactor: 5 });

  await expect.poll(() => getCanvasWidth(page)).toBe(2153);
});

for (const [description, generatePdf, errorCode] of [
  ['a truncated file', generateTruncatedPdf, 'pdf_damaged'],
  ['a file without pages', generateEmptyPdf, 'pdf_damaged'],
  ['a password-protected file', generatePasswordProtectedPdf, 'pdf_password_protected'],
]) {
  test(`reports ${errorCode} for ${description}`, async ({ page }) => {
    const events = await openPdf(page, await generatePdf());

    await expect.poll(() => events.at(-1)).toEqual({ type: 'error', errorCode });
  });
}

test('reports pdf_viewer_failed when pdf.js did not load', async ({ page }) => {
  const events = await loadViewer(page);
  await page.evaluate(() => delete window.pdfjsLib);

  await sendCommand(page, { type: 'open', base64: '' });

  await expect.poll(() => events.at(-1).errorCode).toBe('pdf_viewer_failed');
});
