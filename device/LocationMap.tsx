import Constants from 'expo-constants';
import { type ComponentType, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapMarker, Marker } from 'react-native-maps';

import { COLORS_BY_SCHEME, type ColorScheme } from '@/constants/colors';
import type { Coordinates, LocationSummary } from '@/domain/locations/location';
import { computeMapRegion } from '@/utils/mapRegion';

/** The map fills its parent. It moves when `center`, `locations` or `selectedId` changes. */
export interface LocationMapProps {
  center: Coordinates;
  centerLabel: string;
  locations: readonly LocationSummary[];
  selectedId: string | null;
  colorScheme: ColorScheme;
  /** Called when the user presses a pin. */
  onSelect(locationId: string): void;
  /** Called when the user presses the selected pin's callout. */
  onOpen(locationId: string): void;
}

interface LocationMarkerProps extends Pick<LocationMapProps, 'onSelect' | 'onOpen'> {
  location: LocationSummary;
  isSelected: boolean;
}

function LocationMarker({
  location,
  isSelected,
  onSelect,
  onOpen,
}: LocationMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  useEffect(() => {
    if (isSelected) markerRef.current?.showCallout();
  }, [isSelected]);
  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: location.lat, longitude: location.lng }}
      title={location.name}
      description={location.address}
      onPress={() => onSelect(location.id)}
      onCalloutPress={() => onOpen(location.id)}
    />
  );
}

function LocationMap({
  center,
  centerLabel,
  locations,
  selectedId,
  colorScheme,
  ...markerHandlers
}: LocationMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  // The native map ignores a camera change that precedes onMapReady.
  const [isReady, setIsReady] = useState(false);
  const region = useMemo(() => computeMapRegion(center, locations), [center, locations]);
  const selectedLocation = locations.find((location) => location.id === selectedId);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(region);
  }, [isReady, region]);

  useEffect(() => {
    if (!isReady || !selectedLocation) return;
    const { lat, lng } = selectedLocation;
    mapRef.current?.animateCamera({ center: { latitude: lat, longitude: lng } });
  }, [isReady, selectedLocation]);

  return (
    // Without a `provider`, iOS uses Apple Maps, which needs no key.
    <MapView
      ref={mapRef}
      initialRegion={region}
      userInterfaceStyle={colorScheme}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      style={styles.map}
    >
      <Marker
        coordinate={{ latitude: center.lat, longitude: center.lng }}
        title={centerLabel}
        pinColor={COLORS_BY_SCHEME[colorScheme].primary}
      />
      {locations.map((location) => (
        <LocationMarker
          key={location.id}
          location={location}
          isSelected={location === selectedLocation}
          {...markerHandlers}
        />
      ))}
    </MapView>
  );
}

/** Returns null on Android without a maps key, where mounting a map crashes the app. */
export function getLocationMap(): ComponentType<LocationMapProps> | null {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return Platform.OS === 'ios' || hasGoogleMapsKey ? LocationMap : null;
}

const styles = StyleSheet.create({ map: { flex: 1 } });
