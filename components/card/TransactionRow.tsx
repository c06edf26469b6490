import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/colors';
import type { CardTransaction, TransactionType } from '@/domain/card';
import { formatSignedMoney } from '@/utils/formatMoney';

export const APPEARANCE_BY_TRANSACTION_TYPE: Record<
  TransactionType,
  { icon: IconName; tone: Tone }
> = {
  purchase: { icon: 'shopping-bag', tone: 'primary' },
  atm: { icon: 'local-atm', tone: 'primary' },
  reload: { icon: 'add-card', tone: 'success' },
  fee: { icon: 'percent', tone: 'warning' },
  deposit: { icon: 'savings', tone: 'success' },
};

export function TransactionRow({ transaction }: { transaction: CardTransaction }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      {...APPEARANCE_BY_TRANSACTION_TYPE[transaction.type]}
      title={transaction.description}
      subtitle={t(`card.types.${transaction.type}`)}
      value={formatSignedMoney(transaction.amountCents)}
      valueColor={transaction.amountCents > 0 ? 'success' : 'textPrimary'}
      badges={
        transaction.pending ? [{ label: t('card.pending'), tone: 'warning', icon: 'schedule' }] : []
      }
      onPress={() => navigation.navigate('TransactionDetail', { transaction })}
    />
  );
}
