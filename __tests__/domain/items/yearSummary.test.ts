import { buildCapturedItem } from '@/dev/seed/items';
import { summarizeYear } from '@/domain/items/yearSummary';

function summarizeItems(fieldsList) {
  const gift = { date: '2026-06-01', kind: 'donation', category: 'money', charityName: 'Pantry' };
  return summarizeYear(
    fieldsList.map((fields) => buildCapturedItem({ ...gift, ...fields })),
    2026,
  );
}

test('selects items by tax year, not by date', () => {
  const summary = summarizeItems([
    { date: '2027-01-15', taxYear: 2026, amountCents: 100 },
    { taxYear: 2025, amountCents: 20 },
  ]);

  expect(summary.totalsByKind).toEqual({ donation: 100, receipt: 0, document: 0 });
});

test("adds up a charity's spellings under the newest one", () => {
  const { charities } = summarizeItems([
    { charityName: 'CARITAS', amountCents: 100 },
    { charityName: 'Cáritas', amountCents: 50, date: '2026-07-01' },
  ]);

  expect(charities).toEqual([{ key: 'Cáritas', itemCount: 2, amountCents: 150 }]);
});

test('orders the expense categories by amount and excludes documents', () => {
  const { expenseCategories } = summarizeItems([
    { amountCents: 100 },
    { kind: 'receipt', category: null, amountCents: 300 },
    { kind: 'document', category: 'w2', amountCents: 40_000_00 },
  ]);

  expect(expenseCategories).toMatchObject([
    { key: 'other', amountCents: 300 },
    { key: 'money', amountCents: 100 },
  ]);
});

test.each([
  [1, 'one $250.00 gift', [{ amountCents: 250_00 }]],
  [0, 'one $249.99 gift', [{ amountCents: 249_99 }]],
  [0, 'five $50.00 gifts', Array(5).fill({ amountCents: 50_00 })],
  [0, 'an acknowledged gift', [{ amountCents: 250_00, hasAcknowledgment: true }]],
  [0, 'a $250.00 receipt', [{ kind: 'receipt', amountCents: 250_00 }]],
])('flags %i missing acknowledgments for %s', (expectedCount, _description, fieldsList) => {
  expect(summarizeItems(fieldsList).unacknowledgedGifts).toHaveLength(expectedCount);
});

test.each([
  [false, 'goods', 200_00],
  [true, 'goods', 200_01],
  [false, 'money', 900_00],
])(
  'isForm8283Required is %s for $300 in goods plus %s of %i cents',
  (expected, category, amountCents) => {
    const summary = summarizeItems([
      { category: 'goods', amountCents: 300_00 },
      { category, amountCents },
    ]);

    expect(summary.isForm8283Required).toBe(expected);
  },
);
