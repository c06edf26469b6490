import { buildCapturedItem } from '@/dev/seed/items';
import { groupItemsByTaxYear } from '@/domain/items/itemGroups';

test('orders by tax year, then date, then creation time, newest first', () => {
  const [march, laterCapture, form, january] = [
    { date: '2026-03-01', createdAt: '2026-03-01T10:00:00.000Z' },
    { date: '2026-03-01', createdAt: '2026-03-01T11:00:00.000Z' },
    { date: '2027-02-01', taxYear: 2026 },
    { date: '2027-01-01' },
  ].map((fields) => buildCapturedItem(fields));

  expect(groupItemsByTaxYear([march, laterCapture, form, january])).toEqual([
    { taxYear: 2027, items: [january] },
    { taxYear: 2026, items: [form, laterCapture, march] },
  ]);
});
