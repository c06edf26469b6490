import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EstimateFooter } from '@/components/estimates/EstimateFooter';
import { EstimateReport } from '@/components/estimates/EstimateReport';
import { HouseholdFields } from '@/components/estimates/HouseholdFields';
import { IncomeFields } from '@/components/estimates/IncomeFields';
import { OptionalFields } from '@/components/estimates/OptionalFields';
import { SavedEstimatesLink } from '@/components/estimates/SavedEstimatesLink';
import { Banner } from '@/components/ui/Banner';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { useEstimator } from '@/hooks/estimates/useEstimator';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import type { MainScreenProps } from '@/navigation/types';

export function EstimatorScreen({ route }: MainScreenProps<'Estimator'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const estimate = route.params?.estimate;
  const { form, isSaved, hasUnsavedChanges, isDraftRestored, discardChanges } = useEstimator(
    route.params,
  );
  const exitConfirmation = useExitConfirmation(hasUnsavedChanges);

  return (
    <Screen title={t('estimates.title')} footer={<EstimateFooter form={form} isSaved={isSaved} />}>
      <ScrollContent>
        {estimate ? (
          <Banner
            tone="primary"
            icon="bookmark-border"
            message={t('estimates.form.reopened', { time: formatDateTime(estimate.createdAt) })}
          />
        ) : (
          <SavedEstimatesLink />
        )}
        {isDraftRestored && (
          <Banner
            tone="primary"
            icon="history"
            message={t('estimates.form.draftRestored')}
            actions={[{ label: t('estimates.form.discardDraft'), onPress: discardChanges }]}
          />
        )}
        <HouseholdFields form={form} />
        <IncomeFields form={form} />
        <OptionalFields form={form} />
        {form.result && <EstimateReport result={form.result} />}
      </ScrollContent>
      <DiscardDialog exitConfirmation={exitConfirmation} onDiscard={discardChanges} />
    </Screen>
  );
}
