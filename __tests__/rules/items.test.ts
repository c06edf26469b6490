import {
  createRulesClients,
  expectDenied,
  writeServerDocument,
} from '@/__tests__/support/rulesEnvironment';
import { buildItemFields } from '@/dev/seed/items';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TRANSACTION_ID_LENGTH } from '@/domain/items/item';
import { MAX_PAGE_COUNT } from '@/domain/items/page';
import { MAX_AMOUNT_CENTS } from '@/domain/money';

const pageId = 'a'.repeat(32);
const itemAtLimits = {
  ...buildItemFields({
    kind: 'donation',
    amountCents: MAX_AMOUNT_CENTS,
    charityName: 'á'.repeat(MAX_NAME_LENGTH),
    note: 'x'.repeat(MAX_NOTE_LENGTH),
    transactionId: 'x'.repeat(MAX_TRANSACTION_ID_LENGTH),
  }),
  pageMimeType: 'image/jpeg',
  pageIds: Array(MAX_PAGE_COUNT).fill(pageId),
  createdAt: '2027-01-07T10:00:00.000Z',
  updatedAt: '2027-01-07T10:00:00.000Z',
};

test('the owner writes and lists an item at every limit', async () => {
  const { owner, userId } = createRulesClients();

  await owner.doc(`users/${userId}/items/item-1`).set(itemAtLimits);

  const { docs } = await owner.collection(`users/${userId}/items`).get();
  expect(docs.map((snapshot) => snapshot.data())).toEqual([itemAtLimits]);
});

test.each(['otherUser', 'signedOut'])(
  '%s cannot read, list or write the items',
  async (clientName) => {
    const clients = createRulesClients();
    const reference = clients[clientName].doc(`users/${clients.userId}/items/item-1`);
    await writeServerDocument(reference.path, itemAtLimits);

    await expectDenied(reference.get());
    await expectDenied(reference.parent.get());
    await expectDenied(reference.set(itemAtLimits));
  },
);

test.each([
  ['an unknown key', { isVerified: true }],
  ['an unknown kind', { kind: 'invoice' }],
  ['a fractional amount', { amountCents: 1.5 }],
  ['an amount over the limit', { amountCents: MAX_AMOUNT_CENTS + 1 }],
  ['a donation of 0', { amountCents: 0 }],
  ['a donation without a charity', { charityName: null }],
  ['an oversized name', { charityName: 'x'.repeat(MAX_NAME_LENGTH + 1) }],
  ['an oversized note', { note: 'x'.repeat(MAX_NOTE_LENGTH + 1) }],
  ['a malformed date', { date: '01/07/2027' }],
  ['a numeric transaction id', { transactionId: 7 }],
  ['an oversized transaction id', { transactionId: 'x'.repeat(MAX_TRANSACTION_ID_LENGTH + 1) }],
  ['a non-boolean acknowledgment', { hasAcknowledgment: 'yes' }],
  ['an unknown page type', { pageMimeType: 'text/html' }],
  ['two PDFs', { pageMimeType: 'application/pdf', pageIds: [pageId, pageId] }],
  ['no page', { pageIds: [] }],
  ['six pages', { pageIds: Array(MAX_PAGE_COUNT + 1).fill(pageId) }],
  ['a malformed page id', { pageIds: ['../page'] }],
])('the owner cannot write an item with %s', async (_description, changes) => {
  const { owner, userId } = createRulesClients();

  await expectDenied(
    owner.doc(`users/${userId}/items/item-1`).set({ ...itemAtLimits, ...changes }),
  );
});

test('the owner cannot delete an item directly', async () => {
  const { owner, userId } = createRulesClients();

  await expectDenied(owner.doc(`users/${userId}/items/item-1`).delete());
});

test('the owner writes an item with one PDF and no transaction', async () => {
  const { owner, userId } = createRulesClients();
  const reference = owner.doc(`users/${userId}/items/item-1`);
  const item = {
    ...itemAtLimits,
    pageMimeType: 'application/pdf',
    pageIds: [pageId],
    transactionId: null,
  };

  await reference.set(item);

  expect((await reference.get()).data()).toEqual(item);
});

test('the owner cannot write an item that has a tombstone', async () => {
  const { owner, userId } = createRulesClients();
  await writeServerDocument(`users/${userId}/itemTombstones/item-1`, {});

  await expectDenied(owner.doc(`users/${userId}/items/item-1`).set(itemAtLimits));
});
