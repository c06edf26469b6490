import {
  createItemFormValues,
  toItemContent,
  toItemFormValues,
  validateItemForm,
} from '@/domain/items/itemForm';

const donation = {
  ...createItemFormValues('2026-12-31'),
  amount: '50',
  charityName: ' Pantry ',
  pages: [{ location: 'device', id: '1.jpg' }],
};

test('accepts a complete donation', () => {
  expect(validateItemForm(donation)).toEqual({});
});

test('accepts a receipt with only a page', () => {
  expect(validateItemForm({ ...donation, kind: 'receipt', amount: '', charityName: '' })).toEqual(
    {},
  );
});

test.each([
  ['amount', '', 'donation_amount_required'],
  ['amount', '0.00', 'donation_amount_required'],
  ['charityName', '  ', 'charity_required'],
  ['pages', [], 'pages_required'],
  ['pages', [...'123456'], 'too_many_pages'],
])('rejects a donation whose %s is %j', (fieldName, value, expectedCode) => {
  expect(validateItemForm({ ...donation, [fieldName]: value })).toEqual({
    [fieldName]: expectedCode,
  });
});

test('rejects a note of 1,001 characters', () => {
  expect(validateItemForm({ ...donation, note: 'x'.repeat(1001) })).toEqual({
    note: 'text_too_long',
  });
});

test('trims text and stores blank text as null', () => {
  expect(toItemContent({ ...donation, note: ' ' })).toMatchObject({
    charityName: 'Pantry',
    note: null,
  });
});

test.each([
  ['2027-01-20', 'w2', 2026],
  ['2027-04-30', 'form_1099', 2026],
  ['2027-05-01', 'w2', 2027],
  ['2027-01-20', 'irs_letter', 2027],
  ['2000-01-20', 'w2', 2000],
])(
  'a document dated %s with category %s defaults to tax year %i',
  (date, category, expectedYear) => {
    expect(toItemContent({ ...donation, kind: 'document', date, category }).taxYear).toBe(
      expectedYear,
    );
  },
);

test('an unchanged edit form gives the same content', () => {
  const content = toItemContent({
    ...donation,
    amount: '1,234.05',
    selectedTaxYear: 2024,
    hasAcknowledgment: true,
    transactionId: 'TX1',
  });

  expect(toItemContent(toItemFormValues(content))).toEqual(content);
});

test("prefills the absolute value of a purchase's negative amount", () => {
  expect(createItemFormValues('2027-01-07', { amountCents: -1250 }).amount).toBe('12.50');
});

test('an edit that turns a donation into a receipt keeps the name', () => {
  const values = toItemFormValues(toItemContent(donation));

  expect(toItemContent({ ...values, kind: 'receipt' })).toMatchObject({
    payee: 'Pantry',
    charityName: null,
  });
});
