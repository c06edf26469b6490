import type { CardTransaction } from '@/domain/card';
import type { ScreenMap } from '@/navigation/types';
import { CardDetailsScreen } from '@/screens/card/CardDetailsScreen';
import { TransactionDetailScreen } from '@/screens/card/TransactionDetailScreen';

export type CardParamList = {
  CardDetails: undefined;
  TransactionDetail: { transaction: CardTransaction };
};

export const CARD_SCREENS: ScreenMap<keyof CardParamList> = {
  CardDetails: CardDetailsScreen,
  TransactionDetail: TransactionDetailScreen,
};
