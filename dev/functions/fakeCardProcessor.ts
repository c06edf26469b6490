import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';

import {
  type CardAccount,
  cardAccountSchema,
  cardTransactionSchema,
  TRANSACTION_PAGE_SIZE,
} from '@/domain/card';
import { getIsoDateTime } from '@/domain/clock';
import { idSchema } from '@/domain/validation';
import type { CardProcessor } from '@/functions/src/card/cardProcessor';
import type { FirebaseDependencies } from '@/functions/src/dependencies';
import { createProcessorError } from '@/functions/src/processors/processorClient';

export const FAKE_CARD_ACCOUNTS_PATH = 'fakeCardAccounts';

/** A cursor is the id of its page's first transaction. */
async function getCursorSnapshot(
  transactions: CollectionReference,
  cursor: string,
): Promise<DocumentSnapshot> {
  const snapshot = idSchema.safeParse(cursor).success ? await transactions.doc(cursor).get() : null;
  if (!snapshot?.exists) throw createProcessorError('cursor is unknown');
  return snapshot;
}

/** Keeps its state in Firestore, because the Functions emulator runs several processes. */
export function createFakeCardProcessor({ firestore, clock }: FirebaseDependencies): CardProcessor {
  const getAccountReference = (accountId: string): DocumentReference =>
    firestore.collection(FAKE_CARD_ACCOUNTS_PATH).doc(accountId);

  async function getAccount(accountId: string): Promise<CardAccount> {
    const account = (await getAccountReference(accountId).get()).data();
    if (!account) throw createProcessorError(`accountId (${accountId}) is unknown`);
    return cardAccountSchema.parse({ ...account, asOf: getIsoDateTime(clock) });
  }

  return {
    getAccount,

    async setLock(accountId, isLocked) {
      const account = await getAccount(accountId);
      await getAccountReference(accountId).update({ isLocked });
      return { ...account, isLocked };
    },

    async listTransactions(accountId, { cursor, type, status, reference }) {
      const collection = getAccountReference(accountId).collection('transactions');
      let query = collection.orderBy('postedAt', 'desc').limit(TRANSACTION_PAGE_SIZE + 1);
      if (type) query = query.where('type', '==', type);
      if (status === 'pending') query = query.where('pending', '==', true);
      if (reference) query = query.where('reference', '==', reference);
      if (cursor) query = query.startAt(await getCursorSnapshot(collection, cursor));
      const { docs } = await query.get();
      return {
        transactions: docs
          .slice(0, TRANSACTION_PAGE_SIZE)
          .map((snapshot) => cardTransactionSchema.parse(snapshot.data())),
        nextCursor: docs[TRANSACTION_PAGE_SIZE]?.id ?? null,
      };
    },
  };
}
