import type { ScreenMap } from '@/navigation/types';

export type LocationParamList = {
  Locations: undefined;
  Offices: undefined;
  Appointments: undefined;
};

export const LOCATION_SCREENS: Partial<ScreenMap<keyof LocationParamList>> = {};
