import {
  collection,
  doc,
  type Firestore,
  getCount,
  getDoc,
  getDocs,
  type Query,
  query,
  type QueryDocumentSnapshot,
  runTransaction,
  type Transaction,
  where,
} from 'firebase/firestore/lite';

import { type Clock, getIsoDateTime, systemClock } from '@/domain/clock';
import {
  deleteItemsResponseSchema,
  itemFieldsSchema,
  type ItemMetadata,
  itemStatusResponseSchema,
  type StoredItem,
  storedItemSchema,
} from '@/domain/items/item';
import type { ApiClient } from '@/services/apiClient';
import { AppError, hasErrorCode } from '@/services/appError';
import { callFirebase } from '@/services/firebase';

/**
 * Every write is idempotent, except that it sets `updatedAt` to the time of the request. A write to a
 * deleted item rejects with the code `item_deleted`.
 */
export interface ItemRepository {
  listItems(): Promise<StoredItem[]>;
  listItemsUpdatedSince(timeMs: number): Promise<StoredItem[]>;
  countItems(): Promise<number>;
  findItem(itemId: string): Promise<StoredItem | null>;
  storeItem(item: StoredItem): Promise<void>;
  /** Leaves the stored item's pages as they are. */
  updateItemFields(item: ItemMetadata): Promise<void>;
  deleteItem(itemId: string): Promise<void>;
  deleteAllItems(): Promise<void>;
}

function toStoredItem(snapshot: QueryDocumentSnapshot): StoredItem {
  return storedItemSchema.parse({ ...snapshot.data(), id: snapshot.id });
}

export function createItemRepository(
  firestore: Firestore,
  apiClient: ApiClient,
  userId: string,
  clock: Clock = systemClock,
): ItemRepository {
  const items = collection(firestore, 'users', userId, 'items');

  async function queryItems(itemQuery: Query): Promise<StoredItem[]> {
    const { docs } = await callFirebase(() => getDocs(itemQuery));
    return docs.map(toStoredItem);
  }

  async function isItemDeleted(itemId: string): Promise<boolean> {
    const request = { path: `/items/${itemId}/status` };
    return (await apiClient.requestJson(request, itemStatusResponseSchema)).isDeleted;
  }

  /**
   * Firestore Lite cannot abort a request. The transaction's precondition keeps a write that timed
   * out from arriving later and overwriting a newer one.
   */
  async function writeItem(itemId: string, data: Partial<StoredItem>): Promise<void> {
    const reference = doc(items, itemId);
    let hasFailed = false;

    async function mergeData(transaction: Transaction): Promise<void> {
      await transaction.get(reference);
      // Other phones find a change by this time, so it cannot be the time of an offline edit.
      const updatedAt = getIsoDateTime(clock);
      if (!hasFailed) transaction.set(reference, { ...data, updatedAt }, { merge: true });
    }

    try {
      await callFirebase(() => runTransaction(firestore, mergeData, { maxAttempts: 1 }));
    } catch (error) {
      hasFailed = true;
      // The rules give no reason. The API distinguishes a tombstone from a revoked session.
      if (hasErrorCode(error, 'permission-denied') && (await isItemDeleted(itemId))) {
        throw new AppError('item_deleted', `itemId (${itemId}) was deleted`);
      }
      throw error;
    }
  }

  return {
    listItems: () => queryItems(items),
    listItemsUpdatedSince: (timeMs) =>
      queryItems(query(items, where('updatedAt', '>=', new Date(timeMs).toISOString()))),
    countItems: async () => (await callFirebase(() => getCount(items))).data().count,

    async findItem(itemId) {
      const snapshot = await callFirebase(() => getDoc(doc(items, itemId)));
      return snapshot.exists() ? toStoredItem(snapshot) : null;
    },

    storeItem: ({ id, ...data }) => writeItem(id, data),
    updateItemFields: (item) => writeItem(item.id, itemFieldsSchema.parse(item)),
    deleteItem: (itemId) => apiClient.sendRequest({ method: 'DELETE', path: `/items/${itemId}` }),

    async deleteAllItems() {
      const request = { method: 'DELETE', path: '/captured-data' } as const;
      let batch: { deletedCount: number };
      do {
        batch = await apiClient.requestJson(request, deleteItemsResponseSchema);
      } while (batch.deletedCount > 0);
    },
  };
}
