import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/ui/DetailHeader';
import type { TaxReturn } from '@/domain/returns/taxReturn';

import { APPEARANCE_BY_RETURN_STATUS } from './statusAppearance';

export function StatusHeader({ taxReturn }: { taxReturn: TaxReturn }): ReactElement {
  const { t } = useTranslation();
  const { taxYear, status, refundCents } = taxReturn;
  const isFiledWithoutRefund = refundCents === 0 && ['accepted', 'approved'].includes(status);
  const textKey = isFiledWithoutRefund ? 'no_refund' : status;
  return (
    <DetailHeader
      {...APPEARANCE_BY_RETURN_STATUS[status]}
      title={t(`returns.headlines.${textKey}.title`, { taxYear })}
      message={t(`returns.headlines.${textKey}.message`)}
    />
  );
}
