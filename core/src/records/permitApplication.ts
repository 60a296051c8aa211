import { z } from 'zod';
import { flightAreaSchema } from './area';
import { idSchema, instantSchema, labelSchema, makeOptional } from './fields';

export const FILED_PERMIT_STATUSES = ['submitted', 'granted', 'refused'] as const;
export const PERMIT_STATUSES = ['draft', 'ready', ...FILED_PERMIT_STATUSES] as const;
export type PermitStatus = (typeof PERMIT_STATUSES)[number];

/** The parts of a flight that the notice declares. */
export const filedPlanSchema = z.object({
  plannedStart: instantSchema,
  durationMin: z.int(),
  maxHeightM: z.int(),
  geometry: flightAreaSchema,
  droneId: makeOptional(idSchema),
  pilotId: idSchema.nullish(),
});

export const permitApplicationSchema = z.object({
  flightId: idSchema,
  status: z.enum(PERMIT_STATUSES).default('draft'),
  reference: makeOptional(labelSchema),
  submittedAt: makeOptional(instantSchema),
  /** The flight as it was when its details were copied into the official form. */
  filedPlan: makeOptional(filedPlanSchema),
});
