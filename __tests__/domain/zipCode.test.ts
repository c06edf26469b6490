import { parseZipCode, validateZipCode } from '@/domain/zipCode';

test.each([
  ['06520', '06520'],
  ['00901', '00901'],
  ['02108-1234', '02108'],
  ['02108 1234', '02108'],
  ['021081234', '02108'],
  ['02108 – 1234', '02108'],
  [' 02108\n', '02108'],
  ['\u202A02108\u202C', '02108'],
  ['０２１０８', '02108'],
])('parseZipCode reads %j as %s', (text, expectedZipCode) => {
  expect(parseZipCode(text)).toBe(expectedZipCode);
});

test.each(['', '6520', '065201', '02108-12', 'Boston', '02108, 02109'])(
  'parseZipCode returns null for %j',
  (text) => {
    expect(parseZipCode(text)).toBeNull();
  },
);

test.each([
  ['06520', undefined],
  ['  ', 'zip_required'],
  ['6520', 'zip_too_short'],
  ['2108-1234', 'zip_too_short'],
  ['065201', 'zip_invalid'],
  ['Boston', 'zip_invalid'],
])('validateZipCode maps %j to %s', (text, expectedCode) => {
  expect(validateZipCode(text)).toBe(expectedCode);
});
