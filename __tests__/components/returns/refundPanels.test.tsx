import { randomUUID } from 'node:crypto';

import { NavigationContext } from '@react-navigation/native';
import { renderAsync, screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import {
  buildRefundDeposit,
  buildReturnDetails,
  DEDUCTION_DETAILS,
} from '@/__tests__/support/testReturns';
import { RefundHoldPanel } from '@/components/returns/RefundHoldPanel';
import { RefundPanel } from '@/components/returns/RefundPanel';
import { DependenciesContext } from '@/contexts/DependenciesContext';
import { LanguageProvider } from '@/contexts/LanguageContext';
import { PreferencesContext } from '@/contexts/PreferencesContext';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createFakeDevice } from '@/dev/fakes/fakeDevice';
import { createStore } from '@/utils/store';

const taxReturn = buildReturnDetails({
  ...DEDUCTION_DETAILS,
  status: 'accepted',
  hasEarnedIncomeCredit: true,
  officePhone: '(212) 555-0142',
});

async function renderPanel(panel) {
  const navigation = { navigate: jest.fn() };
  const clock = createFakeClock('2027-02-03T12:00:00-08:00');
  await renderAsync(
    <DependenciesContext value={{ clock, device: createFakeDevice(randomUUID) }}>
      <PreferencesContext value={createStore({ language: 'en' })}>
        <LanguageProvider>
          <NavigationContext value={navigation}>{panel}</NavigationContext>
        </LanguageProvider>
      </PreferencesContext>
    </DependenciesContext>,
  );
  return navigation;
}

test('confirms a $3,460 deposit', async () => {
  await renderPanel(<RefundPanel taxReturn={taxReturn} deposit={buildRefundDeposit()} />);

  expect(screen.getByText('This matches the $3,460.00 deposit on your card.')).toBeOnTheScreen();
});

test("opens the deposit's transaction", async () => {
  const transaction = buildRefundDeposit();
  const navigation = await renderPanel(<RefundPanel taxReturn={taxReturn} deposit={transaction} />);

  await pressButton('See the deposit');

  expect(navigation.navigate).toHaveBeenCalledWith('TransactionDetail', { transaction });
});

test('shows $360 as unexplained for a $3,100 deposit, and whom to call', async () => {
  const deposit = buildRefundDeposit({ amountCents: 3_100_00 });

  await renderPanel(<RefundPanel taxReturn={taxReturn} deposit={deposit} />);

  expect(screen.getByText('$360.00 is not explained')).toBeOnTheScreen();
  expect(screen.getByText(/less than expected. Call .* at \(212\) 555-0142/)).toBeOnTheScreen();
});

test('shows the excess of a larger deposit as unexplained', async () => {
  const deposit = buildRefundDeposit({ amountCents: 3_500_00 });

  await renderPanel(<RefundPanel taxReturn={taxReturn} deposit={deposit} />);

  expect(screen.getByText('$40.00 is not explained')).toBeOnTheScreen();
  expect(screen.getByText(/more than expected/)).toBeOnTheScreen();
});

test('warns of a credit payment that is due during the hold', async () => {
  const creditLine = { minDueCents: 25_00, dueDate: '2027-02-10' };

  await renderPanel(<RefundHoldPanel taxReturn={taxReturn} creditLine={creditLine} />);

  expect(screen.getByRole('alert')).toHaveTextContent(/\$25\.00 payment due Feb 10, 2027/);
});

test('does not warn of a credit payment that is due after the hold', async () => {
  const creditLine = { minDueCents: 25_00, dueDate: '2027-03-10' };

  await renderPanel(<RefundHoldPanel taxReturn={taxReturn} creditLine={creditLine} />);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
