import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionDialog } from '@/components/capture/DeletionDialog';
import { ExportOffer } from '@/components/capture/ExportOffer';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useShowToast } from '@/contexts/ToastContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useFileExport } from '@/hooks/capture/useFileExport';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { MainScreenProps } from '@/navigation/types';

export function DeleteCapturedDataScreen({
  navigation,
}: MainScreenProps<'DeleteCapturedData'>): ReactElement {
  const { t } = useTranslation();
  const { deleteCapturedData } = useUserServices();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const fileExport = useFileExport();
  const { items = [], isComplete, query } = useCapturedItems();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useAction(async () => {
    await deleteCapturedData();
    showToast({ tone: 'success', message: t('capture.deleteAll.done') });
    if (navigation.isFocused()) navigation.goBack();
  });
  // The count and the export must include what another phone has added.
  const { refetch } = query;
  useEffect(() => void refetch(), [refetch]);

  const footer = (
    <>
      <ErrorBanner error={deletion.error} />
      <Button
        variant="destructive"
        label={t('capture.deleteAll.action')}
        isLoading={deletion.isRunning}
        isDisabled={!isOnline || query.isFetching || fileExport.isRunning}
        onPress={() => setIsDialogOpen(true)}
      />
    </>
  );

  return (
    <Screen title={t('capture.deleteAll.title')} footer={isComplete && footer}>
      {isComplete ? (
        <ScrollContent>
          {!isOnline && (
            <Banner tone="warning" icon="cloud-off" message={t('capture.deleteAll.offline')} />
          )}
          <DetailHeader
            icon="delete-forever"
            tone="error"
            title={t('capture.deleteAll.count', { count: items.length })}
            message={t('capture.deleteAll.explanation')}
          />
          {!deletion.isRunning && <ExportOffer items={items} fileExport={fileExport} />}
        </ScrollContent>
      ) : (
        <QueryFallback query={query} />
      )}
      {isDialogOpen && (
        <DeletionDialog
          title={t('capture.deleteAll.confirmTitle', { count: items.length })}
          message={t('capture.deleteAll.confirmMessage')}
          onConfirm={deletion.run}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
