import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import type { CapturedItem } from '@/domain/items/item';
import { useItemFormatter } from '@/hooks/capture/useItemFormatter';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';

/** Flags a gift that lacks the charity's acknowledgment, and offers a request for it. */
export function AcknowledgmentBanner({ item }: { item: CapturedItem }): ReactElement {
  const { t, formatTitle, formatAmount, formatDate } = useItemFormatter();
  const { sharing } = useDependencies().device;
  const { uploadQueue, user } = useUserServices();
  const donorName = useProfile().data?.displayName ?? user.email;
  const showErrorToast = useShowErrorToast();
  const requestText = t(
    `capture.acknowledgment.${item.category === 'goods' ? 'goodsRequest' : 'moneyRequest'}`,
    {
      charityName: formatTitle(item),
      amount: formatAmount(item),
      date: formatDate(item.date),
      donorName,
    },
  );
  const request = useAction(() => sharing.shareText(requestText), showErrorToast);
  const confirmation = useAction(
    () => uploadQueue.editItem(item, { ...item, hasAcknowledgment: true }),
    showErrorToast,
  );
  return (
    <Banner
      tone="warning"
      icon="mail-outline"
      title={t('capture.acknowledgment.title')}
      message={t('capture.acknowledgment.rule')}
      actions={[
        { label: t('capture.acknowledgment.confirm'), onPress: confirmation.run },
        { label: t('capture.acknowledgment.request'), onPress: request.run },
      ]}
    />
  );
}
