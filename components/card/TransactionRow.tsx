import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/colors';
import type { CardTransaction, TransactionType } from '@/domain/card';
import type { CapturedItem } from '@/domain/items/item';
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

interface TransactionRowProps {
  transaction: CardTransaction;
  /** The captured item that documents `transaction`. */
  item: CapturedItem | undefined;
}

export function TransactionRow({ transaction, item }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badges: BadgeProps[] = [];
  if (transaction.pending)
    badges.push({ label: t('card.pending'), tone: 'warning', icon: 'schedule' });
  if (item)
    badges.push({ label: t(`card.record.saved.${item.kind}`), tone: 'success', icon: 'check' });
  return (
    <ListRow
      {...APPEARANCE_BY_TRANSACTION_TYPE[transaction.type]}
      title={transaction.description}
      subtitle={t(`card.types.${transaction.type}`)}
      value={formatSignedMoney(transaction.amountCents)}
      valueColor={transaction.amountCents > 0 ? 'success' : 'textPrimary'}
      badges={badges}
      accessory={
        item && (
          <IconButton
            icon="receipt-long"
            color="primary"
            label={t(`card.record.open.${item.kind}`)}
            onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
          />
        )
      }
      onPress={() => navigation.navigate('TransactionDetail', { transaction })}
    />
  );
}
