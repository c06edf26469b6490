import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { getYear } from '@/domain/calendarDate';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useToday } from '@/hooks/useToday';

export function ItemCountTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const taxYear = getYear(useToday());
  const { items, query } = useCapturedItems();
  if (!items && query.isFetching) return <Skeleton rowCount={1} />;

  const count = items?.filter((item) => item.taxYear === taxYear).length;
  return (
    <ListRow
      icon="receipt-long"
      title={t('capture.list.title')}
      subtitle={
        count === undefined ? t('home.unavailable') : t('home.itemCount', { count, taxYear })
      }
      onPress={() => navigation.navigate('CaptureList')}
    />
  );
}
