import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 4000;

/** PostgreSQL text and jsonb values cannot hold U+0000 or an unpaired surrogate. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\u0000\ud800-\udfff]/u;

export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength).refine(isStorableText, 'invalidCharacter');
}

/** An absent field is stored as `null`, so that clearing it survives JSON serialisation. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const labelSchema = createTextSchema(MAX_NAME_LENGTH);
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email('invalidEmail'));
/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();
/** An ISO 8601 instant, normalised to UTC so that instants sort and compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(instant => new Date(instant).toISOString());

/** A calendar date no later than `today`. Only forms use it, because phones' clocks differ. */
export function createPastDateSchema(today: string): typeof dateSchema {
  return dateSchema.refine(date => date <= today, 'futureDate');
}
