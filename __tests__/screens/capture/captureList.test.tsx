import { screen } from '@testing-library/react-native';

import { openItemList } from '@/__tests__/support/captureInteractions';
import { enterText, pressButton, selectOption } from '@/__tests__/support/interactions';

const ITEMS = [
  { kind: 'receipt', payee: 'Pharmacy' },
  { kind: 'donation', charityName: 'Cáritas', amountCents: 50_00 },
];

test('shows only the items of the selected kind', async () => {
  await openItemList(ITEMS);

  await selectOption('Filter by kind', 'Receipts');

  expect(await screen.findByText('Pharmacy')).toBeOnTheScreen();
  expect(screen.queryByText('Cáritas')).not.toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
  await openItemList(ITEMS);

  await enterText('Search', 'CARITAS');

  expect(await screen.findByText('Cáritas')).toBeOnTheScreen();
  expect(screen.queryByText('Pharmacy')).not.toBeOnTheScreen();
});

test('a search without matches offers to show all items', async () => {
  await openItemList(ITEMS);
  await enterText('Search', 'dentist');

  await pressButton('Show all items');

  expect(await screen.findByText('Pharmacy')).toBeOnTheScreen();
});

test('the capture form suggests an earlier charity', async () => {
  await openItemList(ITEMS);
  await pressButton('Capture item');
  await enterText('Charity', 'cari');

  await pressButton('Use Cáritas');

  expect(await screen.findByDisplayValue('Cáritas')).toBeOnTheScreen();
});
