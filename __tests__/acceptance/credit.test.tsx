import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  listServerPayments,
  openPayScreen,
  openReview,
} from '@/__tests__/support/creditInteractions';
import { enterText, pressButton } from '@/__tests__/support/interactions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { TEST_CARD_NUMBERS } from '@/dev/fakeCardTokenizer';
import { createBorrower } from '@/dev/seed/creditLines';

test('check 6: $250 against a $200 balance disables confirmation and shows an error', async () => {
  await renderSignedInApp(await createBorrower({ balanceCents: 200_00 }));
  await openPayScreen();

  await enterText('Amount', '250');

  expect(
    await screen.findByRole('alert', { name: 'You can pay up to $200.00.' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review and confirm' })).toBeDisabled();
});

test('check 7: a double tap pays $50 once from a bank card, shows the receipt and lowers the balance', async () => {
  const user = await createBorrower({ balanceCents: 200_00 });
  await renderSignedInApp(user);
  await openReview(TEST_CARD_NUMBERS.valid);
  const confirmButton = screen.getByRole('button', { name: 'Confirm payment' });

  // One act() scope delivers both taps before the button renders as disabled.
  act(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });

  expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
  await pressButton('Done');
  expect(await screen.findByText('$150.00')).toBeOnTheScreen();
  expect(await listServerPayments(user)).toMatchObject([
    { amountCents: 50_00, source: 'bank_card', state: 'succeeded' },
  ]);
});
