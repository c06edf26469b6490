import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useDateFormatter } from '@/contexts/LanguageContext';
import type { SavedEstimate } from '@/domain/estimates/estimate';
import { formatMoney } from '@/utils/formatMoney';

import { formatResult } from './outcomeAppearance';

interface SavedEstimateRowProps {
  estimate: SavedEstimate;
  onOpen(): void;
  onDelete(): void;
}

export function SavedEstimateRow({
  estimate,
  onOpen,
  onDelete,
}: SavedEstimateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { taxYear } = estimate;
  const result = formatResult(t, estimate.breakdown.resultCents);
  const household = t('estimates.list.household', {
    filingStatus: t(`estimates.filingStatuses.${estimate.filingStatus}`),
    wages: formatMoney(estimate.wagesCents),
  });
  return (
    <ListRow
      title={result}
      subtitle={`${household}\n${formatDateTime(estimate.createdAt)}`}
      badges={[{ tone: 'primary', label: t('estimates.list.taxYear', { taxYear }) }]}
      onPress={onOpen}
      accessory={
        <IconButton
          icon="delete-outline"
          color="textSecondary"
          label={t('estimates.delete.label', { taxYear, result })}
          onPress={onDelete}
        />
      }
    />
  );
}
