import { screen } from '@testing-library/react-native';

import {
  addGalleryPages,
  openCaptureForm,
  openItemList,
  openStoredItem,
  saveReceipt,
  waitForStoredItems,
} from '@/__tests__/support/captureInteractions';
import { enterText, pressButton } from '@/__tests__/support/interactions';
import { restartSignedInApp } from '@/__tests__/support/renderApp';
import { submitUnlockPassword, suspendApp } from '@/__tests__/support/sessionInteractions';
import { createTestJpeg } from '@/__tests__/support/testJpeg';

test('a draft survives process death while the camera is open', async () => {
  const { app, user } = await openCaptureForm();
  await enterText('Amount', '50');
  await enterText('Charity', 'Food Pantry');
  app.device.camera.photos = [createTestJpeg()];
  await pressButton('Camera');
  await pressButton('Take photo');
  await screen.findAllByText('1 of 5 pages');

  await restartSignedInApp(app);
  await pressButton(/^Captured items, .*unfinished item/);
  await pressButton('Continue');
  await pressButton('Save');

  await waitForStoredItems(user, [{ charityName: 'Food Pantry', pageIds: [expect.any(String)] }]);
});

test('imports the images that were selected while Android destroyed the activity', async () => {
  const { app } = await openItemList([]);
  app.device.gallery.pendingImages = [createTestJpeg('1'), createTestJpeg('2')];

  await pressButton('Capture item');

  expect(await screen.findByText('2 of 5 pages')).toBeOnTheScreen();
});

test('an unsaved edit survives a restart', async () => {
  const { app } = await openStoredItem();
  await pressButton('Edit item');
  await enterText('Note (optional)', 'Unsaved');

  await restartSignedInApp(app);
  await pressButton(/^Captured items/);
  await pressButton(/, saved/);
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('Unsaved')).toBeOnTheScreen();
});

test('the form is empty after the previous item was saved', async () => {
  const { app } = await openItemList([]);
  await saveReceipt(app, 'Pharmacy');

  await pressButton('Capture item');

  expect(await screen.findByText(/^Up to 5 photos/)).toBeOnTheScreen();
});

test('a draft survives a lock', async () => {
  const { app, user } = await openCaptureForm();
  await addGalleryPages(app, 2);
  await enterText('Charity', 'Food Pantry');

  await suspendApp(app, 16);
  await submitUnlockPassword(user.password);
  await pressButton('Capture item');

  expect(await screen.findByDisplayValue('Food Pantry')).toBeOnTheScreen();
  expect(screen.getByText('2 of 5 pages')).toBeOnTheScreen();
});
