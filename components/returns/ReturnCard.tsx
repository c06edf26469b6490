import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Panel';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { toCalendarDate } from '@/domain/calendarDate';
import type { TaxReturn } from '@/domain/returns/taxReturn';
import { formatMoney } from '@/utils/formatMoney';

import { APPEARANCE_BY_RETURN_STATUS } from './statusAppearance';

/** One tax year in the list. Its first row opens the PDF, and its second the status. */
export function ReturnCard({ taxReturn }: { taxReturn: TaxReturn }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const { id: returnId, taxYear, status, statusChangedAt, refundCents, owedCents } = taxReturn;

  function describeResult(): string | undefined {
    if (owedCents > 0) return t('returns.list.owed', { amount: formatMoney(owedCents) });
    if (refundCents === 0) return undefined;
    return t(status === 'refund_sent' ? 'returns.list.refund' : 'returns.list.expectedRefund', {
      amount: formatMoney(refundCents),
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon="picture-as-pdf"
        title={t('returns.yearTitle', { taxYear })}
        subtitle={describeResult()}
        onPress={() => navigation.navigate('ReturnPdf', { returnId })}
      />
      <ListRow
        {...APPEARANCE_BY_RETURN_STATUS[status]}
        title={t(`returns.statuses.${status}`)}
        subtitle={t('returns.list.statusDate', {
          date: formatDate(toCalendarDate(new Date(statusChangedAt))),
        })}
        onPress={() => navigation.navigate('ReturnStatus', { returnId })}
      />
    </RowGroup>
  );
}
