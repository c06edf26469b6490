import { collection, doc, type Firestore, getDocs, setDoc } from 'firebase/firestore/lite';

import { type StoredItem, storedItemSchema } from '@/domain/items/item';
import { callFirebase } from '@/services/firebase';

export interface ItemRepository {
  listItems(): Promise<StoredItem[]>;
  storeItem(item: StoredItem): Promise<void>;
}

export function createItemRepository(firestore: Firestore, userId: string): ItemRepository {
  const items = collection(firestore, 'users', userId, 'items');
  return {
    async listItems() {
      const { docs } = await callFirebase(() => getDocs(items));
      return docs.map((snapshot) =>
        storedItemSchema.parse({ ...snapshot.data(), id: snapshot.id }),
      );
    },
    storeItem: ({ id, ...data }) => callFirebase(() => setDoc(doc(items, id), data)),
  };
}
