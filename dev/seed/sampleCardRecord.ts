import { toItemPrefill } from '@/domain/transactionRecords';
import { formatMoney } from '@/utils/formatMoney';

import type { SeedTransaction } from './customers';
import { createTestItem } from './items';
import { renderSamplePage } from './samplePageImage';
import type { TestUser } from './users';

/** Returns a charge posted now, so it is the first row of the transaction list. */
export function buildSampleCharge(): SeedTransaction {
  return {
    id: 'TX490000',
    postedAt: new Date().toISOString(),
    description: 'Northgate Dental',
    amountCents: -45_00,
    type: 'purchase',
    pending: false,
  };
}

/** Stores the receipt that documents `charge`. */
export async function seedSampleCardRecord(user: TestUser, charge: SeedTransaction): Promise<void> {
  const fields = toItemPrefill(charge);
  const page = await renderSamplePage(charge.description, [
    `Date: ${fields.date}`,
    'Cleaning copay',
    `Total: ${formatMoney(-charge.amountCents)}`,
  ]);
  await createTestItem(user, { ...fields, category: 'medical' }, [page]);
}
