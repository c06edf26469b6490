import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { YearExport } from '@/components/capture/YearExport';
import { YearSummaryPanels } from '@/components/capture/YearSummaryPanels';
import { DonationEffectPanel } from '@/components/estimates/DonationEffectPanel';
import { AppText } from '@/components/ui/AppText';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { summarizeYear } from '@/domain/items/yearSummary';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useFileExport } from '@/hooks/capture/useFileExport';
import { useRefresh } from '@/hooks/useRefresh';
import type { MainScreenProps } from '@/navigation/types';

export function YearSummaryScreen({
  navigation,
  route,
}: MainScreenProps<'YearSummary'>): ReactElement {
  const { t } = useTranslation();
  const { taxYear } = route.params;
  const { items, isComplete, query } = useCapturedItems();
  const refresh = useRefresh(query.refetch);
  const fileExport = useFileExport();
  const summary = useMemo(() => summarizeYear(items ?? [], taxYear), [items, taxYear]);
  const title = t('summary.title', { taxYear });
  const hasItems = summary.items.length > 0;

  if (!isComplete) {
    return (
      <Screen title={title}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={hasItems && <YearExport taxYears={[taxYear]} fileExport={fileExport} />}
    >
      <ScrollContent refresh={refresh}>
        <AsOfLabel query={query} />
        {hasItems ? (
          <>
            <YearSummaryPanels summary={summary} />
            <DonationEffectPanel summary={summary} />
            <AppText variant="secondary" color="textSecondary" align="center">
              {t('summary.export.description')}
            </AppText>
          </>
        ) : (
          <EmptyState
            icon="donut-large"
            title={t('summary.empty', { taxYear })}
            message={t('capture.list.empty.message')}
            action={{
              label: t('capture.action'),
              icon: 'photo-camera',
              onPress: () => navigation.navigate('CaptureItem'),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
