import { RETURN_PATH, setUpReturnsApi } from '@/__tests__/support/returnsApi';
import { expectApiError } from '@/__tests__/support/testApi';
import {
  buildReturnDetails,
  buildStatusHistory,
  DEDUCTION_DETAILS,
  REJECTION_DETAILS,
} from '@/__tests__/support/testReturns';
import { getOfficeReturnPath, storeTestReturn } from '@/dev/seed/returns';

test('returns the fields that the office stored', async () => {
  const { client, putReturn } = await setUpReturnsApi();
  const details = {
    ...REJECTION_DETAILS,
    ...DEDUCTION_DETAILS,
    hasEarnedIncomeCredit: true,
    officePhone: '+1 (212) 555-0142',
  };

  await putReturn(details);

  expect((await client.get(RETURN_PATH)).body).toMatchObject(buildReturnDetails(details));
});

test('stores one return for a repeated request', async () => {
  const { client, putReturn } = await setUpReturnsApi();

  const responses = await Promise.all([putReturn(), putReturn(), putReturn()]);

  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
  expect((await client.get('/returns')).body.returns).toHaveLength(1);
});

test('clears a field that the next request omits', async () => {
  const { client, putReturn } = await setUpReturnsApi();
  await putReturn(REJECTION_DETAILS);

  await putReturn();

  expect((await client.get(RETURN_PATH)).body).toMatchObject({
    status: 'accepted',
    rejectReason: null,
  });
});

test('takes the status from the latest instant, in any order and UTC offset', async () => {
  const { client, putReturn } = await setUpReturnsApi();

  await putReturn({
    statusHistory: [
      { status: 'accepted', at: '2027-02-01T09:00:00-08:00' },
      { status: 'submitted', at: '2027-02-01T15:00:00Z' },
    ],
  });

  expect((await client.get(RETURN_PATH)).body.status).toBe('accepted');
});

test('lists the newest tax year first', async () => {
  const { client, user } = await setUpReturnsApi();
  for (const taxYear of [2025, 2026, 2024]) {
    await storeTestReturn(user.customerId, buildReturnDetails({ taxYear }));
  }

  const { returns } = (await client.get('/returns')).body;

  expect(returns.map(({ taxYear }) => taxYear)).toEqual([2026, 2025, 2024]);
});

test('lists an amended return before the original of the same year', async () => {
  const { api, client, officePath, putReturn } = await setUpReturnsApi();
  const statusHistory = [{ status: 'submitted', at: '2027-06-01T18:00:00Z' }];
  await putReturn();
  await api.backOffice.put(`${officePath}-amended`, buildReturnDetails({ statusHistory }));

  const { returns } = (await client.get('/returns')).body;

  expect(returns.map(({ id }) => id)).toEqual(['federal-2026-amended', 'federal-2026']);
});

test('removes a return, and accepts a repeated deletion', async () => {
  const { api, client, officePath, putReturn } = await setUpReturnsApi();
  await putReturn();

  await api.backOffice.delete(officePath);

  expect((await api.backOffice.delete(officePath)).status).toBe(204);
  expect((await client.get('/returns')).body.returns).toEqual([]);
});

test('returns 404 for a return of an unknown customer', async () => {
  const { api } = await setUpReturnsApi();
  const path = getOfficeReturnPath('unknown-customer', 2026);

  expectApiError(await api.backOffice.put(path, buildReturnDetails()), 404, 'not_found');
});

test.each([
  ['an empty history', { statusHistory: [] }, 'statusHistory'],
  ['an unknown status', { statusHistory: buildStatusHistory('lost') }, 'statusHistory.0.status'],
  ['a rejection without a reason', { ...REJECTION_DETAILS, rejectReason: null }, 'rejectReason'],
  ['dollars in place of cents', { refundCents: 4200.5 }, 'refundCents'],
  ['both a refund and tax owed', { owedCents: 1 }, 'both positive'],
  ['a fee above the refund', { preparationFeeCents: 4_200_01 }, 'exceeds refundCents'],
  ['a misspelled field', { preperationFeeCents: 240_00 }, 'preperationFeeCents'],
  ['a phone number with letters', { officePhone: '212-555-CALL' }, 'officePhone'],
  [
    'a sent refund of $0',
    { statusHistory: buildStatusHistory('refund_sent'), refundCents: 0 },
    'refund_sent',
  ],
])('returns 400 for %s', async (_description, overrides, expectedText) => {
  const { putReturn } = await setUpReturnsApi();

  const response = await putReturn(overrides);

  expectApiError(response, 400, 'invalid_request');
  expect(response.body.error.message).toContain(expectedText);
});
