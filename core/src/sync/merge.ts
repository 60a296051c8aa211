import {
  isCountedStatus,
  isFlownStatus,
  isSubmissionStatus,
  isTakeOff,
} from '../flights/stateMachine';
import type { Entity } from '../records';
import { isSameValue, listChangedFields, pickFields } from './fieldValues';
import {
  clearStalePlanResults,
  FLIGHT_FIELD_GROUPS,
  FLIGHT_PLAN_GROUP,
  listGroupFields,
} from './flightFieldGroups';
import type { FieldGroup } from './flightFieldGroups';
import { mergeListField } from './mergeLists';
import type { Change, Fields } from './protocol';

const DERIVED_FIELDS = new Set([
  ...FLIGHT_FIELD_GROUPS.flatMap(group => group.derived),
  'ownerId',
  'userId',
  'reporterId',
  'createdAt',
  'completedAt',
  'subject',
  'flownWhile',
  'planVersion',
  'approval',
  'weatherSnapshot',
  'startWeatherSnapshot',
  'briefingSnapshot',
  'filedPlan',
  'requirements',
  'reminderId',
]);

/** `current` is the server's copy; `base` and `fields` are the client's earlier and new values. */
interface MergeInput {
  entity: Entity;
  current: Fields;
  base: Fields;
  fields: Fields;
}

/** Whose value is stored. `conflict` stores the server's and reports the client's as lost. */
type Resolution = 'client' | 'server' | 'conflict';

export interface MergeResult {
  fields: Fields;
  conflictFields: string[];
}

/** Whether the app or the server computes field `name`, so that losing it loses no user input. */
export function isDerivedField(entity: Entity, name: string): boolean {
  return DERIVED_FIELDS.has(name) || (entity === 'flight' && name === 'teamId');
}

function isInitialValue(value: unknown): boolean {
  return [null, '', [], 'draft'].some(initialValue => isSameValue(value, initialValue));
}

/** A repeated creation merges as if both sides had started from a record with nothing filled in. */
function inferCreationBase(current: Fields, fields: Fields): Fields {
  return Object.fromEntries(
    Object.keys(fields).map(name => [name, [current[name], fields[name]].find(isInitialValue)]),
  );
}

function statesAllInputs({ base, fields }: MergeInput, group: FieldGroup): boolean {
  return group.inputs.every(name => name in fields || name in base);
}

/** Whether the server holds, for one of `names`, a value that the client neither saw nor sent. */
function hasUnseenValue({ current, base, fields }: MergeInput, names: readonly string[]): boolean {
  return listChangedFields(current, pickFields({ ...base, ...fields }, names)).some(
    name => !isSameValue(current[name], base[name]),
  );
}

function resolveGroup(input: MergeInput, group: FieldGroup): Resolution {
  const { current, base, fields } = input;
  if (isTakeOff(current.status, fields.status)) return 'client';
  const isInputEdited = listChangedFields(current, pickFields(fields, group.inputs)).some(
    name => !isSameValue(fields[name], base[name]),
  );
  const wasFlownMeanwhile = 'status' in base && isTakeOff(base.status, current.status);
  if (wasFlownMeanwhile || hasUnseenValue(input, group.inputs))
    return isInputEdited ? 'conflict' : 'server';
  if (!hasUnseenValue(input, group.derived)) return 'client';
  if (!isInputEdited) return 'server';
  // Unseen derived values may belong to an input that a partial change does not state.
  return statesAllInputs(input, group) ? 'client' : 'conflict';
}

function resolveValue(input: MergeInput, name: string): Resolution {
  if (!hasUnseenValue(input, [name])) return 'client';
  const isEdited = !isSameValue(input.fields[name], input.base[name]);
  return isEdited && !isDerivedField(input.entity, name) ? 'conflict' : 'server';
}

function resolveFlightStatus(input: MergeInput): Resolution {
  const { current, base, fields } = input;
  if (isFlownStatus(fields.status)) return 'client';
  // The server chooses between the two submission statuses, so either one is what the client saw.
  if (isSubmissionStatus(base.status) && isSubmissionStatus(current.status)) return 'client';
  const isSubmittedTwice =
    isSubmissionStatus(fields.status) &&
    !isCountedStatus(base.status) &&
    isCountedStatus(current.status);
  return isSubmittedTwice ? 'server' : resolveValue(input, 'status');
}

function resolveField(input: MergeInput, name: string): Resolution {
  if (input.entity !== 'flight') return resolveValue(input, name);
  if (name === 'status') return resolveFlightStatus(input);
  const group = FLIGHT_FIELD_GROUPS.find(candidate => listGroupFields(candidate).includes(name));
  return group ? resolveGroup(input, group) : resolveValue(input, name);
}

/** A verdict is stored only when the change that supplies it states the whole plan. */
function clearUnverifiedPlanResults(input: MergeInput, patch: Fields): Fields {
  const planPatch = pickFields(patch, listGroupFields(FLIGHT_PLAN_GROUP));
  const isPartial =
    !statesAllInputs(input, FLIGHT_PLAN_GROUP) &&
    listChangedFields(input.current, planPatch).length > 0;
  return {
    ...clearStalePlanResults(input.current, patch),
    ...(isPartial && { airspaceSnapshot: null }),
  };
}

/** The `fields` of the result are only the values to write. */
function computePatch(input: MergeInput): MergeResult {
  const { current, base, fields } = input;
  const patch = new Map<string, unknown>();
  const conflictFields: string[] = [];
  for (const [name, value] of Object.entries(fields)) {
    const resolution = Object.hasOwn(current, name) ? resolveField(input, name) : 'client';
    if (resolution === 'client') patch.set(name, value);
    if (resolution !== 'conflict') continue;
    const list = mergeListField(name, { base: base[name], preferred: current[name], other: value });
    if (list) patch.set(name, list.items);
    if (!list || list.hasConflict) conflictFields.push(name);
  }
  return { fields: Object.fromEntries(patch), conflictFields };
}

/** A finished checklist run is evidence of what was checked, so it never changes. */
export function isImmutableRecord(entity: Entity, fields: Fields): boolean {
  return entity === 'checklistRun' && typeof fields.completedAt === 'string';
}

/** Applies `change` to the server's `current` fields. The server keeps each conflicting value. */
export function mergeChange(
  current: Fields,
  { entity, fields, base }: Pick<Change, 'entity' | 'fields' | 'base'>,
): MergeResult {
  const input = { entity, current, fields, base: base ?? inferCreationBase(current, fields) };
  const { fields: patch, conflictFields } = computePatch(input);
  if (isImmutableRecord(entity, current)) {
    const lostNames = new Set([...conflictFields, ...listChangedFields(current, patch)]);
    return { fields: current, conflictFields: [...lostNames] };
  }
  const verifiedPatch = entity === 'flight' ? clearUnverifiedPlanResults(input, patch) : patch;
  return { fields: { ...current, ...verifiedPatch }, conflictFields };
}
