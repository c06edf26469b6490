import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftConflict } from '@/components/capture/DraftConflict';
import { ItemForm } from '@/components/capture/ItemForm';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { createItemFormValues } from '@/domain/items/itemForm';
import { useToday } from '@/hooks/useToday';
import type { MainScreenProps } from '@/navigation/types';
import { NEW_ITEM_DRAFT_ID } from '@/services/items/draftStore';

export function CaptureItemScreen({
  navigation,
  route,
}: MainScreenProps<'CaptureItem'>): ReactElement {
  const { t } = useTranslation();
  const { generateUuid } = useDependencies().device;
  const { draftStore, uploadQueue } = useUserServices();
  const showToast = useShowToast();
  const today = useToday();
  const prefill = route.params?.prefill;
  const [storedDraft, setStoredDraft] = useState(() => draftStore.findDraft(NEW_ITEM_DRAFT_ID));
  const [newDraft] = useState(() => ({
    id: NEW_ITEM_DRAFT_ID,
    itemId: generateUuid(),
    values: createItemFormValues(today, prefill),
  }));
  const draft = storedDraft ?? newDraft;

  function leaveScreen(): void {
    showToast({ tone: 'success', message: t('capture.form.saved') });
    if (prefill) navigation.goBack();
    else navigation.popTo('CaptureList');
  }

  const isSameTransaction =
    Boolean(prefill?.transactionId) && prefill?.transactionId === draft.values.transactionId;
  if (prefill && storedDraft && !isSameTransaction) {
    return (
      <DraftConflict
        draft={storedDraft}
        onContinue={() => navigation.setParams({ prefill: undefined })}
        onDiscard={() => setStoredDraft(undefined)}
      />
    );
  }
  return (
    <ItemForm
      title={t('capture.form.title')}
      initialDraft={draft}
      isRestored={draft === storedDraft}
      isPrefilled={prefill !== undefined}
      onSave={(content) => uploadQueue.createItem(draft.itemId, content)}
      onSaved={leaveScreen}
    />
  );
}
