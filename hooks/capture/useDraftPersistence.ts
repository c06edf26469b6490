import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useUserServices } from '@/contexts/UserServicesContext';
import { reportError } from '@/services/appError';
import type { Draft } from '@/services/items/draftStore';

interface DraftStatus {
  hasUnsavedChanges: boolean;
  /** Prefilled values are stored before any change, because a lock discards the route's parameters. */
  isPrefilled: boolean;
}

/** Stores an open form's draft on every change. Returns a function that removes it permanently. */
export function useDraftPersistence(
  { id, itemId, values }: Draft,
  { hasUnsavedChanges, isPrefilled }: DraftStatus,
): () => Promise<void> {
  const navigation = useNavigation();
  const { draftStore } = useUserServices();
  const isClosedRef = useRef(false);
  const shouldPersist = hasUnsavedChanges || isPrefilled;

  function closeDraft(): Promise<void> {
    isClosedRef.current = true;
    return draftStore.removeDraft(id).catch(reportError);
  }

  useEffect(() => {
    if (isClosedRef.current) return;
    const write = shouldPersist
      ? draftStore.writeDraft({ id, itemId, values })
      : draftStore.removeDraft(id);
    write.catch(reportError);
  }, [draftStore, id, itemId, values, shouldPersist]);

  // A lock unmounts the screen without this event, so it keeps the draft.
  const closeUnchangedDraft = useEffectEvent(() => {
    if (!hasUnsavedChanges) void closeDraft();
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => closeUnchangedDraft()),
    [navigation],
  );

  return closeDraft;
}
