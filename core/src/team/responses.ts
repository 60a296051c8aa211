import { z } from 'zod';
import { idSchema, instantSchema, TEAM_ROLES } from '../records';
import { taskRequestSchema, taskUpdateSchema } from './requests';

const teamMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  role: z.enum(TEAM_ROLES),
});
export type TeamMember = z.output<typeof teamMemberSchema>;

/** An account has no name until its profile is set up. */
export function getMemberName({ name, email }: Pick<TeamMember, 'name' | 'email'>): string {
  return name || email;
}

const teamInviteSchema = z.object({
  id: idSchema,
  email: z.string(),
  status: z.enum(['pending', 'accepted', 'declined', 'revoked', 'expired']),
  expiresAt: instantSchema,
});
export type TeamInvite = z.output<typeof teamInviteSchema>;

const teamTaskSchema = taskRequestSchema.extend({
  ...taskUpdateSchema.shape,
  flightTitle: z.string().nullable(),
});
export type TeamTask = z.output<typeof teamTaskSchema>;

/** A pilot receives no invites and only their own tasks. */
export const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  seatLimit: z.int(),
  /** False while the owner has no Business plan. */
  isActive: z.boolean(),
  members: z.array(teamMemberSchema),
  invites: z.array(teamInviteSchema),
  tasks: z.array(teamTaskSchema),
});
export type Team = z.output<typeof teamSchema>;

const receivedInviteSchema = z.object({
  id: idSchema,
  teamName: z.string(),
  ownerEmail: z.string(),
  expiresAt: instantSchema,
  /** Why the invite cannot be accepted at present. */
  blocker: z.enum(['in_other_team', 'owns_other_team', 'invite_team_lapsed']).nullable(),
});
export type ReceivedInvite = z.output<typeof receivedInviteSchema>;
export const receivedInvitesSchema = z.object({ invites: z.array(receivedInviteSchema) });

const activityEventSchema = z.object({
  id: idSchema,
  actorId: idSchema,
  actorName: z.string(),
  verb: z.enum([
    'team_renamed',
    'invite_sent',
    'invite_revoked',
    'member_joined',
    'member_left',
    'member_removed',
    'member_promoted',
    'member_demoted',
    'task_assigned',
    'task_completed',
    'flight_planned',
    'flight_submitted',
    'flight_approved',
    'flight_rejected',
    'flight_started',
    'flight_completed',
    'flight_cancelled',
  ]),
  targetId: idSchema,
  targetName: z.string(),
  /** The approver's comment, on a decision. */
  comment: z.string().nullable(),
  at: instantSchema,
});
export type ActivityEvent = z.output<typeof activityEventSchema>;
export type ActivityVerb = ActivityEvent['verb'];

/** Newest first. */
export const activityPageSchema = z.object({
  events: z.array(activityEventSchema),
  nextCursor: z.int().nullable(),
});
export type ActivityPage = z.output<typeof activityPageSchema>;

/** By drone id, the minutes of the completed flights that the caller cannot read. */
export const unreadableDroneMinutesSchema = z.object({
  minutesByDrone: z.record(idSchema, z.number()),
});
export type UnreadableDroneMinutes = z.output<typeof unreadableDroneMinutesSchema>;
