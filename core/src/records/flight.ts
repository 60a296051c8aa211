import { z } from 'zod';
import { layerStatesSchema, VERDICTS } from '../airspace/zone';
import { findAreaError } from '../geometry/areaRules';
import { flightApprovalSchema } from './approval';
import { flightAreaSchema } from './area';
import { briefingFindingsSchema } from './finding';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  labelSchema,
  makeOptional,
  MAX_NAME_LENGTH,
  nameSchema,
  notesSchema,
} from './fields';
import { siteSchema } from './site';
import { MAX_STORED_HIT_COUNT, zoneHitSchema } from './zoneHit';

export const FLIGHT_CATEGORIES = ['open-A1', 'open-A2', 'open-A3', 'specific'] as const;
export const FLIGHT_STATUSES = [
  'draft',
  'planned',
  'pending_approval',
  'approved',
  'rejected',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type FlightCategory = (typeof FLIGHT_CATEGORIES)[number];
export type FlightStatus = (typeof FLIGHT_STATUSES)[number];

export const OPEN_CATEGORY_MAX_HEIGHT_M = 120;
export const MAX_HEIGHT_M = 1000;
export const MAX_DURATION_MIN = 24 * 60;

/** The verdict that went with the stored `zoneHits`, and the age of the data behind it. */
const airspaceSnapshotSchema = z.object({
  verdict: z.enum(VERDICTS),
  freeHeightM: z.number().nullable(),
  covered: z.boolean(),
  layers: layerStatesSchema,
  checkedAt: instantSchema,
});

export const flightSchema = z
  .object({
    /** Set by the server. */
    ownerId: makeOptional(idSchema),
    /** Set by the server when a team member submits the flight. */
    teamId: makeOptional(idSchema),
    pilotId: makeOptional(idSchema),
    droneId: makeOptional(idSchema),
    /** Copies of the names, which outlive the reader's access to the pilot and the drone. */
    pilotName: labelSchema.default(''),
    droneName: createTextSchema(2 * MAX_NAME_LENGTH + 1).default(''),
    title: nameSchema,
    purpose: labelSchema.default(''),
    plannedStart: instantSchema,
    durationMin: z.int().min(1).max(MAX_DURATION_MIN),
    maxHeightM: z.int().min(1).max(MAX_HEIGHT_M),
    category: z.enum(FLIGHT_CATEGORIES),
    geometry: flightAreaSchema.superRefine((area, context) => {
      const areaError = findAreaError(area);
      if (areaError) context.addIssue(areaError);
    }),
    site: makeOptional(siteSchema),
    isUrban: makeOptional(z.boolean()),
    zoneHits: z.array(zoneHitSchema).max(MAX_STORED_HIT_COUNT).default([]),
    airspaceSnapshot: makeOptional(airspaceSnapshotSchema),
    /** The forecast at submission. */
    weatherSnapshot: makeOptional(z.record(z.string(), z.unknown())),
    /** The forecast at take-off. */
    startWeatherSnapshot: makeOptional(z.record(z.string(), z.unknown())),
    /** The drone and paperwork findings at submission, which an approver cannot recompute. */
    briefingSnapshot: makeOptional(briefingFindingsSchema),
    status: z.enum(FLIGHT_STATUSES).default('draft'),
    /** Set by the server: the status it held when a flight not cleared to start was flown. */
    flownWhile: makeOptional(z.enum(FLIGHT_STATUSES)),
    /** Set by the server: how many times a plan of this flight has been sent for approval. */
    planVersion: z.int().min(0).default(0),
    /** Set by the server. */
    approval: makeOptional(flightApprovalSchema),
    actualStart: makeOptional(instantSchema),
    actualEnd: makeOptional(instantSchema),
    batteries: makeOptional(z.int().min(0).max(99)),
    notes: notesSchema.default(''),
  })
  .refine(
    flight => flight.category === 'specific' || flight.maxHeightM <= OPEN_CATEGORY_MAX_HEIGHT_M,
    { path: ['maxHeightM'], error: 'openCategoryHeight' },
  )
  .refine(flight => flight.droneId !== null || ['draft', 'cancelled'].includes(flight.status), {
    path: ['droneId'],
    error: 'droneRequired',
  })
  .refine(({ actualStart, actualEnd }) => !actualStart || !actualEnd || actualEnd >= actualStart, {
    path: ['actualEnd'],
    error: 'endBeforeStart',
  });
