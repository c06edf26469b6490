import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider, Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionHeader';
import type { CardAccount, CardTransaction } from '@/domain/card';
import { getOtherAdjustmentCents } from '@/domain/cardBalance';
import { useBalanceFormatter } from '@/hooks/card/useBalanceFormatter';
import { formatSignedMoney } from '@/utils/formatMoney';

interface BalanceBreakdownPanelProps {
  account: CardAccount;
  /** While this is empty, the whole difference is one row. */
  pendingTransactions: CardTransaction[];
}

/** The arithmetic from the ledger balance to the available balance. */
export function BalanceBreakdownPanel({
  account,
  pendingTransactions,
}: BalanceBreakdownPanelProps): ReactElement {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();
  const otherCents = getOtherAdjustmentCents(account, pendingTransactions);
  return (
    <Panel>
      <SectionTitle title={t('card.breakdown.title')} />
      <DetailRow label={t('card.breakdown.ledger')} value={formatBalance(account.ledgerCents)} />
      {pendingTransactions.map(({ id, description, amountCents }) => (
        <DetailRow
          key={id}
          label={t('card.breakdown.pending', { description })}
          value={formatSignedMoney(amountCents)}
        />
      ))}
      {otherCents !== 0 && (
        <DetailRow
          label={t(
            pendingTransactions.length > 0
              ? 'card.breakdown.otherHolds'
              : 'card.breakdown.allHolds',
          )}
          value={formatSignedMoney(otherCents)}
        />
      )}
      <Divider />
      <DetailRow label={t('card.availableBalance')} value={formatBalance(account.availableCents)} />
      <AppText variant="secondary" color="textSecondary">
        {t(
          account.availableCents === account.ledgerCents
            ? 'card.breakdown.equal'
            : 'card.breakdown.different',
        )}
      </AppText>
    </Panel>
  );
}
