import { z } from 'zod';
import { flightAreaSchema, lonLatSchema } from '../records/area';

export const MAX_PLACE_QUERY_LENGTH = 200;

const placeSchema = z.object({
  id: z.string(),
  kind: z.enum(['town', 'district', 'airfield', 'address', 'coordinates']),
  name: z.string(),
  /** Distinguishes places of the same name: the province, after an airfield's ICAO code. */
  detail: z.string().nullable(),
  position: lonLatSchema,
});
export type Place = z.output<typeof placeSchema>;

/** The body of `GET /places`, best match first. */
export const placesResponseSchema = z.object({
  places: z.array(placeSchema),
  isAddressSearchDown: z.boolean(),
});
export type PlacesResponse = z.output<typeof placesResponseSchema>;

export const siteRequestSchema = z.object({ area: flightAreaSchema });
