import type { KeyValueStore } from '@/device/keyValueStore';
import { itemFormValuesSchema } from '@/domain/items/itemForm';
import { z } from '@/domain/zod';
import { createRecordStorage } from '@/services/storage/recordStorage';
import { getUserPath } from '@/services/storage/userPath';

import { loadRecordStore, type RecordStore } from './recordStore';

export const NEW_ITEM_DRAFT_ID = 'new';

const draftSchema = z.object({
  /** `NEW_ITEM_DRAFT_ID`, or the id of the edited item. */
  id: z.string(),
  itemId: z.string(),
  values: itemFormValuesSchema,
});
export type Draft = z.infer<typeof draftSchema>;

/** The unsaved item forms, which outlive a lock and process death. */
export interface DraftStore extends Omit<RecordStore<Draft>, 'updateRecord'> {
  findDraft(draftId: string): Draft | undefined;
  writeDraft(draft: Draft): Promise<void>;
  removeDraft(draftId: string): Promise<void>;
}

export function getDraftsPath(userId: string): string {
  return getUserPath(userId, 'item-drafts');
}

export async function loadDraftStore(
  keyValueStore: KeyValueStore,
  userId: string,
): Promise<DraftStore> {
  const storage = createRecordStorage(keyValueStore, getDraftsPath(userId), draftSchema);
  const { updateRecord, ...store } = await loadRecordStore(storage, (draft) => draft.id);
  return {
    ...store,
    findDraft: (draftId) => store.getState().find(({ id }) => id === draftId),
    writeDraft: (draft) => updateRecord(draft.id, () => draft),
    removeDraft: (draftId) => updateRecord(draftId, () => undefined),
  };
}
