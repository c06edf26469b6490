import fc from 'fast-check';

import { MAX_AMOUNT_CENTS, parseAmountCents, validateAmountText } from '@/domain/money';
import { formatMoney } from '@/utils/formatMoney';

test.each([
  ['5,912.00', 591200],
  ['1,234.5', 123450],
  ['$50', 5000],
  ['50,00', 5000],
  ['12,5', 1250],
  ['50,000', 5000000],
  ['1.234,56', 123456],
  ['1\u00a0234,56 $', 123456],
  [' $ 19.99\n', 1999],
  ['USD 20', 2000],
  ['20 usd', 2000],
  ['\u200e$7.10', 710],
  ['＄５０．２５', 5025],
  ['.5', 50],
  ['5.', 500],
  ['0.29', 29],
  ['007', 700],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test.each([
  '',
  '$',
  '.',
  '1,23,4',
  '1.234',
  '0,500',
  '1234,567',
  '12 50',
  '1,234,56',
  '-5',
  '(5)',
  '1e3',
  '5k',
  '0x10',
  '5²',
  '1$2',
  '50¢',
  '€5',
])('returns null for %j', (text) => {
  expect(parseAmountCents(text)).toBeNull();
});

test.each([
  ['1,23,4', 'amount_separators_invalid'],
  ['1.234', 'amount_too_many_decimals'],
  ['-$5', 'amount_negative'],
  ['fifty', 'amount_invalid'],
  ['10,000,000.01', 'amount_too_large'],
  ['9'.repeat(30), 'amount_too_large'],
  ['10,000,000', undefined],
  [' ', undefined],
])('validates %j as %s', (text, expectedCode) => {
  expect(validateAmountText(text)).toBe(expectedCode);
});

test.each([
  ['the app', formatMoney],
  ...['de-DE', 'fr-FR', 'es-MX'].map((locale) => [
    locale,
    (cents) => (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }),
  ]),
])('parses every amount as formatted by %s', (_name, formatAmount) => {
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT_CENTS), (amountCents) => {
      expect(parseAmountCents(formatAmount(amountCents))).toBe(amountCents);
    }),
    { seed: 1 },
  );
});
