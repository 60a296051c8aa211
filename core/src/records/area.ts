import { z } from 'zod';

export const MIN_RADIUS_M = 10;
export const MAX_RADIUS_M = 2000;
export const MAX_VERTEX_COUNT = 5000;

/** `[longitude, latitude]` in WGS 84 degrees. */
export const lonLatSchema = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);
export type LonLat = z.output<typeof lonLatSchema>;

/** The structure of a flight area. `findAreaError` holds the size and topology rules. */
export const flightAreaSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: lonLatSchema, radiusM: z.int() }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(z.array(lonLatSchema)).min(1) }),
]);
export type FlightArea = z.output<typeof flightAreaSchema>;
export type CircleArea = Extract<FlightArea, { type: 'Point' }>;
export type PolygonArea = Extract<FlightArea, { type: 'Polygon' }>;
