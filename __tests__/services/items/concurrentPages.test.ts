import { startUploadHarness } from '@/__tests__/support/uploadHarness';

/** Stores an item with page "a", lets another phone add page "b", and adds `pageTexts` here. */
async function editOnTwoPhones(pageTexts) {
  const harness = await startUploadHarness();
  const { server } = harness.backend;
  await harness.saveItem('item', ['a']);
  await harness.completeAllRequests();
  const item = harness.getItem('item');
  const addedPageId = await server.put('item', Buffer.from('b'));
  await server.storeItem({
    id: 'item',
    amountCents: 5000,
    pageIds: [item.pages[0].id, addedPageId],
  });

  await harness.editItem(item, [...item.pages, ...pageTexts]);
  await harness.completeAllRequests();
  return harness.backend;
}

test('appends a page that another phone added during the edit', async () => {
  const backend = await editOnTwoPhones(['c']);

  expect(await backend.readContents()).toEqual({
    item: { note: null, pageTexts: ['a', 'c', 'b'] },
  });
});

test("moves another phone's page to a separate item when it would be the sixth", async () => {
  const backend = await editOnTwoPhones(['c', 'd', 'e', 'f']);

  expect(Object.values(await backend.readContents())).toMatchObject([
    { pageTexts: ['a', 'c', 'd', 'e', 'f'] },
    { pageTexts: ['b'] },
  ]);
});

test('gives the separate item no amount', async () => {
  const backend = await editOnTwoPhones(['c', 'd', 'e', 'f']);

  expect((await backend.server.listItems())[1]).toMatchObject({
    kind: 'document',
    amountCents: null,
  });
});
