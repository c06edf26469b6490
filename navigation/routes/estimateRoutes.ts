import type { EstimatorOptions } from '@/hooks/estimates/useEstimator';
import type { ScreenMap } from '@/navigation/types';
import { EstimatorScreen } from '@/screens/estimates/EstimatorScreen';
import { SavedEstimatesScreen } from '@/screens/estimates/SavedEstimatesScreen';

export type EstimateParamList = {
  Estimator: EstimatorOptions | undefined;
  SavedEstimates: undefined;
};

export const ESTIMATE_SCREENS: ScreenMap<keyof EstimateParamList> = {
  Estimator: EstimatorScreen,
  SavedEstimates: SavedEstimatesScreen,
};
