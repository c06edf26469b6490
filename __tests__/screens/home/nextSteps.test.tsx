import { screen } from '@testing-library/react-native';

import { saveReceipt } from '@/__tests__/support/captureInteractions';
import { pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { renderReturnApp } from '@/__tests__/support/renderReturnApp';
import { storeAppointment } from '@/__tests__/support/storedAppointments';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import {
  buildReturnDetails,
  buildStatusHistory,
  createPdfBytes,
  REJECTION_DETAILS,
} from '@/__tests__/support/testReturns';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createBorrower } from '@/dev/seed/creditLines';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { createTestEstimate } from '@/dev/seed/estimates';
import { createTestItem } from '@/dev/seed/items';
import { storeTestReturn } from '@/dev/seed/returns';
import { createTestUser } from '@/dev/seed/users';

function renderHome(user, today = '2027-02-10') {
  return renderSignedInApp(user, { clock: createFakeClock(`${today}T12:00`) });
}

/** Saves one receipt for each of `payees`. The API refuses every page. */
async function failUploads(...payees) {
  const error = { code: 'storage_quota_exceeded', message: 'totalBytes exceeds the quota' };
  const app = await renderSignedInApp(await createTestUser(), {
    fetch: async (url, init) =>
      url.includes('/pages?') ? Response.json({ error }, { status: 413 }) : fetch(url, init),
  });
  for (const payee of payees) {
    await saveReceipt(app, payee);
    await pressButton('Back');
  }
}

test('a rejected return opens its status', async () => {
  await renderReturnApp({ details: REJECTION_DETAILS });

  await pressButton(/^Fix your 2026 return/);

  expect(await screen.findByText(/prior-year AGI does not match/)).toBeOnTheScreen();
});

test.each([
  ['2027-02-15', 'By Feb 15, 2027'],
  ['2027-02-09', 'Its due date was Feb 9, 2027'],
])('a payment due on %s opens the Credit tab', async (dueDate, subtitle) => {
  await renderHome(await createBorrower({ dueDate }));

  await pressButton(`Make your minimum payment, ${subtitle}`);

  expect(await screen.findByRole('tab', { name: 'Credit', selected: true })).toBeOnTheScreen();
});

test('one failed upload opens its item', async () => {
  await failUploads('Pharmacy');

  await pressButton(/^Send 1 item again/);

  expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
});

test('two failed uploads open the capture list', async () => {
  await failUploads('Pharmacy', 'Dentist');

  await pressButton(/^Send 2 items again/);

  expect(await screen.findByRole('heading', { name: 'Captured items' })).toBeOnTheScreen();
});

test('an appointment opens its detail', async () => {
  const user = await createTestUser();
  await storeAppointment(user, '2099-02-12T14:00Z');
  await renderHome(user);

  await pressButton('Get ready for your visit, Thu, Feb 12, 2099 · 9:00 AM EST');

  expect(await screen.findByRole('button', { name: 'Reschedule' })).toBeOnTheScreen();
});

test('a missing acknowledgment opens the donation', async () => {
  const user = await createTestUser();
  const fields = {
    kind: 'donation',
    date: '2026-12-14',
    amountCents: 300_00,
    charityName: 'Food Bank',
  };
  await createTestItem(user, fields, [createTestJpeg()]);
  await renderHome(user);

  await pressButton(/^Ask for a donation letter, .*Food Bank/);

  expect(await screen.findByRole('heading', { name: 'Donation' })).toBeOnTheScreen();
});

test('the filing deadline opens the offices for a user without a return', async () => {
  await renderHome(await createTestUser(), '2027-04-01');

  await pressButton(/^File your 2026 return, By Apr 15, 2027/);

  expect(await screen.findByRole('heading', { name: 'Offices' })).toBeOnTheScreen();
});

test('the deadline for tax owed opens the return', async () => {
  await renderReturnApp({ details: { refundCents: 0, owedCents: 310_00 }, today: '2027-04-01' });

  await pressButton(/^Pay your 2026 federal tax, By Apr 15, 2027/);

  expect(await screen.findByRole('heading', { name: 'Return status' })).toBeOnTheScreen();
});

test('an estimated payment opens the saved estimates', async () => {
  const user = await createTestUser();
  await createTestEstimate(user, { taxYear: 2026, selfEmploymentIncomeCents: 40_000_00 });
  await renderHome(user, '2027-01-07');

  await pressButton(/^Check your 2026 quarterly tax, .*Jan 15, 2027/);

  expect(await screen.findByRole('heading', { name: 'Saved estimates' })).toBeOnTheScreen();
});

test('omits the section for a filed return, even before the deadline', async () => {
  await renderReturnApp({ today: '2027-04-01' });

  await screen.findByRole('button', { name: /^2026 tax return/ });

  expect(screen.queryByText('Next steps')).not.toBeOnTheScreen();
});

test.each([
  ['draft', '0 items in 2027 · 1 in 2026'],
  ['submitted', '0 items in 2027'],
])(
  "with last year's return in status %s, the item count reads %s",
  async (status, expectedText) => {
    const user = await createLinkedTestUser();
    const details = buildReturnDetails({ statusHistory: buildStatusHistory(status) });
    await storeTestReturn(user.customerId, details, createPdfBytes());
    await createTestItem(user, { date: '2026-06-09' }, [createTestJpeg()]);

    await renderHome(user);
    await screen.findByRole('button', { name: /^2026 tax return/ });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
