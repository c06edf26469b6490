import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionRecordButton } from '@/components/card/TransactionRecordButton';
import { APPEARANCE_BY_TRANSACTION_TYPE } from '@/components/card/TransactionRow';
import { Banner } from '@/components/ui/Banner';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useDateFormatter } from '@/contexts/LanguageContext';
import { isCardCharge } from '@/domain/transactionRecords';
import type { MainScreenProps } from '@/navigation/types';
import { formatSignedMoney } from '@/utils/formatMoney';

export function TransactionDetailScreen({
  route,
}: MainScreenProps<'TransactionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { transaction } = route.params;
  return (
    <Screen
      title={t('card.detail.title')}
      footer={isCardCharge(transaction) && <TransactionRecordButton transaction={transaction} />}
    >
      <ScrollContent>
        <DetailHeader
          {...APPEARANCE_BY_TRANSACTION_TYPE[transaction.type]}
          title={transaction.description}
          value={formatSignedMoney(transaction.amountCents)}
          valueColor={transaction.amountCents > 0 ? 'success' : 'textPrimary'}
        />
        {transaction.pending && (
          <Banner tone="primary" message={t('card.detail.pendingExplanation')} />
        )}
        <Panel>
          <DetailRow label={t('card.detail.date')} value={formatDateTime(transaction.postedAt)} />
          <DetailRow label={t('card.detail.type')} value={t(`card.types.${transaction.type}`)} />
          <DetailRow
            label={t('card.detail.status')}
            value={t(transaction.pending ? 'card.pending' : 'card.posted')}
          />
          <DetailRow label={t('card.detail.id')} value={transaction.id} />
          {transaction.reference ? (
            <DetailRow label={t('card.detail.reference')} value={transaction.reference} />
          ) : null}
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
