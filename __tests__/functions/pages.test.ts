import sharp from 'sharp';

import { expectApiError, startTestApi } from '@/__tests__/support/testApi';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createTestUser } from '@/dev/seed/users';
import { MAX_PAGE_BYTES } from '@/domain/items/page';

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

test("returns 404 for another user's page", async () => {
  const { api, client } = await setUpClient();
  const { pageId } = (await postPage(client, createTestJpeg())).body;

  expectApiError(
    await api.createUserClient(await createTestUser()).get(`/pages/${pageId}`),
    404,
    'not_found',
  );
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
