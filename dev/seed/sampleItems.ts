import { toCalendarDate } from '@/domain/calendarDate';
import type { ItemCategory } from '@/domain/items/categories';
import type { ItemKind } from '@/domain/items/item';
import { formatMoney } from '@/utils/formatMoney';

import { createTestItem } from './items';
import { renderSamplePage } from './samplePageImage';
import type { TestUser } from './users';

type SampleItem = [
  date: string,
  kind: ItemKind,
  category: ItemCategory,
  name: string,
  amountCents: number | null,
];

function listSampleItems(): SampleItem[] {
  const year = new Date().getFullYear();
  return [
    [toCalendarDate(new Date()), 'receipt', 'medical', 'Alder Street Pharmacy', 24_80],
    [`${year}-01-01`, 'donation', 'money', 'Eastside Food Pantry', 25_00],
    [`${year - 1}-12-31`, 'document', 'w2', 'Harbor Foods', null],
    [`${year - 1}-12-14`, 'donation', 'money', 'Cáritas del Valle', 300_00],
    [`${year - 1}-10-03`, 'donation', 'goods', 'Second Wind Thrift', 140_00],
    [`${year - 1}-09-12`, 'donation', 'goods', 'Second Wind Thrift', 220_00],
    [`${year - 1}-08-30`, 'donation', 'goods', 'Open Door Shelter', 165_00],
    [`${year - 1}-08-21`, 'receipt', 'child_care', 'Little Acorns Day Care', 420_00],
    [`${year - 1}-06-09`, 'receipt', 'medical', 'Northgate Dental', 185_00],
    [`${year - 1}-04-27`, 'donation', 'money', 'Eastside Food Pantry', 50_00],
    [`${year - 1}-03-12`, 'receipt', 'work', 'Ironstep Work Boots', 89_99],
    [`${year - 2}-12-31`, 'document', 'w2', 'Harbor Foods', null],
    [`${year - 2}-12-31`, 'document', 'w2', 'Lakeview Cleaning', null],
  ];
}

export async function seedSampleItems(user: TestUser): Promise<void> {
  for (const [date, kind, category, name, amountCents] of listSampleItems()) {
    const totalLines = amountCents === null ? [] : [`Total: ${formatMoney(amountCents)}`];
    const page = await renderSamplePage(name, [
      `Date: ${date}`,
      `For: ${user.displayName}`,
      ...totalLines,
    ]);
    const nameField = kind === 'donation' ? { charityName: name } : { payee: name };
    await createTestItem(user, { date, kind, category, amountCents, ...nameField }, [page]);
  }
}
