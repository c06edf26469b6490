import { NavigationContext } from '@react-navigation/native';
import { renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { pressButton } from '@/__tests__/support/interactions';
import {
  buildRefundDeposit,
  buildReturnDetails,
  DEDUCTION_DETAILS,
} from '@/__tests__/support/testReturns';
import { RefundPanel } from '@/components/returns/RefundPanel';
import { createI18n } from '@/locales/i18n';

const taxReturn = buildReturnDetails({
  ...DEDUCTION_DETAILS,
  status: 'refund_sent',
  officePhone: '(212) 555-0142',
});

async function renderPanel(deposit) {
  const navigation = { navigate: jest.fn() };
  await renderAsync(
    <I18nextProvider i18n={createI18n('en')}>
      <NavigationContext value={navigation}>
        <RefundPanel taxReturn={taxReturn} deposit={deposit} />
      </NavigationContext>
    </I18nextProvider>,
  );
  return navigation;
}

test('confirms a $3,460 deposit', async () => {
  await renderPanel(buildRefundDeposit());

  expect(screen.getByText('This matches the $3,460.00 deposit on your card.')).toBeOnTheScreen();
});

test("opens the deposit's transaction", async () => {
  const transaction = buildRefundDeposit();
  const navigation = await renderPanel(transaction);

  await pressButton('See the deposit');

  expect(navigation.navigate).toHaveBeenCalledWith('TransactionDetail', { transaction });
});

test('shows $360 as unexplained for a $3,100 deposit, and whom to call', async () => {
  const deposit = buildRefundDeposit({ amountCents: 3_100_00 });

  await renderPanel(deposit);

  expect(screen.getByText('$360.00 is not explained')).toBeOnTheScreen();
  expect(screen.getByText(/less than expected. Call .* at \(212\) 555-0142/)).toBeOnTheScreen();
});

test('shows the excess of a larger deposit as unexplained', async () => {
  const deposit = buildRefundDeposit({ amountCents: 3_500_00 });

  await renderPanel(deposit);

  expect(screen.getByText('$40.00 is not explained')).toBeOnTheScreen();
  expect(screen.getByText(/more than expected/)).toBeOnTheScreen();
});
