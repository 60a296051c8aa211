import { z } from 'zod';
import { idSchema, instantSchema, labelSchema, makeOptional } from './fields';

export const PERMIT_STATUSES = ['draft', 'ready', 'submitted', 'granted', 'refused'] as const;

export const permitApplicationSchema = z.object({
  flightId: idSchema,
  status: z.enum(PERMIT_STATUSES).default('draft'),
  reference: makeOptional(labelSchema),
  submittedAt: makeOptional(instantSchema),
});
