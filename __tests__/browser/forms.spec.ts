import { expect } from '@playwright/test';

import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestUser } from '@/dev/seed/users';

import { test, toJpegFile } from './preview';

/** The space that a keyboard leaves on a small phone. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 320 };

test.beforeEach(async ({ preview }) => {
  await preview.signIn(await createTestUser());
  await preview.pressButton('Capture item');
});

test('keeps the focused field above the footer when the viewport shrinks', async ({
  page,
  preview,
}) => {
  const noteInput = preview.findControl('textbox', 'Note (optional)');
  await noteInput.click();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(noteInput).toBeInViewport({ ratio: 1 });
  await expect(preview.findControl('button', 'Save')).toBeInViewport({ ratio: 1 });
});

test('scrolls to the first invalid field after a blocked submit', async ({ page, preview }) => {
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  await preview.enterText('Note (optional)', 'Winter coats');
  const galleryButton = preview.findControl('button', 'Gallery');
  await expect(galleryButton).not.toBeInViewport();

  await preview.pressButton('Save');

  await expect(galleryButton).toBeInViewport();
});

test("shows the invalid field's whole error above the footer on a small screen", async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.chooseFiles('Gallery', [toJpegFile(createTestJpeg())]);
  await preview.enterText('Amount', '50');

  await preview.pressButton('Save');

  await expect(page.getByText("Enter the charity's name.", { exact: true })).toBeInViewport({
    ratio: 1,
  });
});
