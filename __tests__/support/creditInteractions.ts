import { screen } from '@testing-library/react-native';

import { TEST_CARD_NUMBERS } from '@/dev/fakeCardTokenizer';
import { createBearerClient } from '@/dev/seed/seedClients';
import { fetchCredit } from '@/services/credit/creditService';

import { enterText, openTab, pressButton, pressControl } from './interactions';

export async function openPayScreen() {
  await openTab('Credit');
  await pressButton(/^Make (a|another) payment$/);
  await pressControl('radio', /^Prepaid card/);
}

export async function enterBankCard(cardNumber = TEST_CARD_NUMBERS.valid) {
  await pressControl('radio', /^Bank card/);
  await enterText('Card number', cardNumber);
  await enterText('Expiration date', '1299');
  await enterText('Security code', '123');
  await enterText('Billing ZIP code', '10001');
}

/** Opens the review of a $50 payment. Without `cardNumber`, the source is the prepaid card. */
export async function openReview(cardNumber?) {
  await openPayScreen();
  await enterText('Amount', '50');
  if (cardNumber) await enterBankCard(cardNumber);
  await pressButton('Review and confirm');
  await screen.findByText('Pay $50.00?');
}

export async function confirmPayment(cardNumber?) {
  await openReview(cardNumber);
  await pressButton('Confirm payment');
}

export async function listServerPayments(user) {
  return (await fetchCredit(createBearerClient(user.idToken))).line.payments;
}
