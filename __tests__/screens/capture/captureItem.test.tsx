import { screen, waitFor } from '@testing-library/react-native';

import { addGalleryPages, openCaptureForm } from '@/__tests__/support/captureInteractions';
import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
} from '@/__tests__/support/interactions';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createFakeClock } from '@/dev/fakes/fakeClock';

test('files a donation captured at 21:00 on 2026-12-31 in Los Angeles under 2026', async () => {
  const { app } = await openCaptureForm({ clock: createFakeClock('2026-12-31T21:00:00-08:00') });

  await addGalleryPages(app, 1);
  await enterText('Amount', '$50');
  await enterText('Charity', 'Food Pantry');
  await pressButton('Save');

  expect(await screen.findByLabelText('Donations in 2026: $50.00')).toBeOnTheScreen();
});

test('adds a page from the camera', async () => {
  const { app } = await openCaptureForm();
  app.device.camera.photos = [createTestJpeg()];

  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Done');

  expect(await screen.findByText('1 of 5 pages')).toBeOnTheScreen();
});

test('offers the gallery when camera access is denied', async () => {
  const { app } = await openCaptureForm();
  app.device.camera.isPermissionGranted = false;
  app.device.gallery.images = [createTestJpeg()];

  await pressButton('Camera');
  await pressButton('Use gallery');

  expect(await screen.findByText('1 of 5 pages')).toBeOnTheScreen();
});

test('keeps five of six selected images and states the limit', async () => {
  const { app } = await openCaptureForm();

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
  const { app } = await openCaptureForm();
  await pressControl('radio', 'Receipt');
  await addGalleryPages(app, 1);
  const { setItem } = app.device.keyValueStore;
  app.device.keyValueStore.setItem = (key, value) =>
    key.includes('/queue/') ? Promise.reject(new Error('SQLITE_FULL')) : setItem(key, value);

  await pressButton('Save');

  expect(
    await screen.findByRole('alert', { name: /couldn't save to this phone/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 of 5 pages')).toBeOnTheScreen();
});

test('deletes the page files when the user confirms discarding the form', async () => {
  const { app } = await openCaptureForm();
  await addGalleryPages(app, 2);

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(app.device.documentFiles.bytesByPath.size).toBe(0));
});

test('selects the previous tax year for a W-2 dated in January, and says so', async () => {
  await openCaptureForm({ clock: createFakeClock('2027-01-20T12:00:00-08:00') });

  await pressControl('radio', 'Document');
  await pressControl('radio', 'W-2');

  expect(await screen.findByText(/so we chose 2026/)).toBeOnTheScreen();
});

test('files an item under the selected tax year', async () => {
  const { app } = await openCaptureForm({ clock: createFakeClock('2027-01-20T12:00:00-08:00') });
  await pressControl('radio', 'Receipt');
  await addGalleryPages(app, 1);
  await enterText('Amount (optional)', '12');

  await selectOption('Tax year', '2025');
  await pressButton('Save');

  expect(await screen.findByLabelText('Receipts in 2025: $12.00')).toBeOnTheScreen();
});

test('does not flag a $250 gift whose acknowledgment the user has', async () => {
  const { app } = await openCaptureForm();
  await addGalleryPages(app, 1);
  await enterText('Amount', '250');
  await enterText('Charity', 'Food Pantry');

  await pressControl('radio', 'I have it');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Food Pantry, .*saved$/)).toBeOnTheScreen();
});
