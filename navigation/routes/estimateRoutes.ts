import type { ScreenMap } from '@/navigation/types';

export type EstimateParamList = {
  Estimator: undefined;
};

export const ESTIMATE_SCREENS: Partial<ScreenMap<keyof EstimateParamList>> = {};
