import { screen } from '@testing-library/react-native';

import {
  openItemList,
  saveReceipt,
  selectMenuOption,
  waitForSharedFile,
  waitForStoredItems,
} from '@/__tests__/support/captureInteractions';
import { pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestItem } from '@/dev/seed/items';
import { createTestUser } from '@/dev/seed/users';

function openDeletionScreen() {
  return selectMenuOption('More options', 'Delete captured data');
}

async function confirmDeletion() {
  await pressButton('Delete everything');
  await pressButton('Delete');
}

/** Starts with one stored item and saves a second. Requests to `outage.path` fail. */
async function openWithOutage(outage) {
  const user = await createTestUser();
  await createTestItem(user, {}, [createTestJpeg()]);
  const app = await renderSignedInApp(user, {
    fetch: (url, init) =>
      new URL(url).pathname === outage.path
        ? Promise.reject(new Error('Connection reset'))
        : fetch(url, init),
  });
  await saveReceipt(app, 'Pharmacy');
  await openDeletionScreen();
  return { app, user };
}

test('counts the stored and the queued items', async () => {
  await openWithOutage({ path: '/pages' });

  expect(await screen.findByText('You have 2 captured items')).toBeOnTheScreen();
});

test('deletes the stored and the queued items with their files', async () => {
  const { app, user } = await openWithOutage({ path: '/pages' });

  await confirmDeletion();

  expect(await screen.findByText('Nothing captured yet')).toBeOnTheScreen();
  expect(app.device.documentFiles.bytesByPath.size).toBe(0);
  await waitForStoredItems(user, []);
});

test('runs again after an interruption', async () => {
  const outage = { path: '/captured-data' };
  const { user } = await openWithOutage(outage);
  await confirmDeletion();
  await screen.findByText(/We couldn't connect/);

  outage.path = null;
  await confirmDeletion();

  expect(await screen.findByText('Nothing captured yet')).toBeOnTheScreen();
  await waitForStoredItems(user, []);
});

test('offers the export of each year', async () => {
  const { app } = await openItemList([{ date: '2025-06-01' }, { date: '2026-06-01' }]);
  await openDeletionScreen();

  await pressButton('Export 2025');

  expect((await waitForSharedFile(app)).name).toBe('Taxwren-2025.zip');
});

test('is disabled offline', async () => {
  const { app } = await openItemList([{}]);
  await openDeletionScreen();

  await setNetworkState(app, false);

  expect(await screen.findByText(/Connect to delete/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});
