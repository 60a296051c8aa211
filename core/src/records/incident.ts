import { z } from 'zod';
import { dateSchema, idSchema, makeOptional, notesSchema } from './fields';
import { attachmentsSchema } from './fileRef';

export const INCIDENT_TYPES = [
  'flyaway',
  'collision',
  'injury',
  'lost_link',
  'airspace',
  'other',
] as const;
export const INCIDENT_SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export type IncidentSeverity = (typeof INCIDENT_SEVERITIES)[number];

export const MAX_LINKED_FLIGHT_COUNT = 50;

export const incidentSchema = z.object({
  /** Set by the server. */
  reporterId: makeOptional(idSchema),
  date: dateSchema,
  type: z.enum(INCIDENT_TYPES),
  severity: z.enum(INCIDENT_SEVERITIES),
  description: notesSchema.min(1),
  flightIds: z.array(idSchema).max(MAX_LINKED_FLIGHT_COUNT).default([]),
  attachments: attachmentsSchema,
});
