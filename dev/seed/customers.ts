import { doc, writeBatch } from 'firebase/firestore/lite';

import { FAKE_CARD_ACCOUNTS_PATH } from '@/dev/functions/fakeCardProcessor';
import type { CardTransaction } from '@/domain/card';
import { sumAmountCents } from '@/domain/collections';
import { z } from '@/domain/zod';
import { submitLinkCode } from '@/services/accountLinkService';

import {
  adminFirestore,
  backOfficeClient,
  createBearerClient,
  createUniqueId,
} from './seedClients';
import { createTestUser, type TestUser, type TestUserOptions } from './users';

export type SeedTransaction = Omit<CardTransaction, 'accountId' | 'reference'> & {
  reference?: string;
};

export interface CardOptions {
  availableCents?: number;
  isLocked?: boolean;
  transactions?: SeedTransaction[];
}

export interface TestCustomer {
  customerId: string;
  cardAccountId: string;
}

export type LinkedTestUser = TestUser & TestCustomer;

async function createCardAccount({
  availableCents = 500_00,
  isLocked = false,
  transactions = [],
}: CardOptions): Promise<string> {
  const accountId = createUniqueId('account');
  const account = doc(adminFirestore, FAKE_CARD_ACCOUNTS_PATH, accountId);
  const ledgerCents =
    availableCents - sumAmountCents(transactions.filter(({ pending }) => pending));
  const batch = writeBatch(adminFirestore).set(account, {
    id: accountId,
    last4: '4821',
    availableCents,
    ledgerCents,
    isLocked,
    supportPhone: '+18005550134',
  });
  for (const transaction of transactions) {
    batch.set(doc(account, 'transactions', transaction.id), { ...transaction, accountId });
  }
  await batch.commit();
  return accountId;
}

/** Creates a card at the fake processor, and its customer through the back-office routes. */
export async function createTestCustomer(cardOptions: CardOptions = {}): Promise<TestCustomer> {
  const customerId = createUniqueId('customer');
  const cardAccountId = await createCardAccount(cardOptions);
  await backOfficeClient.sendRequest({
    method: 'PUT',
    path: `/customers/${customerId}`,
    json: { name: 'Sample Customer', cardAccountId },
  });
  return { customerId, cardAccountId };
}

export async function requestLinkCode(customerId: string): Promise<string> {
  const { code } = await backOfficeClient.requestJson(
    { method: 'POST', path: `/customers/${customerId}/link-code` },
    z.object({ code: z.string() }),
  );
  return code;
}

export async function createLinkedTestUser(
  options: TestUserOptions & CardOptions = {},
): Promise<LinkedTestUser> {
  const [user, customer] = await Promise.all([
    createTestUser(options),
    createTestCustomer(options),
  ]);
  await submitLinkCode(
    createBearerClient(user.idToken),
    await requestLinkCode(customer.customerId),
  );
  return { ...user, ...customer };
}
