import { z } from 'zod';
import { dateSchema, idSchema, labelSchema, makeOptional, nameSchema, notesSchema } from './fields';

export const MAINTENANCE_KINDS = ['inspection', 'repair', 'firmware', 'battery', 'other'] as const;

const flightHoursSchema = z.number().min(0).max(100_000);

export const maintenanceLogSchema = z.object({
  droneId: idSchema,
  date: dateSchema,
  kind: z.enum(MAINTENANCE_KINDS),
  notes: notesSchema.default(''),
  flightHoursAt: makeOptional(flightHoursSchema),
});

export const maintenanceActionSchema = z.object({
  droneId: idSchema,
  title: nameSchema,
  dueDate: makeOptional(dateSchema),
  dueFlightHours: makeOptional(flightHoursSchema),
  status: z.enum(['open', 'done']).default('open'),
  reminderId: makeOptional(labelSchema),
});
