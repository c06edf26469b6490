import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteEstimateDialog } from '@/components/estimates/DeleteEstimateDialog';
import { SavedEstimateRow } from '@/components/estimates/SavedEstimateRow';
import { AsOfLabel } from '@/components/ui/AsOfLabel';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/Panel';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import type { SavedEstimate } from '@/domain/estimates/estimate';
import { useSavedEstimates } from '@/hooks/estimates/useSavedEstimates';
import { useRefresh } from '@/hooks/useRefresh';
import type { MainScreenProps } from '@/navigation/types';

export function SavedEstimatesScreen({
  navigation,
}: MainScreenProps<'SavedEstimates'>): ReactElement {
  const { t } = useTranslation();
  const query = useSavedEstimates();
  const refresh = useRefresh(query.refetch);
  const [estimateToDelete, setEstimateToDelete] = useState<SavedEstimate | null>(null);
  const estimates = query.data;

  return (
    <Screen title={t('estimates.list.title')}>
      <ScrollContent refresh={refresh}>
        <AsOfLabel query={query} />
        {!estimates && <QueryFallback query={query} />}
        {estimates?.length === 0 && (
          <EmptyState
            icon="calculate"
            title={t('estimates.list.empty.title')}
            message={t('estimates.list.empty.message')}
            action={{
              label: t('estimates.list.empty.action'),
              onPress: () => navigation.popTo('Estimator'),
            }}
          />
        )}
        {estimates && estimates.length > 0 && (
          <RowGroup>
            {estimates.map((estimate) => (
              <SavedEstimateRow
                key={estimate.id}
                estimate={estimate}
                onOpen={() => navigation.navigate('Estimator', { estimate })}
                onDelete={() => setEstimateToDelete(estimate)}
              />
            ))}
          </RowGroup>
        )}
      </ScrollContent>
      {estimateToDelete && (
        <DeleteEstimateDialog
          estimate={estimateToDelete}
          onClose={() => setEstimateToDelete(null)}
        />
      )}
    </Screen>
  );
}
