import { isSameIssuerName } from '@/domain/appointments/issuerName';

test.each([
  ['Harbor Foods', 'HARBOR FOODS'],
  ['Panadería Núñez', 'Panaderia Nunez'],
  ['Lakeview Cleaning', ' Lake  View\u00A0Cleaning '],
  ['Wal-Mart', 'Walmart'],
  ['Rosa’s Diner', "Rosa's Diner"],
  ['Rosa´s Diner', 'Rosas Diner'],
  ['A.B.C. Staffing', 'ABC Staffing'],
  ['Hill & Sons', 'Hill and Sons'],
  ['The Corner Shop', 'Corner Shop'],
  ['Harbor Foods, Inc.', 'Harbor Foods'],
  ['Harbor Foods L.L.C.', 'Harbor Foods'],
  ['Harbor Foods Corp', 'Harbor Foods Corporation'],
  ['Harbor Foods Co., Ltd.', 'Harbor Foods'],
  ['Pet Co', 'Petco Inc'],
])('matches "%s" with "%s"', (firstName, secondName) => {
  expect(isSameIssuerName(firstName, secondName)).toBe(true);
});

test.each([
  ['Harbor Foods', 'Harbor Freight'],
  ['Harbor Foods', 'Harbor'],
  ['Costco', 'Cost'],
  ['Store 12', 'Store 21'],
  ['金龙餐厅', '华美超市'],
  ['Inc', 'LLC'],
])('distinguishes "%s" from "%s"', (firstName, secondName) => {
  expect(isSameIssuerName(firstName, secondName)).toBe(false);
});
