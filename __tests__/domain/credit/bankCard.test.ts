import {
  formatCardNumberInput,
  formatExpiryInput,
  toBankCard,
  validateBankCard,
} from '@/domain/credit/bankCard';

const TODAY = '2027-03-31';
const values = {
  cardNumber: '4242 4242 4242 4242',
  expiry: '08/30',
  securityCode: '123',
  zip: '10001',
};

test.each([
  { cardNumber: ' 4242-4242-4242-4242\n' },
  { expiry: '8/30' },
  { expiry: '0830' },
  { expiry: '08 / 2030' },
  { expiry: '08-30' },
  { securityCode: '123 ' },
  { zip: '10001-1234' },
])('reads %j as the same card', (changes) => {
  expect(validateBankCard({ ...values, ...changes }, TODAY)).toEqual({});
  expect(toBankCard({ ...values, ...changes })).toEqual({
    number: '4242424242424242',
    expiryMonth: '2030-08',
    securityCode: '123',
    zip: '10001',
  });
});

test('accepts a card on the last day of its expiry month', () => {
  expect(validateBankCard({ ...values, expiry: '03/27' }, TODAY)).toEqual({});
});

test.each([
  [{ cardNumber: '' }, { cardNumber: 'bank_card_number_invalid' }],
  [{ cardNumber: '4242 4242 4242 4241' }, { cardNumber: 'bank_card_number_invalid' }],
  [{ expiry: '13/30' }, { expiry: 'bank_card_expiry_invalid' }],
  [{ expiry: '02/27' }, { expiry: 'bank_card_expired' }],
  [{ securityCode: '12' }, { securityCode: 'bank_card_code_invalid' }],
  [{ cardNumber: '378282246310005' }, { securityCode: 'bank_card_code_invalid' }],
  [{ zip: '1000' }, { zip: 'bank_card_zip_invalid' }],
])('rejects %j with %j', (changes, expectedErrors) => {
  expect(validateBankCard({ ...values, ...changes }, TODAY)).toEqual(expectedErrors);
});

test.each([
  ['', ''],
  ['4242 ', '4242'],
  ['424242', '4242 42'],
  ['378282246310005', '3782 822463 10005'],
])('formats the card number "%s" as "%s"', (text, expectedText) => {
  expect(formatCardNumberInput(text)).toBe(expectedText);
});

test.each([
  ['08', '08'],
  ['083', '08/3'],
  ['830', '8/30'],
  ['122030', '12/2030'],
  ['08/', '08/'],
])('formats the expiry "%s" as "%s"', (text, expectedText) => {
  expect(formatExpiryInput(text)).toBe(expectedText);
});
