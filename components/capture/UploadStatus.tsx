import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useUserServices } from '@/contexts/UserServicesContext';
import type { CapturedItem } from '@/domain/items/item';
import { useErrorTranslation } from '@/hooks/useErrorTranslation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';

export function UploadStatus({ item }: { item: CapturedItem }): ReactElement | null {
  const { t } = useTranslation();
  const { translateErrorCode } = useErrorTranslation();
  const { uploadQueue } = useUserServices();
  const showErrorToast = useShowErrorToast();
  const isOnline = useIsOnline();
  const { state, uploadedPageCount } = item;
  const pageCount = item.pages.length;

  if (state === 'saved') return null;
  if (state === 'failed') {
    return (
      <Banner
        tone="error"
        title={t('capture.upload.failed')}
        message={translateErrorCode(item.errorCode ?? 'internal')}
        actions={[
          {
            label: t('common.retry'),
            onPress: () => uploadQueue.retryItem(item.id).catch(showErrorToast),
          },
        ]}
      />
    );
  }
  if (!isOnline)
    return <Banner tone="warning" icon="cloud-off" message={t('capture.upload.offline')} />;
  return (
    <Panel>
      <ProgressBar
        label={t('capture.upload.running', { uploadedPageCount, pageCount })}
        fraction={uploadedPageCount / pageCount}
      />
    </Panel>
  );
}
