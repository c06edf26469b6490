import { act, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';

import { createTestItem, createTestItemRepository } from '@/dev/seed/items';
import { createTestUser } from '@/dev/seed/users';

import { enterText, pressButton, pressControl } from './interactions';
import { renderSignedInApp } from './renderApp';
import { createTestJpeg } from './testJpeg';

export async function addGalleryPages(app, pageCount) {
  app.device.gallery.images = Array.from({ length: pageCount }, (_, pageIndex) =>
    createTestJpeg(`page ${pageIndex}`),
  );
  await pressButton('Gallery');
  await screen.findByText(/^[1-5] of 5 pages$/);
}

export async function saveReceipt(app, payee, pageCount = 1) {
  await pressButton('Capture item');
  await pressControl('radio', 'Receipt');
  await addGalleryPages(app, pageCount);
  await enterText('Paid to (optional)', payee);
  await pressButton('Save');
  await screen.findByRole('button', { name: new RegExp(`^${payee}, `) });
}

export async function openCaptureForm(overrides = {}) {
  const user = await createTestUser();
  const app = await renderSignedInApp(user, overrides);
  await pressButton('Capture item');
  return { app, user };
}

/** Signs in as a new user who has one stored item per element of `fieldsList`. */
export async function openItemList(fieldsList, pages = [createTestJpeg()]) {
  const user = await createTestUser();
  const items = [];
  for (const fields of fieldsList) items.push(await createTestItem(user, fields, pages));
  const app = await renderSignedInApp(user);
  await pressButton(/^Captured items, \d/);
  return { app, user, items };
}

export async function openStoredItem(
  fields = {},
  pages = [createTestJpeg('1'), createTestJpeg('2')],
) {
  const { app, user, items } = await openItemList([fields], pages);
  await pressButton(/, saved/);
  return { app, user, item: items[0] };
}

/** Presses a button that opens an action sheet, and selects `optionLabel` in it. */
export async function selectMenuOption(buttonName, optionLabel) {
  if (Platform.OS === 'android') {
    await pressButton(buttonName);
    return pressButton(optionLabel);
  }
  const showSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
  await pressButton(buttonName);
  const [{ options }, onSelect] = showSheet.mock.lastCall;
  showSheet.mockRestore();
  expect(options).toContain(optionLabel);
  await act(async () => onSelect(options.indexOf(optionLabel)));
}

export function waitForStoredItems(user, expectedItems) {
  return waitFor(async () =>
    expect(await createTestItemRepository(user).listItems()).toMatchObject(expectedItems),
  );
}

export async function waitForSharedFile({ device: { sharing, cacheFiles } }) {
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  const [{ uri, mimeType }] = sharing.sharedFiles;
  const bytes = await cacheFiles.readBytes(uri.replace(cacheFiles.getUri(''), ''));
  return { name: uri.split('/').pop(), mimeType, bytes };
}
