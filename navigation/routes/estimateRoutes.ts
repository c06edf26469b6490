import type { SavedEstimate } from '@/domain/estimates/estimate';
import type { ScreenMap } from '@/navigation/types';
import { EstimatorScreen } from '@/screens/estimates/EstimatorScreen';
import { SavedEstimatesScreen } from '@/screens/estimates/SavedEstimatesScreen';

export type EstimateParamList = {
  Estimator: { estimate: SavedEstimate } | undefined;
  SavedEstimates: undefined;
};

export const ESTIMATE_SCREENS: ScreenMap<keyof EstimateParamList> = {
  Estimator: EstimatorScreen,
  SavedEstimates: SavedEstimatesScreen,
};
