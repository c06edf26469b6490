import { createEmptyItemForm, toItemFields, validateItemForm } from '@/domain/items/itemForm';

const donation = {
  ...createEmptyItemForm('2026-12-31'),
  amount: '50',
  charityName: ' Pantry ',
  pageFileNames: ['1.jpg'],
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
  ['pageFileNames', [], 'pages_required'],
  ['pageFileNames', [...'123456'], 'too_many_pages'],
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
  expect(toItemFields({ ...donation, note: ' ' })).toMatchObject({
    charityName: 'Pantry',
    note: null,
  });
});
