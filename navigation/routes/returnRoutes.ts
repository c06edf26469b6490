import type { ScreenMap } from '@/navigation/types';

export type ReturnParamList = {
  Returns: undefined;
};

export const RETURN_SCREENS: Partial<ScreenMap<keyof ReturnParamList>> = {};
