import fc from 'fast-check';

import { startUploadHarness } from '@/__tests__/support/uploadHarness';
import { MINUTE_MS } from '@/domain/clock';
import { MAX_PAGE_COUNT } from '@/domain/items/page';

// The small alphabet makes an edit add a page that an earlier edit removed.
const pageTextArbitrary = fc.constantFrom('a', 'b', 'c', 'd');

const operationArbitrary = fc.record({
  type: fc.oneof(
    { weight: 5, arbitrary: fc.constant('completeRequest') },
    { weight: 3, arbitrary: fc.constantFrom('save', 'edit', 'editFields') },
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        'delete',
        'restart',
        'disconnect',
        'reconnect',
        'loseResponse',
        'advanceTime',
      ),
    },
  ),
  itemIndex: fc.nat(9),
  keptPageIndexes: fc.shuffledSubarray([0, 1, 2, 3, 4]),
  newPageTexts: fc.array(pageTextArbitrary, { minLength: 1, maxLength: 2 }),
});

/** Applies `operation` to the app, and to `expectedContents` if it changes the user's items. */
async function applyOperation(harness, expectedContents, operation, note) {
  const { type, itemIndex, keptPageIndexes, newPageTexts } = operation;
  const itemIds = Object.keys(expectedContents);
  const itemId = itemIds[itemIndex % itemIds.length];
  const item = harness.getItem(itemId);
  const editPages = (pages) =>
    [...keptPageIndexes.flatMap((index) => pages[index] ?? []), ...newPageTexts].slice(
      0,
      MAX_PAGE_COUNT,
    );

  if (type === 'save') {
    expectedContents[`item-${note}`] = { note, pageTexts: newPageTexts };
    await harness.saveItem(`item-${note}`, newPageTexts, note);
  } else if (type === 'edit' && itemId) {
    expectedContents[itemId] = { note, pageTexts: editPages(expectedContents[itemId].pageTexts) };
    await harness.editItem(item, editPages(item.pages), note);
  } else if (type === 'editFields' && itemId) {
    expectedContents[itemId].note = note;
    await harness.editItem(item, item.pages, note);
  } else if (type === 'delete' && itemId) {
    delete expectedContents[itemId];
    await harness.deleteItem(itemId);
  } else if (type === 'disconnect') {
    await harness.setOnline(false);
    await harness.failRequest();
  } else if (type === 'reconnect') await harness.setOnline(true);
  else if (type === 'restart') await harness.restartServices();
  else if (type === 'loseResponse') await harness.loseResponse();
  else if (type === 'completeRequest') await harness.completeRequest();
  else if (type === 'advanceTime') await harness.advanceTime(MINUTE_MS);
}

async function drainQueue(harness) {
  await harness.setOnline(true);
  await harness.advanceTime(5 * MINUTE_MS);
  for (const { id, state } of harness.listItems()) {
    if (state === 'failed') await harness.retryItem(id);
  }
  await harness.completeAllRequests();
  await harness.services.stop();
}

test("1,000 random sequences end with exactly the user's items and no orphan page", async () => {
  const operationsArbitrary = fc.array(operationArbitrary, {
    minLength: 5,
    maxLength: 50,
    size: 'max',
  });
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const harness = await startUploadHarness();
    const expectedContents = {};
    for (const [index, operation] of operations.entries()) {
      await applyOperation(harness, expectedContents, operation, String(index));
    }

    await drainQueue(harness);

    const expectedItems = Object.entries(expectedContents);
    const expectedPages = expectedItems.flatMap(([, { pageTexts }]) => [...new Set(pageTexts)]);
    expect(await harness.backend.readContents()).toEqual(expectedContents);
    expect(harness.backend.countPages()).toBe(expectedPages.length);
    expect(harness.device.documentFiles.bytesByPath.size).toBe(0);
    expect(
      harness
        .listItems()
        .map(({ id, note, state }) => [id, note, state])
        .sort(),
    ).toEqual(expectedItems.map(([id, { note }]) => [id, note, 'saved']).sort());
  });

  await fc.assert(property, { numRuns: 1000, seed: 7 });
});
