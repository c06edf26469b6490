import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCE_BY_STATE } from '@/components/capture/itemAppearance';
import type { BadgeProps } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { getYear } from '@/domain/calendarDate';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useHasDraft } from '@/hooks/capture/useHasDraft';
import { useToday } from '@/hooks/useToday';
import { NEW_ITEM_DRAFT_ID } from '@/services/items/draftStore';

const UNSENT_STATES = ['failed', 'pending_upload'] as const;

export function ItemCountTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const taxYear = getYear(useToday());
  const { items, query } = useCapturedItems();
  const hasDraft = useHasDraft(NEW_ITEM_DRAFT_ID);
  if (!items && query.isFetching) return <Skeleton rowCount={1} />;

  const badges = UNSENT_STATES.filter((state) => items?.some((item) => item.state === state)).map(
    (state): BadgeProps => ({ label: t(`capture.states.${state}`), ...APPEARANCE_BY_STATE[state] }),
  );
  if (hasDraft) badges.push({ label: t('capture.draft.badge'), tone: 'primary', icon: 'edit' });
  const count = items?.filter((item) => item.taxYear === taxYear).length;
  return (
    <ListRow
      icon="receipt-long"
      title={t('capture.list.title')}
      subtitle={
        count === undefined ? t('home.unavailable') : t('home.itemCount', { count, taxYear })
      }
      badges={badges}
      onPress={() => navigation.navigate('CaptureList')}
    />
  );
}
