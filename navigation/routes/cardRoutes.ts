import type { CardTransaction } from '@/domain/card';
import type { ScreenMap } from '@/navigation/types';
import { TransactionDetailScreen } from '@/screens/card/TransactionDetailScreen';

export type CardParamList = {
  TransactionDetail: { transaction: CardTransaction };
};

export const CARD_SCREENS: ScreenMap<keyof CardParamList> = {
  TransactionDetail: TransactionDetailScreen,
};
