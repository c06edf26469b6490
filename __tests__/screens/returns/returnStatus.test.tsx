import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { setNetworkState } from '@/__tests__/support/renderApp';
import { openReturnStatus, renderReturnApp } from '@/__tests__/support/renderReturnApp';
import {
  buildStatusHistory,
  DEDUCTION_DETAILS,
  REJECTION_DETAILS,
} from '@/__tests__/support/testReturns';
import { getOfficeReturnPath } from '@/dev/seed/returns';
import { backOfficeClient } from '@/dev/seed/seedClients';

const OWED_DETAILS = { refundCents: 0, owedCents: 318_00 };

async function renderReturnStatus(options = {}) {
  const context = await renderReturnApp(options);
  await openReturnStatus();
  await screen.findByRole('heading', { name: 'Progress' });
  return context;
}

test('marks the steps that are not reached', async () => {
  await renderReturnStatus();

  expect(screen.getByLabelText('Step 2 of 4: Accepted, Feb 2, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 4 of 4: Refund sent, Not yet')).toBeOnTheScreen();
});

test('explains a known reject code', async () => {
  await renderReturnStatus({ details: REJECTION_DETAILS });

  expect(screen.getByText('IRS code IND-031-04')).toBeOnTheScreen();
  expect(screen.getByText(/^The IRS confirms who you are/)).toBeOnTheScreen();
  expect(screen.getByText(/^Give your office the AGI/)).toBeOnTheScreen();
});

test('refers a rejection without a code to the office', async () => {
  await renderReturnStatus({ details: { ...REJECTION_DETAILS, rejectCode: null } });

  expect(screen.getByText(/^Call your tax office or book a visit/)).toBeOnTheScreen();
});

test.each([
  ['2027-04-20', /again by Apr 20, 2027/],
  ['2027-04-21', /^As soon as you can/],
])('on %s, gives the resubmission date as %s', async (today, expectedText) => {
  await renderReturnStatus({ details: REJECTION_DETAILS, today });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens Offices from the Book button of a rejected return', async () => {
  await renderReturnStatus({ details: REJECTION_DETAILS });

  await pressButton('Book an appointment');

  expect(await screen.findByRole('heading', { name: 'Offices' })).toBeOnTheScreen();
});

test('says that a draft is not filed', async () => {
  await renderReturnStatus({ details: { statusHistory: buildStatusHistory('draft') } });

  expect(screen.getByText('Your 2026 return is not filed yet')).toBeOnTheScreen();
});

test('shows the tax owed and its deadline', async () => {
  await renderReturnStatus({ details: OWED_DETAILS });

  expect(screen.getByLabelText('Amount, $318.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Payment deadline, Apr 15, 2027')).toBeOnTheScreen();
});

test('waits for no refund when tax is owed', async () => {
  await renderReturnStatus({ details: OWED_DETAILS });

  expect(screen.getByText(/no refund to wait for/)).toBeOnTheScreen();
  expect(screen.queryByText('Refund sent')).not.toBeOnTheScreen();
});

test('says that the payment deadline has passed', async () => {
  await renderReturnStatus({ details: OWED_DETAILS, today: '2027-04-16' });

  expect(screen.getByText(/^This date has passed/)).toBeOnTheScreen();
});

test("opens the IRS's payment page", async () => {
  const { app } = await renderReturnStatus({ details: OWED_DETAILS });

  await pressButton('Ways to pay at IRS.gov');

  expect(app.device.linking.openedUrls).toEqual(['https://www.irs.gov/payments']);
});

test('shows the arithmetic from the refund to the deposit', async () => {
  await renderReturnStatus({ details: DEDUCTION_DETAILS });

  expect(screen.getByLabelText('Federal refund, $4,200.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Preparation fee, −$240.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Advance repayment, −$500.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount to you, $3,460.00')).toBeOnTheScreen();
});

test("dials the office's number", async () => {
  const { app } = await renderReturnStatus({ details: { officePhone: '(212) 555-0142' } });

  await pressButton(/^Call your tax office/);

  expect(app.device.linking.openedUrls).toEqual(['tel:2125550142']);
});

test('shows the cached status with its age while offline', async () => {
  const { app } = await renderReturnStatus();

  await setNetworkState(app, false);

  expect(screen.getByText(/You're offline. Shown as of/)).toBeOnTheScreen();
  expect(screen.getByText('The IRS accepted your 2026 return')).toBeOnTheScreen();
});

test('says that a return is unavailable after the office deletes it', async () => {
  const { user } = await renderReturnStatus();
  const path = getOfficeReturnPath(user.customerId, 2026);
  await backOfficeClient.sendRequest({ method: 'DELETE', path });

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByText("This return isn't available")).toBeOnTheScreen();
});
