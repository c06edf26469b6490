import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider, Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import type { CardTransaction } from '@/domain/card';
import { getExpectedDepositCents, getUnexplainedCents } from '@/domain/returns/refundDeposit';
import type { TaxReturn } from '@/domain/returns/taxReturn';
import { formatMoney } from '@/utils/formatMoney';

interface DepositBannerProps {
  taxReturn: TaxReturn;
  deposit: CardTransaction;
}

function DepositBanner({ taxReturn, deposit }: DepositBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unexplainedCents = getUnexplainedCents(taxReturn, deposit);
  const amount = formatMoney(deposit.amountCents);
  const actions = [
    {
      label: t('returns.deposit.open'),
      onPress: () => navigation.navigate('TransactionDetail', { transaction: deposit }),
    },
  ];
  if (unexplainedCents === 0) {
    return (
      <Banner tone="success" message={t('returns.deposit.matches', { amount })} actions={actions} />
    );
  }
  const comparison = t(
    unexplainedCents > 0 ? 'returns.deposit.smaller' : 'returns.deposit.larger',
    { amount },
  );
  const advice = taxReturn.officePhone
    ? t('returns.deposit.callOffice', { phone: taxReturn.officePhone })
    : t('returns.deposit.askOffice');
  return (
    <Banner
      tone="warning"
      title={t('returns.deposit.unexplained', { amount: formatMoney(Math.abs(unexplainedCents)) })}
      message={`${comparison} ${advice}`}
      actions={actions}
    />
  );
}

interface RefundPanelProps {
  taxReturn: TaxReturn;
  /** The result of `findRefundDeposit`. */
  deposit?: CardTransaction | null;
}

/** The arithmetic from the refund on the return to the amount that the user receives. */
export function RefundPanel({ taxReturn, deposit }: RefundPanelProps): ReactElement {
  const { t } = useTranslation();
  const { status, refundCents, preparationFeeCents, advanceRepaymentCents, depositReference } =
    taxReturn;
  return (
    <Panel>
      <SectionTitle
        title={t(
          status === 'refund_sent' ? 'returns.refund.title' : 'returns.refund.expectedTitle',
        )}
      />
      <DetailRow label={t('returns.refund.federalRefund')} value={formatMoney(refundCents)} />
      {preparationFeeCents > 0 && (
        <DetailRow
          label={t('returns.refund.preparationFee')}
          value={formatMoney(-preparationFeeCents)}
        />
      )}
      {advanceRepaymentCents > 0 && (
        <DetailRow
          label={t('returns.refund.advanceRepayment')}
          value={formatMoney(-advanceRepaymentCents)}
        />
      )}
      <Divider />
      <DetailRow
        label={t('returns.refund.expectedDeposit')}
        value={formatMoney(getExpectedDepositCents(taxReturn))}
        valueColor="success"
      />
      {depositReference !== null && (
        <DetailRow label={t('returns.refund.reference')} value={depositReference} />
      )}
      {deposit && <DepositBanner taxReturn={taxReturn} deposit={deposit} />}
    </Panel>
  );
}
