import type { ScreenMap } from '@/navigation/types';

export type CreditParamList = {
  Pay: undefined;
};

export const CREDIT_SCREENS: Partial<ScreenMap<keyof CreditParamList>> = {};
