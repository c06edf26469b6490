import { screen } from '@testing-library/react-native';

import { renderCardDetails, renderCardTab } from '@/__tests__/support/cardInteractions';
import { openTab, pressButton } from '@/__tests__/support/interactions';
import { setPosition } from '@/__tests__/support/locationInteractions';
import { restartSignedInApp, setNetworkState } from '@/__tests__/support/renderApp';
import { buildFees, buildTransaction } from '@/__tests__/support/testTransactions';

test('dials support after an offline restart', async () => {
  const { app } = await renderCardTab();
  await screen.findByText('No transactions yet');
  await setNetworkState(app, false);
  await restartSignedInApp(app);
  const openUrl = jest.spyOn(app.device.linking, 'openUrl');
  await openTab('Card');
  await pressButton('Manage card');

  await pressButton('Call card support, (800) 555-0134');

  expect(openUrl).toHaveBeenCalledWith('tel:+18005550134');
});

test('explains the available balance by the pending charge', async () => {
  await renderCardDetails({
    availableCents: 100_00,
    transactions: [buildTransaction({ pending: true })],
  });

  expect(await screen.findByLabelText(/^Pending: Merchant 0, .\$12\.50$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ledger balance, $112.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('Available balance, $100.00')).toBeOnTheScreen();
});

test('masks both balances while the balance is hidden', async () => {
  await renderCardTab({ availableCents: 100_00 });
  await pressButton('Hide balance');

  await pressButton('Manage card');

  await screen.findByText("You haven't paid any fees this year.");
  expect(screen.queryByText('$100.00')).not.toBeOnTheScreen();
});

test("totals every fee of this year and none of last year's", async () => {
  const lastYearFee = buildTransaction({ type: 'fee', postedAt: '2026-12-31T23:30:00-08:00' });

  await renderCardDetails({ transactions: [...buildFees(32), lastYearFee] });

  expect(await screen.findByLabelText('Total fees, $80.00')).toBeOnTheScreen();
});

test('opens Locations with the fee-free filter', async () => {
  const { app } = await renderCardDetails();
  setPosition(app, { lat: 40.75, lng: -73.99 });

  await pressButton('Find fee-free ATMs');

  expect(await screen.findByRole('checkbox', { name: 'Fee-free' })).toBeChecked();
});
