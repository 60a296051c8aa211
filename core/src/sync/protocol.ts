import { z } from 'zod';
import { limitViolationSchema, usageSchema } from '../plans';
import { ENTITIES, idSchema, userSchema } from '../records';

export const MAX_CHANGES_PER_PUSH = 1000;
export const MAX_REVISIONS_PER_REQUEST = 10_000;
/** The most characters that one record's fields may take as JSON. */
export const MAX_RECORD_LENGTH = 1_000_000;

const fieldsSchema = z.record(z.string(), z.unknown());
export type Fields = z.output<typeof fieldsSchema>;

const changeSchema = z.object({
  id: idSchema,
  entity: z.enum(ENTITIES),
  recordId: idSchema,
  op: z.enum(['put', 'delete']),
  fields: fieldsSchema.default({}),
  /** The earlier values of `fields`. Absent on creation. */
  base: fieldsSchema.optional(),
  /** Marks a creation by a client that knows of the record's deletion. No other put undoes one. */
  undelete: z.boolean().optional(),
});
export type Change = z.output<typeof changeSchema>;

export const pushRequestSchema = z.object({
  changes: z.array(changeSchema).max(MAX_CHANGES_PER_PUSH),
  /** The latest revision that the client has seen. A server that lacks it was restored. */
  checkpoint: idSchema.optional(),
});
export type PushRequest = z.output<typeof pushRequestSchema>;

const changeResultSchema = limitViolationSchema.partial().extend({
  id: idSchema,
  outcome: z.enum(['applied', 'conflict', 'refused']),
  code: z.string().nullable(),
  message: z.string().optional(),
  /** The fields whose server values won. The change's other fields were applied. */
  conflictFields: z.array(z.string()).optional(),
});
export type ChangeResult = z.output<typeof changeResultSchema>;

const syncRecordSchema = z.object({
  entity: z.enum(ENTITIES),
  id: idSchema,
  ownerId: idSchema,
  revision: idSchema,
  updatedAt: z.string(),
  deleted: z.boolean(),
  fields: fieldsSchema,
});
export type SyncRecord = z.output<typeof syncRecordSchema>;

export const accountSchema = z.object({ user: userSchema, usage: usageSchema });
export type Account = z.output<typeof accountSchema>;

const syncResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  checkpoint: idSchema,
  account: accountSchema,
});

/** `records` holds the server's copy of each record that the changes named. */
export const pushResponseSchema = syncResponseSchema.extend({
  results: z.array(changeResultSchema),
});
export type PushResponse = z.output<typeof pushResponseSchema>;

export const pullRequestSchema = z.object({
  since: z.string().max(8000).optional(),
  checkpoint: idSchema.optional(),
});
export type PullRequest = z.output<typeof pullRequestSchema>;

const resetReasonSchema = z.enum(['membership', 'restore']);
export type ResetReason = z.output<typeof resetReasonSchema>;

export const pullResponseSchema = syncResponseSchema.extend({
  cursor: z.string(),
  more: z.boolean(),
  /** Set when `since` was unusable, so that this page starts a full pull. */
  reset: resetReasonSchema.nullable(),
});
export type PullResponse = z.output<typeof pullResponseSchema>;

export const revisionListSchema = z.object({
  revisions: z.array(idSchema).max(MAX_REVISIONS_PER_REQUEST),
});
