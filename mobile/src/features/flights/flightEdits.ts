import { flightSchema } from '@vencejo/core';
import type { EntityFields, Flight } from '@vencejo/core';
import { describeValidationCode, getValidationCode } from '../../i18n';
import type { RecordPatch } from '../../store';

type FlightField = keyof EntityFields<'flight'>;

/** Values as entered, which may be invalid. */
export type FlightEdits = Partial<Record<FlightField, unknown>>;
export type FlightErrors = Partial<Record<FlightField, string>>;

/** Splits `edits` into those that can be stored and a message for each field that cannot. */
export function validateFlightEdits(
  flight: Flight,
  edits: FlightEdits,
): { validEdits: RecordPatch<'flight'>; errors: FlightErrors } {
  const { error } = flightSchema.safeParse({ ...flight, ...edits }, { error: getValidationCode });
  if (!error) return { validEdits: edits as RecordPatch<'flight'>, errors: {} };

  let validEdits: RecordPatch<'flight'> = {};
  for (const [name, value] of Object.entries(edits)) {
    const candidate = { ...validEdits, [name]: value };
    if (flightSchema.safeParse({ ...flight, ...candidate }).success) validEdits = candidate;
  }
  const errors = Object.fromEntries(
    error.issues.map(issue => [issue.path[0], describeValidationCode(issue.message)]),
  );
  return { validEdits, errors };
}
