import { z } from 'zod';
import { createTextSchema, instantSchema, labelSchema } from './fields';

const MAX_COMMENT_LENGTH = 1000;

/** The decision on a flight's current plan. The flight carries it, so the pilot reads it offline. */
export const flightApprovalSchema = z.object({
  decision: z.enum(['approved', 'rejected']),
  comment: createTextSchema(MAX_COMMENT_LENGTH).default(''),
  approverName: labelSchema,
  at: instantSchema,
});
export type FlightApproval = z.output<typeof flightApprovalSchema>;
export type ApprovalDecision = FlightApproval['decision'];
