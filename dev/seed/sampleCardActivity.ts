import type { TransactionType } from '@/domain/card';
import { DAY_MS, MINUTE_MS } from '@/domain/clock';

import type { CardOptions, SeedTransaction } from './customers';
import { createRandom } from './random';
import { buildSampleCharge } from './sampleCardRecord';
import { SAMPLE_REFUND_DEPOSIT } from './sampleReturns';

const MERCHANTS = [
  { name: 'Larkfield Market', minimumCents: 18_00, maximumCents: 140_00 },
  { name: 'Corner Fuel', minimumCents: 20_00, maximumCents: 55_00 },
  { name: 'Alder Street Pharmacy', minimumCents: 6_00, maximumCents: 60_00 },
  { name: 'Metro Transit', minimumCents: 2_75, maximumCents: 33_00 },
  { name: 'Taquería El Roble', minimumCents: 9_00, maximumCents: 38_00 },
  { name: 'Brightwash Laundry', minimumCents: 8_00, maximumCents: 24_00 },
  { name: 'Pennywise Goods', minimumCents: 12_00, maximumCents: 120_00 },
];

/** These add up to the refund deposit, so it leaves today's balance unchanged. */
const REFUND_PURCHASES = [
  { description: 'Elm Court Apartments', amountCents: -1_300_00 },
  { description: 'Ridgeway Auto Repair', amountCents: -1_245_60 },
  { description: 'Homestead Appliances', amountCents: -914_40 },
];

function buildRefundActivity(): SeedTransaction[] {
  const depositMs = Date.parse(SAMPLE_REFUND_DEPOSIT.postedAt);
  return [
    {
      ...SAMPLE_REFUND_DEPOSIT,
      id: 'TX470000',
      description: 'Federal tax refund',
      type: 'deposit',
      pending: false,
    },
    ...REFUND_PURCHASES.map((purchase, index): SeedTransaction => ({
      ...purchase,
      id: `TX${470_001 + index}`,
      postedAt: new Date(depositMs + (index + 1) * DAY_MS).toISOString(),
      type: 'purchase',
      pending: false,
    })),
  ];
}

/**
 * Returns last year's refund deposit and a year of activity that ends with `latestCharge`. The
 * balance never falls below zero.
 */
export function generateCardActivity(latestCharge = buildSampleCharge()): CardOptions {
  const random = createRandom(2027);
  const transactions: SeedTransaction[] = [];
  let availableCents = 180_00;

  function addTransaction(
    daysAgo: number,
    type: TransactionType,
    description: string,
    amountCents: number,
  ): void {
    if (availableCents + amountCents < 0) return;
    availableCents += amountCents;
    const postedAtMs = Date.now() - daysAgo * DAY_MS - random.pickInteger(10, 400) * MINUTE_MS;
    // Today's fee must fall in the current year, also early on January 1.
    const earliestMs = daysAgo === 0 ? new Date().setHours(0, 0, 0, 0) : 0;
    transactions.push({
      id: `TX${480_000 + transactions.length}`,
      postedAt: new Date(Math.max(postedAtMs, earliestMs)).toISOString(),
      description,
      amountCents,
      type,
      pending: type === 'purchase' && daysAgo === 0,
    });
  }

  for (let daysAgo = 365; daysAgo >= 0; daysAgo -= 1) {
    if (daysAgo % 14 === 2) addTransaction(daysAgo, 'deposit', 'Harbor Foods payroll', 862_40);
    if (daysAgo % 45 === 9) addTransaction(daysAgo, 'reload', 'Cash reload', 100_00);
    if (daysAgo % 28 === 1) addTransaction(daysAgo, 'purchase', 'Elm Court Apartments', -650_00);
    if (daysAgo % 30 === 0) {
      addTransaction(daysAgo, 'atm', 'ATM at 5th and Main', -60_00);
      addTransaction(daysAgo, 'fee', 'Out-of-network ATM fee', -2_50);
    }
    const { name, minimumCents, maximumCents } = random.pickElement(MERCHANTS);
    addTransaction(daysAgo, 'purchase', name, -random.pickInteger(minimumCents, maximumCents));
  }
  return {
    availableCents: availableCents + latestCharge.amountCents,
    transactions: [...buildRefundActivity(), ...transactions, latestCharge],
  };
}
