import type { ReactElement } from 'react';

import { COLORS_BY_SCHEME } from '@/constants/colors';
import type { LocationMapProps } from '@/device/LocationMap';
import type { Coordinates } from '@/domain/locations/location';
import { computeMapRegion } from '@/utils/mapRegion';

/** Draws the pins without map tiles. */
export function PreviewLocationMap({
  center,
  locations,
  selectedId,
  colorScheme,
  onSelect,
}: LocationMapProps): ReactElement {
  const colors = COLORS_BY_SCHEME[colorScheme];
  const region = computeMapRegion(center, locations);
  const projectPoint = ({ lat, lng }: Coordinates): { cx: string; cy: string } => ({
    cx: `${50 + (100 * (lng - region.longitude)) / region.longitudeDelta}%`,
    cy: `${50 - (100 * (lat - region.latitude)) / region.latitudeDelta}%`,
  });
  return (
    <svg
      width="100%"
      height="100%"
      stroke={colors.surface}
      strokeWidth={2}
      style={{ background: colors.skeleton }}
    >
      <circle {...projectPoint(center)} r={7} fill={colors.primary} />
      {locations.map((location) => (
        <circle
          key={location.id}
          {...projectPoint(location)}
          r={location.id === selectedId ? 12 : 7}
          fill={colors.error}
          onClick={() => onSelect(location.id)}
        />
      ))}
    </svg>
  );
}
