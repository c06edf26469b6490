import { screen, waitFor } from '@testing-library/react-native';

import {
  openStoredItem,
  selectMenuOption,
  waitForSharedFile,
  waitForStoredItems,
} from '@/__tests__/support/captureInteractions';
import { enterText, pressButton } from '@/__tests__/support/interactions';
import { setNetworkState } from '@/__tests__/support/renderApp';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestItemRepository } from '@/dev/seed/items';
import { createBearerClient } from '@/dev/seed/seedClients';
import { getIsoDateTime, MINUTE_MS } from '@/domain/clock';

const LARGE_GIFT = {
  kind: 'donation',
  category: 'money',
  charityName: 'Cáritas',
  amountCents: 300_00,
  date: '2026-12-14',
};

async function editNote(note) {
  await pressButton('Edit item');
  await enterText('Note (optional)', note);
  await pressButton('Save');
  await screen.findByText(note);
}

test('an item dated 2027-01-01 keeps its date through two edits in Los Angeles', async () => {
  const { user } = await openStoredItem({ date: '2027-01-01' });

  await editNote('First edit');
  await editNote('Second edit');

  expect(screen.getByLabelText('Date, Jan 1, 2027')).toBeOnTheScreen();
  await waitForStoredItems(user, [{ note: 'Second edit', date: '2027-01-01', taxYear: 2027 }]);
});

test('an edit changes only the edited field and updatedAt', async () => {
  const { app, user, item } = await openStoredItem({ transactionId: 'TX1', amountCents: 1234_05 });
  app.clock.advanceTime(MINUTE_MS);

  await editNote('Edited');

  await waitForStoredItems(user, [
    { ...item, note: 'Edited', updatedAt: getIsoDateTime(app.clock) },
  ]);
});

test('an offline edit is sent on reconnect', async () => {
  const { app, user } = await openStoredItem();
  await setNetworkState(app, false);

  await editNote('Edited offline');
  expect(screen.getByText(/It will upload when you're connected/)).toBeOnTheScreen();
  await setNetworkState(app, true);

  await waitForStoredItems(user, [{ note: 'Edited offline' }]);
});

test('an edit does not restore an item that another phone deleted', async () => {
  const { user, item } = await openStoredItem();
  await createTestItemRepository(user).deleteItem(item.id);

  await pressButton('Edit item');
  await pressButton('Save');

  expect(await screen.findByText('This item was deleted')).toBeOnTheScreen();
});

test('deletes a removed page from the server', async () => {
  const { user, item } = await openStoredItem();
  await pressButton('Edit item');

  await selectMenuOption('Page 1', 'Remove');
  await pressButton('Save');

  const downloadPage = () =>
    createBearerClient(user.idToken).requestBytes({ path: `/pages/${item.pageIds[0]}` });
  await waitFor(() => expect(downloadPage()).rejects.toMatchObject({ code: 'not_found' }));
});

test('cancelling the delete dialog keeps the item', async () => {
  await openStoredItem();

  await pressButton('Delete item');
  await pressButton('Cancel');

  expect(await screen.findByLabelText('Status, saved')).toBeOnTheScreen();
});

test('zooms the next page', async () => {
  await openStoredItem();
  await pressButton('Page 1');

  await pressButton('Next page');
  await pressButton('Zoom in');

  expect(await screen.findByLabelText('Page 2 of 2')).toHaveStyle({
    transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 2.5 }],
  });
});

test('shares a PDF that holds every page', async () => {
  const { app } = await openStoredItem(LARGE_GIFT);

  await pressButton('Share as PDF');

  const { bytes, ...file } = await waitForSharedFile(app);
  expect(file).toEqual({ name: '2026-12-14_Caritas_Money.pdf', mimeType: 'application/pdf' });
  for (const suffix of ['1', '2']) {
    expect(Buffer.from(bytes).toString()).toContain(
      Buffer.from(createTestJpeg(suffix)).toString('base64'),
    );
  }
});

test.each([
  ['money', /^Hello Cáritas,\s+On Dec 14, 2026, I donated \$300\.00 to you.*Maria Alvarez$/s],
  ['goods', /I donated goods to you.*a description of the goods/s],
])('shares an acknowledgment request for a gift of %s', async (category, expectedText) => {
  const { app } = await openStoredItem({ ...LARGE_GIFT, category });
  await screen.findByText(/Maria/, { includeHiddenElements: true });

  await pressButton('Request it');

  expect(app.device.sharing.sharedTexts).toEqual([expect.stringMatching(expectedText)]);
});

test('records that the user has the acknowledgment', async () => {
  const { user } = await openStoredItem(LARGE_GIFT);

  await pressButton('I have it');

  await waitForStoredItems(user, [{ hasAcknowledgment: true }]);
});
