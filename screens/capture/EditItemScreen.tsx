import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemForm } from '@/components/capture/ItemForm';
import { useShowToast } from '@/contexts/ToastContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { toItemFormValues } from '@/domain/items/itemForm';
import type { MainScreenProps } from '@/navigation/types';

export function EditItemScreen({ navigation, route }: MainScreenProps<'EditItem'>): ReactElement {
  const { t } = useTranslation();
  const { draftStore, uploadQueue } = useUserServices();
  const showToast = useShowToast();
  const { item } = route.params;
  const [storedDraft] = useState(() => draftStore.findDraft(item.id));
  const [newDraft] = useState(() => ({
    id: item.id,
    itemId: item.id,
    values: toItemFormValues(item),
  }));

  function leaveScreen(): void {
    showToast({ tone: 'success', message: t('capture.form.updated') });
    navigation.goBack();
  }

  return (
    <ItemForm
      title={t('capture.form.editTitle')}
      initialDraft={storedDraft ?? newDraft}
      isRestored={storedDraft !== undefined}
      onSave={(content) => uploadQueue.editItem(item, content)}
      onSaved={leaveScreen}
    />
  );
}
