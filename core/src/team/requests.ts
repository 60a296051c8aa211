import { z } from 'zod';
import {
  dateSchema,
  emailSchema,
  flightApprovalSchema,
  idSchema,
  makeOptional,
  nameSchema,
} from '../records';

export const INVITE_LIFETIME_DAYS = 7;

export const teamRenameSchema = z.object({ name: nameSchema });
export type TeamRename = z.output<typeof teamRenameSchema>;

export const inviteRequestSchema = z.object({ email: emailSchema });
export type InviteRequest = z.output<typeof inviteRequestSchema>;

export const roleChangeSchema = z.object({ role: z.enum(['admin', 'pilot']) });
export type AssignableRole = z.output<typeof roleChangeSchema>['role'];

export const taskRequestSchema = z.object({
  /** Chosen by the client, so that a repeated request creates one task. */
  id: idSchema,
  title: nameSchema,
  assigneeId: idSchema,
  dueDate: makeOptional(dateSchema),
  flightId: makeOptional(idSchema),
});
export type TaskRequest = z.output<typeof taskRequestSchema>;

export const taskUpdateSchema = z.object({ status: z.enum(['open', 'done']) });
export type TaskStatus = z.output<typeof taskUpdateSchema>['status'];

export const approvalRequestSchema = flightApprovalSchema
  .pick({ decision: true, comment: true })
  .extend({
    flightId: idSchema,
    /** The flight's `planVersion` as the approver saw it. */
    planVersion: z.int().min(0),
  })
  .refine(({ decision, comment }) => decision === 'approved' || comment !== '', {
    path: ['comment'],
    error: 'rejectionReasonRequired',
  });
export type ApprovalRequest = z.output<typeof approvalRequestSchema>;

export const activityQuerySchema = z.object({
  actorId: idSchema.optional(),
  /** The `nextCursor` of the previous page. */
  cursor: z.coerce.number().int().min(1).optional(),
});
export type ActivityQuery = z.output<typeof activityQuerySchema>;
