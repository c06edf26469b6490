import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCE_BY_STATE } from '@/components/capture/itemAppearance';
import type { BadgeProps } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { getYear } from '@/domain/calendarDate';
import { isReturnFiled } from '@/domain/userDeadlines';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useHasDraft } from '@/hooks/capture/useHasDraft';
import { useReturns } from '@/hooks/returns/useReturns';
import { useToday } from '@/hooks/useToday';
import { NEW_ITEM_DRAFT_ID } from '@/services/items/draftStore';

const UNSENT_STATES = ['failed', 'pending_upload'] as const;

/** Counts this tax year's items, and last year's until that year's return is filed. */
export function ItemCountTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const taxYear = getYear(useToday());
  const { items, query } = useCapturedItems();
  const returns = useReturns().data;
  const hasDraft = useHasDraft(NEW_ITEM_DRAFT_ID);
  if (!items && query.isFetching) return <Skeleton rowCount={1} />;

  const badges = UNSENT_STATES.filter((state) => items?.some((item) => item.state === state)).map(
    (state): BadgeProps => ({ label: t(`capture.states.${state}`), ...APPEARANCE_BY_STATE[state] }),
  );
  if (hasDraft) badges.push({ label: t('capture.draft.badge'), tone: 'primary', icon: 'edit' });

  function describeCounts(): string {
    if (!items) return t('home.unavailable');
    const countItems = (year: number): number =>
      items.filter((item) => item.taxYear === year).length;
    const currentYearCount = t('home.itemCount', { count: countItems(taxYear), taxYear });
    const lastYear = taxYear - 1;
    const lastYearCount = countItems(lastYear);
    if (lastYearCount === 0 || isReturnFiled(returns ?? null, lastYear)) return currentYearCount;
    return t('home.itemCounts', { currentYearCount, lastYearCount, lastYear });
  }

  return (
    <ListRow
      icon="receipt-long"
      title={t('capture.list.title')}
      subtitle={describeCounts()}
      badges={badges}
      onPress={() => navigation.navigate('CaptureList')}
    />
  );
}
