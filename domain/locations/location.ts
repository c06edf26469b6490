import { z } from '@/domain/zod';

import { openingPeriodSchema } from './openingHours';

export const LOCATION_KINDS = ['atm', 'reload', 'office'] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

export const coordinatesSchema = z.object({
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lng: z.number().check(z.gte(-180), z.lte(180)),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** What a user needs to find or call a location. */
export const locationSummarySchema = z.extend(coordinatesSchema, {
  id: z.string(),
  name: z.string(),
  address: z.string(),
  /** In E.164 format, such as +12125550100. */
  phone: z.nullable(z.string()),
  /** True for an invented location. */
  isSample: z.boolean(),
});
export type LocationSummary = z.infer<typeof locationSummarySchema>;

export const locationSchema = z.extend(locationSummarySchema, {
  kind: z.enum(LOCATION_KINDS),
  feeFree: z.boolean(),
  hours: z.nullable(z.array(openingPeriodSchema)),
  timeZone: z.nullable(z.string()),
});
export type Location = z.infer<typeof locationSchema>;
