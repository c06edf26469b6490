import { randomUUID } from 'node:crypto';

import { TEST_NONCES } from '@/dev/testNonces';
import { toCalendarDate } from '@/domain/calendarDate';
import { DAY_MS } from '@/domain/clock';
import type { Statement } from '@/domain/credit/creditLine';
import type { PaymentRequest } from '@/domain/credit/payment';

import { type CardOptions, createLinkedTestUser, type LinkedTestUser } from './customers';
import { backOfficeClient, createBearerClient } from './seedClients';

function getLineId({ customerId }: LinkedTestUser): string {
  return `line-${customerId}`;
}

/** By default the balance is $200, with $25 due in five days. */
export function buildStatement(
  user: LinkedTestUser,
  overrides: Partial<Statement> = {},
): Statement {
  return {
    lineId: getLineId(user),
    issuedAt: new Date().toISOString(),
    balanceCents: 200_00,
    minDueCents: 25_00,
    dueDate: toCalendarDate(new Date(Date.now() + 5 * DAY_MS)),
    aprBasisPoints: 3590,
    appliedPaymentIds: [],
    ...overrides,
  };
}

/** By default the request pays $50 from a bank card, under a new key. */
export function buildPaymentRequest(
  user: LinkedTestUser,
  { nonce = TEST_NONCES.valid, ...overrides }: Partial<PaymentRequest> & { nonce?: string } = {},
): PaymentRequest {
  return {
    idempotencyKey: randomUUID(),
    lineId: getLineId(user),
    amountCents: 50_00,
    source: { type: 'bank_card', nonce, last4: '4242' },
    ...overrides,
  };
}

export function seedStatement(user: LinkedTestUser, overrides?: Partial<Statement>): Promise<void> {
  return backOfficeClient.sendRequest({
    method: 'PUT',
    path: `/customers/${user.customerId}/credit-statement`,
    json: buildStatement(user, overrides),
  });
}

export function seedPayment(
  user: LinkedTestUser,
  overrides?: Parameters<typeof buildPaymentRequest>[1],
): Promise<void> {
  return createBearerClient(user.idToken).sendRequest({
    method: 'POST',
    path: '/credit/payments',
    json: buildPaymentRequest(user, overrides),
  });
}

/** Creates a linked user who has a credit line. */
export async function createBorrower({
  availableCents,
  isLocked,
  ...statement
}: Partial<Statement> &
  Pick<CardOptions, 'availableCents' | 'isLocked'> = {}): Promise<LinkedTestUser> {
  const user = await createLinkedTestUser({ availableCents, isLocked });
  await seedStatement(user, statement);
  return user;
}
