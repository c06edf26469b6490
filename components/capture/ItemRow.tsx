import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useUserServices } from '@/contexts/UserServicesContext';
import { lacksAcknowledgment } from '@/domain/items/donationRecords';
import type { CapturedItem } from '@/domain/items/item';
import { useItemFormatter } from '@/hooks/capture/useItemFormatter';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';

import { APPEARANCE_BY_STATE, getItemAppearance } from './itemAppearance';

export function ItemRow({ item }: { item: CapturedItem }): ReactElement {
  const { t, formatTitle, formatCategory, formatAmount, formatDate } = useItemFormatter();
  const navigation = useNavigation();
  const { uploadQueue } = useUserServices();
  const showErrorToast = useShowErrorToast();
  const { state, uploadedPageCount } = item;
  const pageCount = item.pages.length;

  const badges: BadgeProps[] = [
    { label: t(`capture.states.${state}`), ...APPEARANCE_BY_STATE[state] },
  ];
  if (uploadedPageCount > 0 && uploadedPageCount < pageCount) {
    badges.push({
      label: t('capture.upload.progress', { uploadedPageCount, pageCount }),
      tone: 'primary',
    });
  }
  if (lacksAcknowledgment(item)) {
    badges.push({
      label: t('capture.acknowledgment.badge'),
      tone: 'warning',
      icon: 'mail-outline',
    });
  }

  return (
    <ListRow
      {...getItemAppearance(item)}
      title={formatTitle(item)}
      subtitle={`${formatCategory(item)} · ${formatDate(item.date)}`}
      value={formatAmount(item)}
      badges={badges}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      accessory={
        state === 'failed' && (
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={() => uploadQueue.retryItem(item.id).catch(showErrorToast)}
          />
        )
      }
    />
  );
}
