import { startUploadHarness } from '@/__tests__/support/uploadHarness';
import { MINUTE_MS } from '@/domain/clock';

async function startUpload(pageTexts = ['a']) {
  const harness = await startUploadHarness();
  await harness.saveItem('item-1', pageTexts);
  return harness;
}

async function failAttempts(harness, attemptCount, code = 'internal') {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await harness.failRequest(code);
    await harness.advanceTime(5 * MINUTE_MS);
  }
}

test.each([
  [3, 'pending_upload'],
  [4, 'failed'],
])('after %i failed attempts the state is %s', async (attemptCount, expectedState) => {
  const harness = await startUpload();

  await failAttempts(harness, attemptCount);

  expect(harness.getItem('item-1').state).toBe(expectedState);
});

test('waits 2, 4 and 8 seconds between attempts', async () => {
  const harness = await startUpload();

  for (const delayMs of [2000, 4000, 8000]) {
    await harness.failRequest();
    await harness.advanceTime(delayMs - 1);
    expect(harness.backend.pendingRequests).toHaveLength(0);
    await harness.advanceTime(1);
    expect(harness.backend.pendingRequests).toHaveLength(1);
  }
});

test('retryItem uploads a failed item', async () => {
  const harness = await startUpload();
  await failAttempts(harness, 4);

  await harness.retryItem('item-1');
  await harness.completeAllRequests();

  expect(harness.getItem('item-1').state).toBe('saved');
});

test('a full quota fails the item without a retry', async () => {
  const harness = await startUpload();

  await harness.failRequest('storage_quota_exceeded');

  expect(harness.getItem('item-1')).toMatchObject({
    state: 'failed',
    errorCode: 'storage_quota_exceeded',
  });
});

test('an item that is backing off does not delay the next one', async () => {
  const harness = await startUpload();
  await harness.saveItem('item-2', ['b']);

  await harness.failRequest();
  await harness.completeAllRequests();

  expect(harness.getItem('item-2').state).toBe('saved');
});

test.each([
  ['setOnline', false, true],
  ['setAppStatus', 'background', 'active'],
])(
  'an attempt interrupted by %s(%s) uses no retry',
  async (stepName, suspendedValue, resumedValue) => {
    const harness = await startUpload();
    await harness[stepName](suspendedValue);
    await harness[stepName](resumedValue);

    await harness.failRequest();

    expect(harness.services.uploadQueue.findEntry('item-1').failureCount).toBe(0);
  },
);

test('a revoked session uses no retry', async () => {
  const harness = await startUpload();

  await failAttempts(harness, 5, 'unauthenticated');

  expect(harness.getItem('item-1').state).toBe('pending_upload');
});

test('returning to the foreground ends the backoff', async () => {
  const harness = await startUpload();
  await harness.setAppStatus('background');
  await harness.failRequest();

  await harness.setAppStatus('active');

  expect(harness.backend.pendingRequests).toHaveLength(1);
});

test('a deletion is retried beyond the retry limit', async () => {
  const harness = await startUpload();
  await harness.completeAllRequests();
  await harness.deleteItem('item-1');

  await failAttempts(harness, 10);
  await harness.completeAllRequests();

  expect(await harness.backend.readContents()).toEqual({});
});

test('a restart resumes after the last uploaded page', async () => {
  const harness = await startUpload(['a', 'b', 'c']);
  await harness.completeRequest();
  await harness.completeRequest();
  harness.backend.requestNames.length = 0;

  await harness.restartServices();
  await harness.completeAllRequests();

  expect(harness.backend.requestNames).toEqual(['put', 'storeItem']);
});

test('sends offline changes in the order in which they were made, also after a restart', async () => {
  const harness = await startUploadHarness({ isOnline: false });
  await harness.saveItem('item-1', ['a']);
  await harness.saveItem('item-2', ['b']);
  await harness.editItem(harness.getItem('item-1'), ['c']);
  await harness.restartServices();

  await harness.setOnline(true);
  await harness.completeAllRequests();

  expect(Object.keys(await harness.backend.readContents())).toEqual(['item-2', 'item-1']);
});
