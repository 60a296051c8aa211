import { z } from 'zod';
import { flightAreaSchema } from './area';
import { idSchema, instantSchema, labelSchema, makeOptional } from './fields';

export const PERMIT_STATUSES = ['draft', 'ready', 'submitted', 'granted', 'refused'] as const;

/** The parts of a flight that the notice declares. */
export const filedPlanSchema = z.object({
  plannedStart: instantSchema,
  durationMin: z.int(),
  maxHeightM: z.int(),
  geometry: flightAreaSchema,
});

export const permitApplicationSchema = z.object({
  flightId: idSchema,
  status: z.enum(PERMIT_STATUSES).default('draft'),
  reference: makeOptional(labelSchema),
  submittedAt: makeOptional(instantSchema),
  /** The flight as it was when the notice was filed. */
  filedPlan: makeOptional(filedPlanSchema),
});
