import { screen, waitFor } from '@testing-library/react-native';

import { addGalleryPages } from '@/__tests__/support/captureInteractions';
import { enterText, pressButton, pressControl } from '@/__tests__/support/interactions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createTestUser } from '@/dev/seed/users';

async function openCaptureForm(overrides = {}) {
  const app = await renderSignedInApp(await createTestUser(), overrides);
  await pressButton('Capture item');
  return app;
}

test('files a donation captured at 21:00 on 2026-12-31 in Los Angeles under 2026', async () => {
  const app = await openCaptureForm({ clock: createFakeClock('2026-12-31T21:00:00-08:00') });

  await addGalleryPages(app, 1);
  await enterText('Amount', '$50');
  await enterText('Charity', 'Food Pantry');
  await pressButton('Save');

  expect(await screen.findByLabelText('Donations in 2026: $50.00')).toBeOnTheScreen();
});

test('adds a page from the camera', async () => {
  const app = await openCaptureForm();
  app.device.camera.photos = [createTestJpeg()];

  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Done');

  expect(await screen.findByText('1 of 5 pages')).toBeOnTheScreen();
});

test('offers the gallery when camera access is denied', async () => {
  const app = await openCaptureForm();
  app.device.camera.isPermissionGranted = false;
  app.device.gallery.images = [createTestJpeg()];

  await pressButton('Camera');
  await pressButton('Use gallery');

  expect(await screen.findByText('1 of 5 pages')).toBeOnTheScreen();
});

test('keeps five of six selected images and states the limit', async () => {
  const app = await openCaptureForm();

  await addGalleryPages(app, 6);

  expect(await screen.findByText(/An item holds up to 5 pages/)).toBeOnTheScreen();
  expect(screen.getByText('5 of 5 pages')).toBeOnTheScreen();
});

test('explains an amount with misplaced separators', async () => {
  await openCaptureForm();

  await enterText('Amount', '1,23,4');
  await pressButton('Save');

  expect(await screen.findByText(/Check the commas and periods/)).toBeOnTheScreen();
});

test('keeps the form when the queue write fails', async () => {
  const app = await openCaptureForm();
  await pressControl('radio', 'Receipt');
  await addGalleryPages(app, 1);
  const { setItem } = app.device.keyValueStore;
  app.device.keyValueStore.setItem = (key, value) =>
    key.includes('/queue/') ? Promise.reject(new Error('SQLITE_FULL')) : setItem(key, value);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText('1 of 5 pages')).toBeOnTheScreen();
});

test('deletes the page files when the user confirms discarding the form', async () => {
  const app = await openCaptureForm();
  await addGalleryPages(app, 2);

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(app.device.documentFiles.bytesByPath.size).toBe(0));
});
