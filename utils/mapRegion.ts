import type { Coordinates } from '@/domain/locations/location';

/** About a mile, so a single point does not zoom in to one building. */
const MIN_SPAN_DEGREES = 0.015;
/** Leaves room for the pins at the edges. */
const PADDING_FACTOR = 1.5;

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

function computeExtent(degrees: number[]): { middle: number; span: number } {
  const minimum = Math.min(...degrees);
  const maximum = Math.max(...degrees);
  return {
    middle: (minimum + maximum) / 2,
    span: Math.max(MIN_SPAN_DEGREES, (maximum - minimum) * PADDING_FACTOR),
  };
}

/** Returns the equivalent of `longitude` from -180 to 180. */
function wrapLongitude(longitude: number): number {
  return ((longitude + 540) % 360) - 180;
}

/** Returns the region that shows `center` and all of `points`, also across the antimeridian. */
export function computeMapRegion(center: Coordinates, points: readonly Coordinates[]): MapRegion {
  const allPoints = [center, ...points];
  const latitudes = computeExtent(allPoints.map(({ lat }) => lat));
  const longitudeOffsets = computeExtent(
    allPoints.map(({ lng }) => wrapLongitude(lng - center.lng)),
  );
  return {
    latitude: latitudes.middle,
    longitude: wrapLongitude(center.lng + longitudeOffsets.middle),
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudeOffsets.span,
  };
}
