import { z } from '@/domain/zod';

import { type Coordinates, coordinatesSchema, LOCATION_KINDS, locationSchema } from './location';

export const SEARCH_RADII_MILES = [5, 10, 25] as const;
export const MAX_RESULT_COUNT = 50;

const locationFilterSchema = z.object({
  kinds: z.array(z.enum(LOCATION_KINDS)).check(z.minLength(1)),
  radiusMiles: z.literal(SEARCH_RADII_MILES),
  isFeeFreeOnly: z._default(z.boolean(), false),
});
export type LocationFilter = z.infer<typeof locationFilterSchema>;

const searchOriginSchema = z.union([
  coordinatesSchema,
  z.object({ zipCode: z.string().check(z.maxLength(100)) }),
]);
export type SearchOrigin = z.infer<typeof searchOriginSchema>;

export const locationSearchSchema = z.extend(locationFilterSchema, { origin: searchOriginSchema });
export type LocationSearch = z.infer<typeof locationSearchSchema>;

const nearbyLocationSchema = z.extend(locationSchema, {
  distanceMiles: z.number(),
  /** The current offset of `timeZone`, because time zone support is unreliable in Hermes. */
  utcOffsetMinutes: z.nullable(z.number()),
});
export type NearbyLocation = z.infer<typeof nearbyLocationSchema>;

export const locationSearchResultSchema = z.object({
  center: coordinatesSchema,
  /** Such as "New Haven, CT 06520". Null in a search by coordinates. */
  areaName: z.nullable(z.string()),
  /** Nearest first. */
  locations: z.array(nearbyLocationSchema),
  /**
   * `complete`: every match in the radius. `truncated`: the nearest MAX_RESULT_COUNT of them.
   * `outside_radius`: the radius has no match, so these are the nearest beyond it.
   */
  coverage: z.enum(['complete', 'truncated', 'outside_radius']),
});
export type LocationSearchResult = z.infer<typeof locationSearchResultSchema>;

/** Keeps three decimals (about 110 m), which is enough for distances in tenths of a mile. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
