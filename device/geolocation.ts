import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type PositionResult =
  { status: 'located'; latitude: number; longitude: number } | { status: 'denied' | 'servicesOff' };

export interface Geolocation {
  getPosition(): Promise<PositionResult>;
}

export const geolocation: Geolocation = {
  async getPosition() {
    if (!(await requestForegroundPermissionsAsync()).granted) return { status: 'denied' };
    if (!(await hasServicesEnabledAsync())) return { status: 'servicesOff' };
    const { latitude, longitude } = (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }))
      .coords;
    return { status: 'located', latitude, longitude };
  },
};
