import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  instantSchema,
  labelSchema,
  makeOptional,
  nameSchema,
} from './fields';
import { droneRegistrationSchema } from './operatorNumber';

export const CLASS_MARKS = ['C0', 'C1', 'C2', 'C3', 'C4', 'C5', 'C6', 'none'] as const;
export type ClassMark = (typeof CLASS_MARKS)[number];

export const droneSchema = z.object({
  /** Set by the server. */
  ownerId: makeOptional(idSchema),
  /** The owner's team, when the drone is shared with it. */
  teamId: makeOptional(idSchema),
  manufacturer: nameSchema,
  model: nameSchema,
  serial: nameSchema.toUpperCase(),
  classMark: z.enum(CLASS_MARKS),
  massGrams: z.int().min(1).max(1_000_000),
  hasCamera: z.boolean(),
  isToy: z.boolean().default(false),
  /** The manufacturer's wind limit. It applies only where it is below the general threshold. */
  windLimitMs: makeOptional(z.number().min(1).max(30)),
  regNo: makeOptional(droneRegistrationSchema),
  insuranceExpiry: makeOptional(dateSchema),
  requirements: z.array(labelSchema).max(20).default([]),
  status: z.enum(['active', 'retired']).default('active'),
  createdAt: makeOptional(instantSchema),
});
