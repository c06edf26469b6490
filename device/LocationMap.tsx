import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import MapView, { type MapViewProps } from 'react-native-maps';

export type LocationMapProps = MapViewProps;

/** Returns null on Android without a maps key, where mounting a map crashes the app. */
export function getLocationMap(): ComponentType<LocationMapProps> | null {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey ? MapView : null;
}
