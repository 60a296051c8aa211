import { z } from 'zod';
import { createTextSchema, LANGUAGES, nameSchema } from '../records';

const MAX_SUMMARY_LENGTH = 8000;

/** The Interior Ministry's page for drone notices. */
export const URBAN_NOTICE_URL =
  'https://sede.interior.gob.es/portal/sede/tramites?codAgrupacion=Drones';

/**
 * The body of `POST /permits/summary-mail`. The phone sends the text, so that the mail matches the
 * screen even when the flight has unsynced edits. `language` defaults to the account's.
 */
export const permitSummaryMailSchema = z.object({
  flightTitle: nameSchema,
  summary: createTextSchema(MAX_SUMMARY_LENGTH).min(1),
  language: z.enum(LANGUAGES).optional(),
});
export type PermitSummaryMail = z.output<typeof permitSummaryMailSchema>;
