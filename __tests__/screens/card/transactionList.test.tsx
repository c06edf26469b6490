import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';

import { renderCardTab } from '@/__tests__/support/cardInteractions';
import { selectOption } from '@/__tests__/support/interactions';
import { buildTransaction, buildTransactions } from '@/__tests__/support/testTransactions';

const [first, second, third] = buildTransactions(3).map((transaction) => ({
  ...transaction,
  accountId: 'a1',
}));

function callListHandler(name) {
  return act(async () => screen.UNSAFE_getByType(FlashList).props[name]());
}

/** Loads both `pages`, the second of which ends with `third`. Returns the mock that serves them. */
async function loadTwoPages(pages) {
  const fetchPage = jest.fn(async (url) =>
    Response.json(
      url.includes('cursor=')
        ? { transactions: pages[1], nextCursor: null }
        : { transactions: pages[0], nextCursor: 'next' },
    ),
  );
  await renderCardTab(
    {},
    {
      fetch: (url, init) =>
        url.includes('/card/transactions') ? fetchPage(url) : fetch(url, init),
    },
  );
  await screen.findByText(first.description);
  await callListHandler('onEndReached');
  await screen.findByText(third.description);
  return fetchPage;
}

test('the type filter finds a fee that is three pages back', async () => {
  const fee = buildTransaction({
    id: 'FEE',
    type: 'fee',
    description: 'Old fee',
    postedAt: '2026-03-01T18:00:00Z',
  });
  await renderCardTab({ transactions: [...buildTransactions(70), fee] });

  await selectOption('Transaction type', 'Fees');

  expect(await screen.findByText('Old fee')).toBeOnTheScreen();
  expect(screen.queryByText('Merchant 0')).not.toBeOnTheScreen();
});

test('says when no transaction has the selected type', async () => {
  await renderCardTab({ transactions: buildTransactions(1) });

  await selectOption('Transaction type', 'Reloads');

  expect(await screen.findByText('None of this type')).toBeOnTheScreen();
});

test('shows a transaction that is on two pages once', async () => {
  await loadTwoPages([
    [first, second],
    [second, third],
  ]);

  expect(screen.getAllByText(second.description)).toHaveLength(1);
});

test('pull-to-refresh requests only the first page', async () => {
  const fetchPage = await loadTwoPages([[first, second], [third]]);
  const transactions = buildTransactions(30).map((transaction) => ({
    ...transaction,
    accountId: 'a1',
  }));
  fetchPage.mockClear().mockResolvedValueOnce(Response.json({ transactions, nextCursor: 'next' }));

  await callListHandler('onRefresh');

  await screen.findByText('Merchant 3');
  expect(fetchPage.mock.calls).toEqual([[expect.not.stringContaining('cursor=')]]);
});

test('a failed refresh keeps the loaded pages', async () => {
  const fetchPage = await loadTwoPages([[first, second], [third]]);
  fetchPage.mockRejectedValue(new Error('ECONNRESET'));

  await callListHandler('onRefresh');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText(third.description)).toBeOnTheScreen();
});
