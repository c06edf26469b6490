import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftBanner } from '@/components/capture/DraftBanner';
import { ItemList } from '@/components/capture/ItemList';
import { TaxYearTotals } from '@/components/capture/TaxYearTotals';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionHeader';
import { getYear } from '@/domain/calendarDate';
import { calculateTotalsByKind, groupItemsByTaxYear } from '@/domain/items/itemGroups';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useActionMenu } from '@/hooks/useActionMenu';
import { useRefresh } from '@/hooks/useRefresh';
import { useToday } from '@/hooks/useToday';
import type { MainScreenProps } from '@/navigation/types';
import { NEW_ITEM_DRAFT_ID } from '@/services/items/draftStore';

export function CaptureListScreen({ navigation }: MainScreenProps<'CaptureList'>): ReactElement {
  const { t } = useTranslation();
  const currentYear = getYear(useToday());
  const { items, isComplete, query } = useCapturedItems();
  const refresh = useRefresh(query.refetch);
  const openMenu = useActionMenu();
  const openCaptureForm = (): void => navigation.navigate('CaptureItem');

  function openListMenu(): void {
    openMenu(t('capture.list.title'), [
      ...groupItemsByTaxYear(items ?? []).map(({ taxYear }) => ({
        label: t('summary.menuAction', { taxYear }),
        onPress: () => navigation.navigate('YearSummary', { taxYear }),
      })),
      {
        label: t('capture.deleteAll.title'),
        isDestructive: true,
        onPress: () => navigation.navigate('DeleteCapturedData'),
      },
    ]);
  }

  const banners = (
    <>
      <AsOfLabel query={query} />
      {!isComplete && !query.isFetching && (
        <Banner tone="warning" icon="cloud-off" message={t('capture.list.incomplete')} />
      )}
      <DraftBanner
        draftId={NEW_ITEM_DRAFT_ID}
        message={t('capture.draft.title')}
        onContinue={openCaptureForm}
      />
    </>
  );

  return (
    <Screen
      title={t('capture.list.title')}
      headerActions={
        <>
          <IconButton
            icon="add"
            color="primary"
            label={t('capture.form.title')}
            onPress={openCaptureForm}
          />
          <IconButton icon="more-vert" label={t('capture.list.menu')} onPress={openListMenu} />
        </>
      }
    >
      {!items && <QueryFallback query={query} />}
      {items?.length === 0 && (
        <ScrollContent refresh={refresh}>
          {banners}
          <SectionTitle title={t('capture.taxYear', { taxYear: currentYear })} />
          <TaxYearTotals taxYear={currentYear} totals={calculateTotalsByKind(items)} />
          <EmptyState
            icon="receipt-long"
            title={t('capture.list.empty.title')}
            message={t('capture.list.empty.message')}
            action={{ label: t('capture.action'), icon: 'photo-camera', onPress: openCaptureForm }}
          />
        </ScrollContent>
      )}
      {items && items.length > 0 && <ItemList items={items} refresh={refresh} banners={banners} />}
    </Screen>
  );
}
