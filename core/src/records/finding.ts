import { z } from 'zod';
import { CREDENTIAL_TYPES } from './credential';
import { dateSchema, labelSchema } from './fields';

/** Worst first. */
export const BRIEFING_LEVELS = ['high', 'caution', 'unknown', 'clear'] as const;
export type BriefingLevel = (typeof BRIEFING_LEVELS)[number];

const findingSchema = z.object({
  code: z.enum([
    'droneMissing',
    'droneRetired',
    'classCannotFlyCategory',
    'massExceedsClass',
    'heightNeedsAuthorisation',
    'maintenanceOverdue',
    'maintenanceDueInFlight',
    'requirementsUnknown',
    'operatorNumberMissing',
    'certificatesUnknown',
    'certificateMissing',
    'certificateExpired',
    'specificCompetence',
    'insuranceMissing',
    'insuranceExpired',
    'urbanUnanswered',
    'noticeDue',
    'noticeLate',
    'noticeOutdated',
    'noticeRefused',
  ]),
  level: z.enum(BRIEFING_LEVELS),
  date: dateSchema.optional(),
  /** The title of a maintenance action. */
  title: labelSchema.optional(),
  credentialType: z.enum(CREDENTIAL_TYPES).optional(),
});
export type Finding = z.output<typeof findingSchema>;

export const MAX_FINDING_COUNT = 50;

export const briefingFindingsSchema = z.object({
  drone: z.array(findingSchema).max(MAX_FINDING_COUNT),
  paperwork: z.array(findingSchema).max(MAX_FINDING_COUNT),
});
export type BriefingFindings = z.output<typeof briefingFindingsSchema>;
