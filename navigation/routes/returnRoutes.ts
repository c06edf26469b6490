import type { ScreenMap } from '@/navigation/types';
import { ReturnPdfScreen } from '@/screens/returns/ReturnPdfScreen';
import { ReturnsScreen } from '@/screens/returns/ReturnsScreen';
import { ReturnStatusScreen } from '@/screens/returns/ReturnStatusScreen';

export type ReturnParamList = {
  Returns: undefined;
  ReturnStatus: { returnId: string };
  ReturnPdf: { returnId: string };
};

export const RETURN_SCREENS: ScreenMap<keyof ReturnParamList> = {
  Returns: ReturnsScreen,
  ReturnStatus: ReturnStatusScreen,
  ReturnPdf: ReturnPdfScreen,
};
