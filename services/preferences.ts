import type { KeyValueStore } from '@/device/keyValueStore';
import { z } from '@/domain/zod';
import { createStore, type Store } from '@/utils/store';

import { reportError } from './appError';
import { createRecordStorage } from './storage/recordStorage';

const RECORD_ID = 'preferences';

export const LANGUAGE_CHOICES = ['system', 'en', 'es'] as const;
export const APPEARANCE_CHOICES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES),
  appearance: z.enum(APPEARANCE_CHOICES),
  isBalanceHidden: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  appearance: 'system',
  isBalanceHidden: false,
};

/** Loads the device's preferences into a store that persists every change. */
export async function loadPreferences(keyValueStore: KeyValueStore): Promise<Store<Preferences>> {
  const storage = createRecordStorage(keyValueStore, 'device', preferencesSchema);
  const store = createStore(
    (await storage.readRecord(RECORD_ID).catch(reportError)) ?? DEFAULT_PREFERENCES,
  );
  store.subscribe((preferences) => storage.writeRecord(RECORD_ID, preferences).catch(reportError));
  return store;
}
