import { buildCapturedItem } from '@/dev/seed/items';
import {
  buildItemIndex,
  buildNameIndex,
  findMatches,
  suggestNames,
} from '@/domain/items/itemSearch';

const item = buildCapturedItem({ payee: "Cáritas St. Mary's", note: 'Niño', amountCents: 1250_00 });
const itemIndex = buildItemIndex([item], () => ['W-2']);

test.each(['', 'CARITAS', 'ca\u0301ritas', 'st mary’s', ' nino  caritas ', '$1,250.00', 'w2'])(
  'the query %j finds the item',
  (query) => {
    expect(findMatches(itemIndex, query)).toEqual([item]);
  },
);

test.each(['caritas pharmacy', '.*', 'null'])('the query %j finds nothing', (query) => {
  expect(findMatches(itemIndex, query)).toEqual([]);
});

const nameIndex = buildNameIndex(
  [
    buildCapturedItem({ payee: 'cafe luna', date: '2026-01-01' }),
    buildCapturedItem({ payee: 'Car Wash', date: '2026-02-01' }),
    buildCapturedItem({ payee: 'Café Luna', date: '2026-03-01' }),
    buildCapturedItem({ kind: 'donation', charityName: 'Caritas' }),
  ],
  'receipt',
);

test('suggests each matching name of the kind once, most recent first', () => {
  expect(suggestNames(nameIndex, 'ca')).toEqual(['Café Luna', 'Car Wash']);
});

test('does not suggest the name that is already entered', () => {
  expect(suggestNames(nameIndex, 'Café Luna')).toEqual([]);
});
