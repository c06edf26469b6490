import sharp from 'sharp';

import { expectApiError, startTestApi } from '@/__tests__/support/testApi';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestPdfBytes } from '@/__tests__/support/testPdfBytes';
import { createTestUser } from '@/dev/seed/users';
import { MAX_PAGE_BYTES, STORAGE_QUOTA_BYTES } from '@/domain/items/page';

async function setUpClient() {
  const [api, user] = await Promise.all([startTestApi(), createTestUser()]);
  return { api, user, client: api.createUserClient(user) };
}

function postPage(client, bytes) {
  return client.post('/pages?itemId=item-1', bytes, 'image/jpeg');
}

function createPaddedJpeg(byteCount) {
  return createTestJpeg(''.padEnd(byteCount - createTestJpeg().length, 'abcdefg'));
}

test('returns the same bytes for a page of exactly 3 MB', async () => {
  const { client } = await setUpClient();
  const bytes = createPaddedJpeg(MAX_PAGE_BYTES);

  const { pageId } = (await postPage(client, bytes)).body;

  expect((await client.get(`/pages/${pageId}`)).body.equals(bytes)).toBe(true);
});

test('reads the width and height from the bytes', async () => {
  const { api, user, client } = await setUpClient();

  const { pageId } = (await postPage(client, createTestJpeg())).body;

  const record = await api.dependencies.firestore.doc(`users/${user.id}/pages/${pageId}`).get();
  expect(record.data()).toMatchObject({ itemId: 'item-1', width: 60, height: 80 });
});

test('returns 413 for a page one byte over 3 MB', async () => {
  const { client } = await setUpClient();

  expectApiError(
    await postPage(client, createPaddedJpeg(MAX_PAGE_BYTES + 1)),
    413,
    'page_too_large',
  );
});

test('returns 413 for a side of 2,001 px', async () => {
  const { client } = await setUpClient();
  const bytes = await sharp(Buffer.from(createTestJpeg())).resize(2001, 10).toBuffer();

  expectApiError(await postPage(client, bytes), 413, 'page_too_large');
});

test.each([
  ['text', Buffer.from('<html>')],
  ['a truncated JPEG header', createTestJpeg().slice(0, 8)],
])('returns 415 for %s sent as a JPEG', async (_description, bytes) => {
  const { client } = await setUpClient();

  expectApiError(await postPage(client, bytes), 415, 'page_type_invalid');
});

test('ignores the letter case and the parameters of Content-Type', async () => {
  const { client } = await setUpClient();

  const response = await client.post('/pages?itemId=item-1', createTestJpeg(), 'Image/JPEG; q=1');

  expect(response.status).toBe(201);
});

test('serves a PDF with its type', async () => {
  const { client } = await setUpClient();

  const { pageId } = (
    await client.post('/pages?itemId=item-1', createTestPdfBytes(), 'application/pdf')
  ).body;

  expect((await client.get(`/pages/${pageId}`)).headers.get('Content-Type')).toBe(
    'application/pdf',
  );
});

test.each([
  [415, 'page_type_invalid', 'a JPEG', createTestJpeg()],
  [413, 'page_too_large', 'a PDF one byte over 3 MB', createTestPdfBytes(MAX_PAGE_BYTES + 1)],
])('returns %i %s for %s sent as a PDF', async (status, code, _description, bytes) => {
  const { client } = await setUpClient();

  expectApiError(await client.post('/pages?itemId=item-1', bytes, 'application/pdf'), status, code);
});

async function setUpNearlyFullAccount(freeByteCount) {
  const { api, user, client } = await setUpClient();
  const record = { itemId: 'item-0', byteCount: STORAGE_QUOTA_BYTES - freeByteCount };
  await api.dependencies.firestore.doc(`users/${user.id}/pages/${'0'.repeat(32)}`).set(record);
  return client;
}

test('returns 413 and stores nothing for a page one byte over the quota', async () => {
  const client = await setUpNearlyFullAccount(createTestJpeg().length - 1);

  expectApiError(await postPage(client, createTestJpeg()), 413, 'storage_quota_exceeded');
  expect((await client.get('/pages?itemId=item-1')).body).toEqual({ pageIds: [] });
});

test('accepts a repeated upload of the page that filled the quota', async () => {
  const client = await setUpNearlyFullAccount(createTestJpeg().length);
  await postPage(client, createTestJpeg());

  expect((await postPage(client, createTestJpeg())).status).toBe(201);
});

test('accepts only one of two concurrent pages when the quota has room for one', async () => {
  const client = await setUpNearlyFullAccount(createTestJpeg('a').length);

  const responses = await Promise.all(
    ['a', 'b'].map((suffix) => postPage(client, createTestJpeg(suffix))),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 413]);
});
