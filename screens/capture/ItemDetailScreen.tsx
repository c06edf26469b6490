import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionDialog } from '@/components/capture/DeletionDialog';
import { DraftBanner } from '@/components/capture/DraftBanner';
import { ItemDetails } from '@/components/capture/ItemDetails';
import { ShareItemFooter } from '@/components/capture/ShareItemFooter';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useAction } from '@/hooks/useAction';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import type { MainScreenProps } from '@/navigation/types';

export function ItemDetailScreen({
  navigation,
  route,
}: MainScreenProps<'ItemDetail'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies().device;
  const { draftStore, uploadQueue } = useUserServices();
  const showToast = useShowToast();
  const { itemId } = route.params;
  const { items, isComplete, query } = useCapturedItems();
  const item = items?.find(({ id }) => id === itemId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useAction(async () => {
    await uploadQueue.deleteItem(itemId);
    await draftStore.removeDraft(itemId);
    haptics.notifySuccess();
    showToast({ tone: 'success', message: t('capture.detail.deleted') });
    navigation.goBack();
  }, useShowErrorToast());

  if (!item) {
    return (
      <Screen title={t('capture.detail.title')}>
        {isComplete ? (
          <EmptyState
            icon="delete-outline"
            title={t('capture.detail.missing.title')}
            message={t('capture.detail.missing.message')}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const openEditForm = (): void => navigation.navigate('EditItem', { item });
  return (
    <Screen
      title={t(`capture.kinds.${item.kind}`)}
      headerActions={
        <>
          <IconButton
            icon="edit"
            color="primary"
            label={t('capture.form.editTitle')}
            onPress={openEditForm}
          />
          <IconButton
            icon="delete-outline"
            color="error"
            label={t('capture.detail.delete')}
            onPress={() => setIsDialogOpen(true)}
          />
        </>
      }
      footer={<ShareItemFooter item={item} />}
    >
      <ScrollContent>
        <DraftBanner
          draftId={itemId}
          message={t('capture.draft.unsavedEdit')}
          onContinue={openEditForm}
        />
        <ItemDetails item={item} />
      </ScrollContent>
      {isDialogOpen && (
        <DeletionDialog
          title={t('capture.detail.deleteDialog.title')}
          message={t('capture.detail.deleteDialog.message')}
          onConfirm={deletion.run}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
