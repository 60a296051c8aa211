import { z } from 'zod';
import { labelSchema, makeOptional } from './fields';

/** The lowest and highest terrain elevation in an area, above sea level. */
export const groundSchema = z.object({ minM: z.number(), maxM: z.number() });
export type Ground = z.output<typeof groundSchema>;

/** The body of `POST /site`. A part that could not be determined is null. */
export const siteSchema = z.object({
  ground: makeOptional(groundSchema),
  municipality: makeOptional(labelSchema),
  province: makeOptional(labelSchema),
  region: makeOptional(labelSchema),
  /** An estimate. The pilot's answer is the flight's `isUrban`. */
  urban: makeOptional(z.boolean()),
});
export type Site = z.output<typeof siteSchema>;
