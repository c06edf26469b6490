import { randomUUID } from 'node:crypto';

import { doc, updateDoc } from 'firebase/firestore/lite';

import { DAY_MS } from '@/domain/clock';
import type { CreditPayment } from '@/domain/credit/payment';

import { buildStatement, seedStatement } from './creditLines';
import type { LinkedTestUser } from './customers';
import { adminFirestore } from './seedClients';

/** Creates a refund advance that is due in five days, with a payment from the previous month. */
export async function seedSampleCredit(user: LinkedTestUser): Promise<void> {
  const statement = buildStatement(user, { balanceCents: 412_60, minDueCents: 35_00 });
  const payment: CreditPayment = {
    id: randomUUID(),
    lineId: statement.lineId,
    amountCents: 100_00,
    source: 'bank_card',
    last4: '4242',
    state: 'succeeded',
    processorRef: 'PM7C41E90B',
    failureReason: null,
    createdAt: new Date(Date.now() - 27 * DAY_MS).toISOString(),
  };
  await seedStatement(user, statement);
  // No route accepts a payment with a past date.
  await updateDoc(doc(adminFirestore, 'creditLedgers', user.customerId), { payments: [payment] });
  await seedStatement(user, { ...statement, appliedPaymentIds: [payment.id] });
}
