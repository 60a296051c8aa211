import { z } from 'zod';
import { createTextSchema, idSchema, labelSchema, makeOptional } from './fields';

export const BYTES_PER_MB = 2 ** 20;
export const MAX_FILE_BYTES = 10 * BYTES_PER_MB;
export const MAX_ATTACHMENT_COUNT = 20;

export const fileRefSchema = z.object({
  id: idSchema,
  name: createTextSchema(255).default(''),
  /** Null until the upload is done. */
  storageKey: makeOptional(labelSchema),
  mime: labelSchema,
  sizeBytes: z.int().min(0).max(MAX_FILE_BYTES),
  uploadState: z.enum(['queued', 'uploading', 'done', 'failed']),
});
export type FileRef = z.output<typeof fileRefSchema>;

export const attachmentsSchema = z.array(fileRefSchema).max(MAX_ATTACHMENT_COUNT).default([]);
