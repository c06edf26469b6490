import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { CardTransaction } from '@/domain/card';
import { toItemPrefill } from '@/domain/transactionRecords';
import { useItemsByTransactionId } from '@/hooks/card/useItemsByTransactionId';

/** Opens the captured item that documents `transaction`, or the form that creates it. */
export function TransactionRecordButton({
  transaction,
}: {
  transaction: CardTransaction;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = useItemsByTransactionId().get(transaction.id);
  return item ? (
    <Button
      variant="secondary"
      icon="receipt-long"
      label={t(`card.record.open.${item.kind}`)}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    />
  ) : (
    <Button
      icon="add-a-photo"
      label={t('card.record.save')}
      onPress={() => navigation.navigate('CaptureItem', { prefill: toItemPrefill(transaction) })}
    />
  );
}
