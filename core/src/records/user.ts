import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { profileSchema } from './profile';

export const PLAN_IDS = ['free', 'pro', 'business'] as const;
export const TEAM_ROLES = ['owner', 'admin', 'pilot'] as const;
export type PlanId = (typeof PLAN_IDS)[number];
export type TeamRole = (typeof TEAM_ROLES)[number];

/** An account as the server reports it. */
export const userSchema = profileSchema
  .pick({ name: true, operatorRegNo: true, phone: true, language: true })
  .extend({
    id: idSchema,
    email: z.string(),
    /** The effective plan: a member has Business while the team's owner does. */
    plan: z.enum(PLAN_IDS),
    teamId: idSchema.nullable(),
    role: z.enum(TEAM_ROLES).nullable(),
    createdAt: instantSchema,
  });
export type User = z.output<typeof userSchema>;
