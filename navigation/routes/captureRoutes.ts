import type { ScreenMap } from '@/navigation/types';
import { CaptureItemScreen } from '@/screens/capture/CaptureItemScreen';
import { CaptureListScreen } from '@/screens/capture/CaptureListScreen';

export type CaptureParamList = {
  CaptureList: undefined;
  CaptureItem: undefined;
};

export const CAPTURE_SCREENS: ScreenMap<keyof CaptureParamList> = {
  CaptureList: CaptureListScreen,
  CaptureItem: CaptureItemScreen,
};
