import { z } from 'zod';
import { lonLatSchema } from './area';
import { createTextSchema, idSchema, instantSchema, labelSchema, makeOptional } from './fields';

export const CHECKLIST_PHASES = ['planning', 'preflight', 'postflight'] as const;
export type ChecklistPhase = (typeof CHECKLIST_PHASES)[number];

export const MAX_CHECKLIST_NOTE_LENGTH = 1000;

export const checklistItemSchema = z.object({
  /** Identifies the item across languages and edits of the flight. */
  code: makeOptional(labelSchema),
  /** The wording that the pilot saw. */
  text: createTextSchema(500),
  checked: z.boolean(),
  note: makeOptional(createTextSchema(MAX_CHECKLIST_NOTE_LENGTH)),
});
export type ChecklistItem = z.output<typeof checklistItemSchema>;

const checklistSubjectSchema = z.object({ droneId: makeOptional(idSchema), center: lonLatSchema });
export type ChecklistSubject = z.output<typeof checklistSubjectSchema>;

export const checklistRunSchema = z.object({
  flightId: idSchema,
  phase: z.enum(CHECKLIST_PHASES),
  items: z.array(checklistItemSchema).max(100),
  completedAt: makeOptional(instantSchema),
  /** The flight's drone and site when the run was completed. */
  subject: makeOptional(checklistSubjectSchema),
});
