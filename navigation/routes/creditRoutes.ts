import type { CreditPayment } from '@/domain/credit/payment';
import type { ScreenMap } from '@/navigation/types';
import { PaymentReceiptScreen } from '@/screens/credit/PaymentReceiptScreen';
import { PayScreen } from '@/screens/credit/PayScreen';

export type CreditParamList = {
  Pay: undefined;
  PaymentReceipt: { payment: CreditPayment };
};

export const CREDIT_SCREENS: ScreenMap<keyof CreditParamList> = {
  Pay: PayScreen,
  PaymentReceipt: PaymentReceiptScreen,
};
