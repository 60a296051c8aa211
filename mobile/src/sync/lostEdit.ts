import {
  canTransition,
  ENTITY_SCHEMAS,
  flightSchema,
  isDerivedField,
  isFlownStatus,
  isImmutableRecord,
  listAffectedGroupFields,
  listChangedFields,
  mergeListField,
  pickFields,
} from '@vencejo/core';
import type { Change, Entity, Fields } from '@vencejo/core';
import { combineEdits, getLocalFields } from '../store/entry';
import type { LostEdit, RecordEntry } from '../store/entry';

/** The fields that the user enters and whose values differ between `before` and `after`. */
export function listEditedFields(entity: Entity, before: Fields, after: Fields): string[] {
  return listChangedFields(before, after).filter(name => !isDerivedField(entity, name));
}

export function addLostEdit(
  entry: RecordEntry,
  edit: Pick<Change, 'fields' | 'base'>,
): RecordEntry {
  const edits = entry.lostEdit ? [entry.lostEdit, edit] : [edit];
  return { ...entry, lostEdit: { ...combineEdits(edits), deletedCopy: null } };
}

/** The values of `lostEdit` that `current` lacks. A list keeps the other items of `current`. */
export function getLostValues(
  entity: Entity,
  current: Fields,
  lostEdit: Pick<LostEdit, 'fields' | 'base'>,
): Fields {
  const values = Object.fromEntries(
    Object.entries(lostEdit.fields).map(([name, value]) => {
      const versions = { base: lostEdit.base[name], preferred: value, other: current[name] };
      return [name, mergeListField(name, versions)?.items ?? value];
    }),
  );
  const names = listEditedFields(entity, current, values);
  return pickFields(values, [...names, ...listAffectedGroupFields(entity, names)]);
}

/** What `current` lacks of `lostEdit`, or null if it lacks nothing. */
export function rebaseLostEdit(
  entity: Entity,
  current: Fields,
  lostEdit: LostEdit,
): LostEdit | null {
  const fields = getLostValues(entity, current, lostEdit);
  const names = Object.keys(fields);
  return names.length > 0 ? { fields, base: pickFields(current, names), deletedCopy: null } : null;
}

/** A flown flight's plan is history, and a status changes only along the state machine. */
function listLockedFlightFields(current: Fields, values: Fields): string[] {
  const { status: statusSchema } = flightSchema.shape;
  const isLegal = canTransition(
    statusSchema.parse(current.status),
    statusSchema.parse(values.status),
  );
  return [
    ...(isLegal ? [] : ['status']),
    ...(isFlownStatus(current.status)
      ? listAffectedGroupFields('flight', Object.keys(values))
      : []),
  ];
}

/** The edit that reapplies the entry's lost values, or null if the record can take none of them. */
export function getReapplyPatch(entry: RecordEntry): Fields | null {
  const { entity, lostEdit } = entry;
  const current = getLocalFields(entry);
  if (!lostEdit || !current || isImmutableRecord(entity, current)) return null;
  const values = getLostValues(entity, current, lostEdit);
  const lockedNames = entity === 'flight' ? listLockedFlightFields(current, values) : [];
  const names = Object.keys(values).filter(name => !lockedNames.includes(name));
  const patch = pickFields(values, names);
  const isValid = ENTITY_SCHEMAS[entity].safeParse({ ...current, ...patch }).success;
  return names.length > 0 && isValid ? patch : null;
}
